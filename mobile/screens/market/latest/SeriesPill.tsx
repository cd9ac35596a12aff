import { View } from 'react-native';
import type { Look } from '@/ui/chart/model';
import { Swatch } from '@/ui/chart/Swatch';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  /** What is picked here, for a screen reader. */
  label: string;
  caption: string;
  name: string;
  look: Look;
  onPress: () => void;
}

/** Opens a picker, and is the legend of its line. */
export function SeriesPill({ label, caption, name, look, onPress }: Props) {
  return (
    <Touchable
      aria-label={`${label}, ${caption} ${name}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-1.5 rounded-3xl bg-field py-1 pl-3 pr-2.5"
    >
      <Swatch look={look} />
      <View className="flex-1">
        <Text variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
      </View>
      <Icon name="chevron-down" size={16} color="muted" />
    </Touchable>
  );
}
