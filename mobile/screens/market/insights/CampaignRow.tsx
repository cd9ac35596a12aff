import { toEuros } from '@cropprice/core/amounts';
import type { PricePoint } from '@cropprice/core/market/series';
import { extremesOf } from '@cropprice/core/market/shape';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import type { Line } from '@/ui/chart/model';
import { Swatch } from '@/ui/chart/Swatch';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  line: Line<PricePoint>;
  /** The campaign's price at the date being compared. */
  point: PricePoint | null;
  shown: boolean;
  onToggle: () => void;
}

export function CampaignRow({ line, point, shown, onToggle }: Props) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const price = (each: PricePoint | null) => format.price(each && toEuros(each.cents));
  const extremes = extremesOf(line.points);
  return (
    <Touchable
      role="checkbox"
      aria-checked={shown && extremes !== null}
      disabled={!extremes}
      onPress={onToggle}
      className="min-h-12 flex-row items-center gap-3 border-b border-line py-1"
    >
      <Icon name={shown && extremes ? 'check-square' : 'square'} color="muted" />
      <Swatch look={line} />
      <View className="flex-1">
        <Text variant={line.lead ? 'label' : 'small'}>{line.label}</Text>
        <Text variant="caption" color="muted" tabular>
          {extremes ? `${price(extremes.low)} – ${price(extremes.high)}` : t('campaigns.noData')}
        </Text>
      </View>
      <Text variant="heading" tabular>
        {price(point)}
      </Text>
    </Touchable>
  );
}
