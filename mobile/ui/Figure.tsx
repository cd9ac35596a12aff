import { useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import type { ColorName } from './theme';

interface Props {
  label: string;
  value: string;
  note?: string;
  color?: ColorName;
}

const PRICE_WIDTH = 112;

/** A label over a value. Figures share a row's width, and stack when large text would split a price. */
export function Figure({ label, value, note, color }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-1" style={{ minWidth: PRICE_WIDTH * Math.min(fontScale, 2) }}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="heading" color={color} tabular>
        {value}
      </Text>
      {!!note && (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {note}
        </Text>
      )}
    </View>
  );
}

/** A label at the left and its value at the right. */
export function FigureRow({ label, value, note, color }: Props) {
  return (
    <View className="flex-row items-start justify-between gap-4 py-1">
      <View className="shrink">
        <Text variant="small" color="muted">
          {label}
        </Text>
        {!!note && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </View>
      <Text variant="label" color={color} tabular className="max-w-[65%] text-right">
        {value}
      </Text>
    </View>
  );
}
