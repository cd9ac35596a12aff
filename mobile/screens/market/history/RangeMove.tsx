import { toEuros } from '@cropprice/core/amounts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Change } from '../Change';
import type { ShownSeries } from './usePriceHistory';
import { useFormat } from '@/i18n/format';
import { Text } from '@/ui/Text';

/** How far a line has gone from its first price on the chart to its last. */
export function RangeMove({ name, points }: { name: string } & Pick<ShownSeries, 'points'>) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  return (
    <View testID="range-move" accessible className="flex-row flex-wrap items-center gap-x-1.5">
      <Text variant="caption" color="body" className="shrink">
        {t('movedSince', { series: name, day: format.day(first.day) })}
      </Text>
      <Change eurT={toEuros(last.cents - first.cents)} small />
    </View>
  );
}
