import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { AlertRow } from './AlertRow';
import { useAlerts } from './queries';
import { useFarmerNavigation } from '@/app/navigation';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { AddButton } from '@/ui/IconButton';
import { QueryView } from '@/ui/QueryView';
import { ScrollBody } from '@/ui/Screen';
import { LIST_END_SPACE } from '@/ui/theme';
import { useRefresh } from '@/ui/useRefresh';

export function AlertList() {
  const { t } = useTranslation('alerts');
  const navigation = useFarmerNavigation();
  const query = useAlerts();
  const { control } = useRefresh(query.refetch);
  const add = () => navigation.navigate('NewAlert');

  return (
    <QueryView query={query}>
      {(alerts) => (
        <View className="flex-1">
          <ScrollBody refreshControl={control} className="pt-1">
            <PermissionBanner />
            {alerts.map((alert) => (
              <AlertRow key={alert.id} alert={alert} />
            ))}
            {alerts.length > 0 ? (
              <View style={{ height: LIST_END_SPACE / 2 }} />
            ) : (
              <EmptyState picture="alerts" title={t('empty.title')} message={t('empty.message')}>
                <Button label={t('form.add')} onPress={add} />
              </EmptyState>
            )}
          </ScrollBody>
          {alerts.length > 0 && <AddButton label={t('form.add')} onPress={add} />}
        </View>
      )}
    </QueryView>
  );
}
