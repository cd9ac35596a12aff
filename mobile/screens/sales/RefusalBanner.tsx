import { useTranslation } from 'react-i18next';
import { refusalText } from './SyncMark';
import type { SyncMarks } from '@/store/sync/slice';
import { Banner } from '@/ui/Banner';

export function RefusalBanner({ record }: { record?: SyncMarks }) {
  const { t } = useTranslation('sales');
  if (!record?.refusal) return null;
  return <Banner tone="red" message={t('sync.reason', { reason: refusalText(record.refusal) })} />;
}
