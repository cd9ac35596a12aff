import type { History } from '@cropprice/core/market/history';
import { type ChartRange, chartRanges } from '@cropprice/core/market/ranges';
import type { PricePoint } from '@cropprice/core/market/series';
import { useMemo } from 'react';
import { useHistory } from '../queries';
import type { Selection } from '../selection';
import { dailyPrices, hasExpired, lastSession, type Series } from '../series';
import { dailyRanges, type Period, periodOf, priceOn, usefulRange, within } from './periods';

export interface ShownSeries {
  series: Series;
  history: History;
  /** Those of the period. */
  points: PricePoint[];
}

export interface PriceHistory extends Period {
  range: ChartRange;
  /** The crop's own first. */
  shown: ShownSeries[];
  /** For a session, in which the physical market has one price and no line. */
  physicalPrice?: PricePoint;
}

/** The selection's prices over the chosen range, or over a useful one until the farmer chooses. */
export function usePriceHistory(selection: Selection, chosen: ChartRange | undefined) {
  const { futures, physical, lead, traded, today } = selection;
  const futuresDays = useHistory(traded && futures ? dailyPrices(futures) : null);
  const ended = futures !== null && hasExpired(futures, today);
  const until = ended ? futuresDays.data?.to : undefined;
  const physicalDays = useHistory(ended && !until ? null : dailyPrices(physical, until));
  const leadDays = traded && (lead === futures || ended) ? futuresDays : physicalDays;

  const ranges: readonly ChartRange[] = traded ? chartRanges : dailyRanges;
  const range = ranges.find((each) => each === chosen) ?? usefulRange(leadDays.data, today);
  const session = useHistory(range === '1D' && futures ? lastSession(futures) : null);
  const needed = range === '1D' ? session : leadDays;
  const futuresHistory = range === '1D' ? session.data : futuresDays.data;
  const physicalHistory = physicalDays.data;

  const prices = useMemo((): PriceHistory => {
    if (range === '1D' && futures && futuresHistory) {
      const { from, to, points } = futuresHistory;
      const shown = [{ series: futures, history: futuresHistory, points }];
      return { range, from, to, shown, physicalPrice: priceOn(physicalHistory?.points ?? [], to) };
    }
    const loaded = [
      ...(futures && futuresHistory ? [{ series: futures, history: futuresHistory }] : []),
      ...(physicalHistory ? [{ series: physical, history: physicalHistory }] : []),
    ].sort((a, b) => +(b.series === lead) - +(a.series === lead));
    const period = periodOf(
      range,
      loaded.map(({ history }) => history),
      today,
    );
    const shown = loaded.map((each) => ({ ...each, points: within(each.history.points, period) }));
    return { range, ...period, shown };
  }, [range, futures, physical, lead, futuresHistory, physicalHistory, today]);

  // Drawing one line while the other is on its way would make the axes jump.
  const arriving = [futuresDays, physicalDays].some(({ data, isFetching }) => !data && isFetching);
  const data = needed.data && !arriving ? prices : undefined;
  return { range, ranges, query: { ...needed, data } };
}
