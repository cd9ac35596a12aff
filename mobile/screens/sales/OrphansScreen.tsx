import { useTranslation } from 'react-i18next';
import { NoteRow } from '../notes/NoteRow';
import { byDate } from './queries';
import { RecordList } from './RecordList';
import { SaleRow } from './SaleRow';
import { useOrphans } from './useOrphans';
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
          <Text variant="small" color="muted" className="py-2">
            {t('orphans.explanation')}
          </Text>
        }
        empty={<EmptyState picture="accepted" message={t('orphans.none')} />}
      />
    </Screen>
  );
}
