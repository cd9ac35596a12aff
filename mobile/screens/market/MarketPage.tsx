import type { MarketOverview } from '@cropprice/core/market/schemas';
import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { MarketPlaceholder } from './placeholders';
import { useOverview } from './queries';
import { useFormat } from '@/i18n/format';
import { useIsOnline } from '@/services/connection';
import { refresh } from '@/services/query-client';
import { Banner } from '@/ui/Banner';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { QueryView } from '@/ui/QueryView';
import { ScrollBody } from '@/ui/Screen';
import { useRefresh } from '@/ui/useRefresh';

/** When the oldest prices on screen whose last reading failed were read, or 0 if none failed. */
function useStuckSince(): number {
  const cache = useQueryClient().getQueryCache();
  return useSyncExternalStore(
    (onChange) => cache.subscribe(notifyManager.batchCalls(onChange)),
    () => {
      const stuck = cache
        .findAll({ queryKey: ['market'], type: 'active' })
        .filter(({ state }) => state.error && state.data)
        .map(({ state }) => state.dataUpdatedAt);
      return stuck.length > 0 ? Math.min(...stuck) : 0;
    },
  );
}

/** The server answers, but not for prices. They are asked for again at each poll. */
function FeedBanner() {
  const { t } = useTranslation('market');
  const format = useFormat();
  const since = useStuckSince();
  if (!useIsOnline() || !since) return null;
  return <Banner message={t('feedDown', { time: format.moment(since) })} className="mx-4 my-1" />;
}

/** The scrolling body of a market screen, under a banner when its prices cannot be renewed. */
export function MarketPage({ children }: { children: (overview: MarketOverview) => ReactNode }) {
  const overview = useOverview();
  const { control } = useRefresh(() => refresh('market'));
  return (
    <>
      {overview.data && <OfflineBanner pricesAt={overview.dataUpdatedAt} />}
      <FeedBanner />
      <ScrollBody refreshControl={control}>
        <QueryView query={overview} placeholder={<MarketPlaceholder />}>
          {children}
        </QueryView>
      </ScrollBody>
    </>
  );
}
