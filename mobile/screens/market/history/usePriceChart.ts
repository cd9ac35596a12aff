import { toCents } from '@cropprice/core/amounts';
import { rollsOf, timeOfDay } from '@cropprice/core/market/history';
import { FRONT, type PricePoint } from '@cropprice/core/market/series';
import type { Sale } from '@cropprice/core/sales/schemas';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Selection } from '../selection';
import { marketColors } from '../series';
import { useLineName } from '../useSeriesName';
import { sessionSpan, spanOf, within } from './periods';
import type { PriceHistory } from './usePriceHistory';
import { useFormat } from '@/i18n/format';
import type { ChartContent, Level, Line, Point } from '@/ui/chart/model';

/** What is the farmer's own on the chart of a crop. */
export interface OwnMarks {
  bestNetEurT?: number;
  targetEurT?: number;
  sales: readonly Pick<Sale, 'date' | 'priceEurT' | 'tonnes' | 'buyerName'>[];
}

type SalePoint = Point & Pick<PricePoint, 'day'> & { note: string };
export type PriceChart = ChartContent<PricePoint | SalePoint>;

/** The farmer's prices, as the levels and marks of a chart. */
function useOwnLayers(own: OwnMarks | undefined) {
  const { t } = useTranslation('market');
  const format = useFormat();
  return useMemo(() => {
    const level = (eurT: number | undefined, look: Omit<Level, 'cents'>) =>
      eurT === undefined ? [] : [{ ...look, cents: toCents(eurT) }];
    const levels = [
      ...level(own?.bestNetEurT, { label: t('own.bestBid'), color: 'blue', dash: 'long' }),
      ...level(own?.targetEurT, { label: t('own.target'), color: 'button', dash: 'short' }),
    ];
    const sales = (own?.sales ?? [])
      .map(({ date, priceEurT, tonnes, buyerName }) => ({
        time: timeOfDay(date),
        day: date,
        cents: toCents(priceEurT),
        note: `${format.tonnes(tonnes)} · ${buyerName}`,
      }))
      .sort((a, b) => a.time - b.time);
    return { levels, sales };
  }, [own, t, format]);
}

export function usePriceChart(
  { cropType, physical }: Selection,
  prices: PriceHistory | undefined,
  own: OwnMarks | undefined,
): PriceChart | undefined {
  const { t } = useTranslation(['market', 'common']);
  const format = useFormat();
  const lineName = useLineName(cropType);
  const { levels, sales } = useOwnLayers(own);
  const place = physical.series;

  return useMemo(() => {
    const drawn = prices?.shown.filter(({ points }) => points.length > 0) ?? [];
    if (!prices || drawn.length === 0) return undefined;
    const { range, to, physicalPrice } = prices;
    const clock = range === '1D';
    const continuous = drawn.find(
      ({ series }) => series.market === 'futures' && series.series === FRONT,
    );

    const lines: Line<PricePoint | SalePoint>[] = drawn.map(({ series, points }, index) => ({
      label: lineName(series),
      color: marketColors[series.market],
      lead: index === 0,
      tagged: true,
      points,
    }));
    const sold = clock ? [] : within(sales, prices);
    if (sold.length > 0)
      lines.push({ label: t('own.sales'), color: 'ink', shape: 'marks', points: sold });
    const atPlace: Level[] = physicalPrice
      ? [{ label: place, color: marketColors.physical, cents: physicalPrice.cents }]
      : [];

    function noteOf(point: PricePoint | SalePoint) {
      if ('note' in point) return point.note;
      // Only the exception is named: a settlement within a session, or a day that has none.
      const unusual = point.kind === (clock ? 'settlement' : 'trade');
      const contract = continuous && point.maturity && format.month(point.maturity);
      return [contract, unusual && t(`kind.${point.kind}`)].filter(Boolean).join(' · ');
    }

    return {
      label: t('chartOf', { crop: t(`common:crop.${cropType}`), range: t(`range.long.${range}`) }),
      lines,
      levels: [...atPlace, ...levels],
      dividers: rollsOf(continuous?.points ?? []).map(({ point }) => point.time),
      span: clock
        ? sessionSpan(to)
        : spanOf(
            prices,
            drawn.map(({ points }) => points),
          ),
      clock,
      noteOf,
    };
  }, [prices, cropType, place, levels, sales, lineName, t, format]);
}
