import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  onPress?: () => void;
  highlighted?: boolean;
  className?: string;
  testID?: string;
}

export function Card({ onPress, highlighted, className = '', ...props }: Props) {
  const fill = highlighted ? 'border-accent bg-tint' : 'border-line bg-page';
  const classes = `rounded-2xl border p-4 ${fill} ${className}`;
  if (!onPress) return <View className={classes} {...props} />;
  return <Touchable onPress={onPress} className={classes} {...props} />;
}
