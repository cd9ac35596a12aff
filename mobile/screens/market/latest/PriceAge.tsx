import type { LatestPrice } from '@cropprice/core/market/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Series } from '../series';
import { useGradeName } from '../useGradeName';
import { usePriceAge } from './usePriceAge';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';

interface Props {
  series: Series;
  latest: LatestPrice;
}

/** Open, delayed or closed, and the time of the last price. */
export function PriceStatus({ series, latest }: Props) {
  const { t } = useTranslation('market');
  const grade = useGradeName()(latest);
  const { label, tone, updated } = usePriceAge(series, latest);
  return (
    <View className="shrink flex-row items-center gap-2">
      {!!label && <Chip label={label} tone={tone} />}
      <Text variant="caption" color="muted" className="shrink">
        {series.market === 'futures'
          ? t('updated', { time: updated })
          : t('priceOf', { day: updated })}
        {!!grade && ` · ${grade}`}
      </Text>
    </View>
  );
}

/** The same in a word or two, beside a price. */
export function PriceAge({ series, latest }: Props) {
  const { brief, tone } = usePriceAge(series, latest);
  return (
    <Text variant="caption" color={tone === 'amber' ? 'amber' : 'muted'}>
      {brief}
    </Text>
  );
}
