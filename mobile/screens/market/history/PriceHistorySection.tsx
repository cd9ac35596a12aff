import type { ChartRange } from '@cropprice/core/market/ranges';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChartPlaceholder } from '../placeholders';
import type { Selection } from '../selection';
import { ChartNotes } from './ChartNotes';
import { dailyRanges, periodOf, within } from './periods';
import { RangePicker } from './RangePicker';
import { ShareButton } from './ShareButton';
import { useChartHeight } from './useChartHeight';
import { type OwnMarks, usePriceChart } from './usePriceChart';
import { type PriceHistory, usePriceHistory } from './usePriceHistory';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/Button';
import { Chart } from '@/ui/chart/Chart';
import { TableButton } from '@/ui/chart/TableButton';
import { QueryView } from '@/ui/QueryView';
import { Text } from '@/ui/Text';

interface Props {
  selection: Selection;
  own?: OwnMarks;
  range: ChartRange | undefined;
  onRange: (range: ChartRange) => void;
  onMaturity: (series: string) => void;
}

/** Says when the last price was, and offers the shortest range that has it. */
function NothingInRange({
  prices,
  selection,
  onRange,
}: { prices: PriceHistory } & Pick<Props, 'selection' | 'onRange'>) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const histories = prices.shown.map(({ history }) => history);
  const lastDay = histories
    .flatMap((history) => history.lastDay ?? [])
    .sort()
    .at(-1);
  const wider = dailyRanges.find((range) =>
    histories.some(
      ({ points }) => within(points, periodOf(range, histories, selection.today)).length,
    ),
  );
  return (
    <View className="grow items-center justify-center gap-1 rounded-2xl border border-line px-6 py-4">
      <Text variant="heading" className="text-center">
        {t('empty.period')}
      </Text>
      <Text variant="small" color="muted" className="text-center">
        {lastDay ? t('empty.lastPrice', { day: format.day(lastDay) }) : t('empty.pickAnother')}
      </Text>
      {wider && (
        <Button
          look="link"
          label={t('empty.show', { range: t(`range.long.${wider}`) })}
          onPress={() => onRange(wider)}
        />
      )}
    </View>
  );
}

export function PriceHistorySection({ selection, own, range: chosen, onRange, onMaturity }: Props) {
  const { range, ranges, query } = usePriceHistory(selection, chosen);
  const chart = usePriceChart(selection, query.data, own);
  const height = useChartHeight();

  return (
    <View className="gap-2 pt-1">
      <View style={{ minHeight: height }}>
        <QueryView query={query} placeholder={<ChartPlaceholder />}>
          {(prices) =>
            chart ? (
              <Chart key={range} content={chart} height={height} />
            ) : (
              <NothingInRange prices={prices} selection={selection} onRange={onRange} />
            )
          }
        </QueryView>
      </View>
      <View className="flex-row items-center">
        <RangePicker ranges={ranges} value={range} onChange={onRange} />
        {/* The buttons' room is kept without a chart, so that the ranges stay under the finger. */}
        <View className="w-24 flex-row">
          {chart && <TableButton content={chart} />}
          {chart && query.data && <ShareButton selection={selection} prices={query.data} />}
        </View>
      </View>
      {chart && query.data && (
        <ChartNotes
          selection={selection}
          prices={query.data}
          chart={chart}
          onMaturity={onMaturity}
        />
      )}
    </View>
  );
}
