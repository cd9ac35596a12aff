import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoteRow } from '../notes/NoteRow';
import { byDate } from './queries';
import { RecordList } from './RecordList';
import { SaleRow } from './SaleRow';
import { useOrphans } from './useOrphans';
import { DemoChip } from '@/ui/DemoChip';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function OrphansScreen() {
  const { t } = useTranslation('sales');
  const { sales, notes } = useOrphans();
  return (
    <Screen>
      <Header title={t('orphans.title')} />
      <RecordList
        items={[...byDate(sales), ...notes]}
        row={(item) => ('text' in item ? <NoteRow note={item} /> : <SaleRow sale={item} />)}
        header={
          <View className="gap-2 py-2">
            <Text variant="small" color="muted">
              {t('orphans.explanation')}
            </Text>
            {sales.length > 0 && <DemoChip />}
          </View>
        }
        empty={<EmptyState picture="accepted" message={t('orphans.none')} />}
      />
    </Screen>
  );
}
