import { describeProblem } from '@cropprice/core/problems/index';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/i18n';
import { reloadRecords, useRecordsStatus } from '@/store/sync/records';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CardsPlaceholder } from '@/ui/placeholders/CardsPlaceholder';

/** For when there is no record to show. Children say "none", and show only if that is sure. */
export function NoRecords({ children }: PropsWithChildren) {
  const { t } = useTranslation(['sales', 'common']);
  const language = useLanguage();
  const status = useRecordsStatus();
  if (status === 'known') return children;
  if (status === 'loading') return <CardsPlaceholder />;
  if (status === 'unfetched') return <EmptyState picture="offline" message={t('sync.unfetched')} />;
  return (
    <EmptyState picture="failed" message={describeProblem('device_not_read', language)}>
      <Button look="secondary" label={t('common:retry')} onPress={reloadRecords} />
    </EmptyState>
  );
}
