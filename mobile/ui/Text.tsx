import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, colors, textStyles } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  /** Digits of equal width, for prices that line up or change in place. */
  tabular?: boolean;
}

const variants = StyleSheet.create(textStyles);
const extras = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

export function Text({ variant = 'body', color = 'ink', tabular, style, ...props }: Props) {
  return (
    <NativeText
      style={[variants[variant], { color: colors[color] }, tabular && extras.tabular, style]}
      {...props}
    />
  );
}
