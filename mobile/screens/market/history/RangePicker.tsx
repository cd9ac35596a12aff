import type { ChartRange } from '@cropprice/core/market/ranges';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  ranges: readonly ChartRange[];
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function RangePicker({ ranges, value, onChange }: Props) {
  const { t } = useTranslation('market');
  return (
    <View
      role="radiogroup"
      aria-label={t('range.title')}
      className="mr-1 flex-1 flex-row rounded-3xl bg-field"
    >
      {ranges.map((range) => (
        <Touchable
          key={range}
          role="radio"
          aria-checked={range === value}
          aria-label={`${t(`range.short.${range}`)}, ${t(`range.long.${range}`)}`}
          onPress={() => onChange(range)}
          className="min-h-12 flex-1 p-1"
        >
          <View
            className={`grow items-center justify-center rounded-3xl ${range === value ? 'bg-button' : 'bg-field'}`}
          >
            <Text variant="label" color={range === value ? 'page' : 'body'}>
              {t(`range.short.${range}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
