import { basisOverTime } from '@cropprice/core/market/basis';
import { forwardCurve } from '@cropprice/core/market/curve';
import type { MarketOverview } from '@cropprice/core/market/schemas';
import { useMemo } from 'react';
import { pricesOf, useHistory } from '../queries';
import type { Selection } from '../selection';
import { dailyPrices, longSeries } from '../series';

const insights = ['curve', 'basis', 'campaigns'] as const;
type Insight = (typeof insights)[number];

export interface InsightProps {
  overview: MarketOverview;
  selection: Selection;
}

/** The curve and the basis are about futures, which some crops and some servers lack. */
export const insightsOf = ({ traded }: Selection): readonly Insight[] =>
  traded ? insights : ['campaigns'];

export function useCurve({ overview, selection: { futures, today } }: InsightProps) {
  const prices = futures && pricesOf(overview, futures.cropType);
  return useMemo(() => (prices ? forwardCurve(prices, today) : []), [prices, today]);
}

/** The chosen place's price less the front month, over all the campaigns kept. */
export function useBasis({ futures, physical, traded }: Selection) {
  const front = useHistory(traded && futures ? dailyPrices(longSeries(futures)) : null);
  const atPlace = useHistory(dailyPrices(physical));
  const data = useMemo(
    () =>
      front.data &&
      atPlace.data && {
        history: atPlace.data,
        points: basisOverTime(atPlace.data.points, front.data.points),
      },
    [front.data, atPlace.data],
  );
  return { ...(front.data ? atPlace : front), data };
}
