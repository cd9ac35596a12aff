import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, type Tone, tones } from './theme';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status. For a chip that can be tapped, see `ChoiceChip`. */
export function Chip({ label, tone = 'neutral', icon }: Props) {
  const { fill, text } = tones[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-1"
      style={{ backgroundColor: colors[fill] }}
    >
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="tag" color={text} className="shrink">
        {label}
      </Text>
    </View>
  );
}
