import { HOUR_MS, parisDay } from '@cropprice/core/dates';
import type { HistoryQuery, MarketOverview } from '@cropprice/core/market/schemas';
import { useEffect } from 'react';
import { useCrops } from '../farm/queries';
import { historyQuery, maturitiesQuery } from './queries';
import { type Selection, selectSeries } from './selection';
import { dailyPrices, lastSession, longSeries } from './series';
import { usePlaces } from './usePlaces';
import { useIsOnline } from '@/services/connection';
import { queryClient } from '@/services/query-client';
import { useProfile } from '@/store/store';

function historiesOf({ futures, physical }: Selection): HistoryQuery[] {
  if (!futures) return [dailyPrices(physical)];
  return [
    ...[futures, physical, longSeries(futures)].map((each) => dailyPrices(each)),
    lastSession(futures),
  ];
}

/** One at a time, to leave a weak signal to the screen in view. */
async function fetchInTurn(histories: HistoryQuery[], isWanted: () => boolean) {
  for (const history of histories) {
    if (!isWanted()) return;
    await queryClient.prefetchQuery(historyQuery(history));
    if (history.range === '1D') await queryClient.prefetchQuery(maturitiesQuery(history.cropType));
  }
}

/** Reads the charts of the farmer's own crops every hour, so that they open without a signal. */
export function useFetchAhead(overview: MarketOverview | undefined, now: Date): void {
  const crops = useCrops().data ?? [];
  const department = useProfile().region;
  const { places } = usePlaces();
  const online = useIsOnline();

  // Crop Detail opens on the crop's harvest, and the Market tab on the front month.
  const histories = crops.flatMap(({ cropType, campaign: own }) =>
    [own, undefined].flatMap((campaign) => {
      const choices = { department, campaign, place: places[cropType] };
      return overview ? historiesOf(selectSeries(overview, cropType, choices, parisDay(now))) : [];
    }),
  );
  // As text, so that a new price starts nothing and a new series does.
  const plan = `[${[...new Set(histories.map((history) => JSON.stringify(history)))].join()}]`;
  const hour = Math.floor(now.getTime() / HOUR_MS);

  useEffect(() => {
    let wanted = online;
    void fetchInTurn(JSON.parse(plan) as HistoryQuery[], () => wanted);
    return () => void (wanted = false);
  }, [plan, online, hour]);
}
