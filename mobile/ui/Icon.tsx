import Feather from '@expo/vector-icons/Feather';
import { type ColorName, colors } from './theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: whatever it means is said by the text or label beside it. */
export function Icon({ name, size = 20, color = 'body' }: Props) {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden selectable={false} />;
}
