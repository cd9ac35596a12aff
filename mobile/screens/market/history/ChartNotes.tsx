import { toEuros } from '@cropprice/core/amounts';
import { daysBetween } from '@cropprice/core/dates';
import { FRONT, STALE_AFTER_DAYS } from '@cropprice/core/market/series';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Selection } from '../selection';
import { useGradeName } from '../useGradeName';
import { useLineName } from '../useSeriesName';
import { RangeMove } from './RangeMove';
import { ProxyRemark, Remark } from './Remark';
import type { PriceChart } from './usePriceChart';
import type { PriceHistory } from './usePriceHistory';
import { useFormat } from '@/i18n/format';
import { Swatch } from '@/ui/chart/Swatch';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

/** The keys that the pills above the chart do not give. */
function Legend({ chart }: { chart: PriceChart }) {
  const format = useFormat();
  const keys = [
    ...(chart.levels ?? []).map((look) => ({ look, price: format.price(toEuros(look.cents)) })),
    ...chart.lines.filter(({ shape }) => shape === 'marks').map((look) => ({ look, price: '' })),
  ];
  if (keys.length === 0) return null;
  return (
    <View testID="chart-legend" className="flex-row flex-wrap gap-x-3 gap-y-1">
      {keys.map(({ look, price }) => (
        <View key={look.label} className="max-w-full flex-row items-center gap-1">
          <Swatch look={look} />
          <Text variant="caption" color="body" className="shrink">
            {look.label} <Text variant="tag">{price}</Text>
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  selection: Selection;
  prices: PriceHistory;
  chart: PriceChart;
  onMaturity: (series: string) => void;
}

/** What must be known to read the chart rightly. */
export function ChartNotes({ selection, prices, chart, onMaturity }: Props) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const lineName = useLineName(selection.cropType);
  const { physical, futures } = selection;
  const grade = useGradeName()(physical.latest);
  const { range, from, to, shown, physicalPrice } = prices;
  const drawn = shown.filter(({ points }) => points.length > 0);
  const [lead] = drawn;

  const young = drawn.flatMap(({ series, history: { firstDay } }) =>
    firstDay && daysBetween(from, firstDay) > STALE_AFTER_DAYS ? [{ series, firstDay }] : [],
  );
  const unsettled = drawn.some(({ points }) =>
    points.some(({ kind, day }) => kind === 'trade' && day < to),
  );
  // After 18:30 the last trade, above the chart, parts from the settlement that ends the line.
  const end = drawn.find(({ series }) => series === futures)?.points.at(-1);
  const tradedOn =
    range !== '1D' && end && futures?.latest && toEuros(end.cents) !== futures.latest.priceEurT;

  return (
    <View className="gap-1 px-1">
      {range !== '1D' && lead && <RangeMove name={lineName(lead.series)} points={lead.points} />}
      <Legend chart={chart} />
      {range === '1D' && <Remark>{t('remark.session', { day: format.day(to) })}</Remark>}
      {(physicalPrice ?? drawn.find(({ series }) => series.market === 'physical')) && (
        <Remark>
          {t('remark.farmGate', {
            place: grade ? `${physical.series} (${grade})` : physical.series,
          })}
        </Remark>
      )}
      <ProxyRemark selection={selection} />
      {!!chart.dividers?.length && <Remark>▲ {t('remark.rolls')}</Remark>}
      {tradedOn && end.kind === 'settlement' && <Remark>{t('remark.settlements')}</Remark>}
      {unsettled && <Remark>{t('remark.unsettled')}</Remark>}
      {young.map(({ series, firstDay }) => (
        <Remark key={series.market}>
          {t('remark.starts', { series: lineName(series), day: format.day(firstDay) })}
        </Remark>
      ))}
      {young.some(({ series }) => series.market === 'futures' && series.series !== FRONT) && (
        <Touchable
          onPress={() => onMaturity(FRONT)}
          className="-my-2 min-h-12 justify-center self-start"
        >
          <Text variant="label" color="teal">
            {t('seeContinuous')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
