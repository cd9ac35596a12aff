import { useTranslation } from 'react-i18next';
import { errorText } from '@/i18n/problems';
import { useIsOnline } from '@/services/connection';
import { Banner } from '@/ui/Banner';
import { CardsPlaceholder } from '@/ui/placeholders/CardsPlaceholder';

interface Props {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

/** Ends a list that has more to it, so that it is never taken for the whole. */
export function NextPage({ query }: Props) {
  const { t } = useTranslation(['bids', 'common']);
  if (!useIsOnline()) {
    return <Banner icon="wifi-off" message={t('list.restOffline')} className="mx-4 mt-3" />;
  }
  if (!query.error || query.isFetching) return <CardsPlaceholder count={1} />;
  const retry = { label: t('common:retry'), onPress: query.refetch };
  return (
    <Banner tone="red" message={errorText(query.error)} action={retry} className="mx-4 mt-3" />
  );
}
