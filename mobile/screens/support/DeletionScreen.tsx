import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { requestDeletion } from '@/services/account-erasure';
import { useProfile } from '@/store/store';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/Dialog';
import { Header } from '@/ui/Header';
import { Icon, type IconName } from '@/ui/Icon';
import { Screen, ScrollBody } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { showError, showToast } from '@/ui/Toast';

function Consequence({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-4">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-field">
        <Icon name={icon} color="body" />
      </View>
      <Text color="body" className="flex-1 self-center">
        {text}
      </Text>
    </View>
  );
}

export function DeletionScreen() {
  const { t } = useTranslation(['support', 'common']);
  const { id, role } = useProfile();
  const request = useMutation({
    mutationFn: () => requestDeletion(id),
    onSuccess: () => showToast(t('deletion.requested')),
    onError: showError,
  });

  async function askThenRequest() {
    const question = {
      title: t('deletion.confirmTitle'),
      message: t('deletion.erased'),
      confirmLabel: t('common:delete'),
      danger: true,
    };
    if (await confirm(question)) request.mutate();
  }

  return (
    <Screen>
      <Header title={t('deletion.open')} />
      <ScrollBody contentContainerClassName="grow gap-5 px-6 py-4">
        <Consequence icon="log-out" text={t('deletion.signedOut')} />
        {role === 'farmer' && <Consequence icon="wifi-off" text={t('deletion.unsent')} />}
        <Consequence icon="clock" text={t('deletion.erased')} />
        {(role === 'farmer' || role === 'buyer') && (
          <Consequence icon="file-text" text={t(`deletion.offers.${role}`)} />
        )}
        <Button
          look="danger"
          label={t('deletion.open')}
          busy={request.isPending}
          needsConnection
          onPress={askThenRequest}
          className="mt-auto"
        />
      </ScrollBody>
    </Screen>
  );
}
