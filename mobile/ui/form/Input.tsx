import type { Ref } from 'react';
import { type TextInput as NativeInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { colors, FIELD_HEIGHT } from '../theme';

export interface InputProps extends Omit<TextInputProps, 'label' | 'ref'> {
  /** For screen readers: the visible label is `Field`'s. */
  label: string;
  icon?: IconName;
  unit?: string;
  /** Of a multiline input. */
  minHeight?: number;
  ref?: Ref<NativeInput>;
}

/** The grey pill that takes typing. */
export function Input({
  label,
  icon,
  unit,
  error,
  multiline,
  minHeight = 120,
  ...props
}: InputProps) {
  return (
    <View className="justify-center">
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={error}
        error={error}
        multiline={multiline}
        outlineColor={colors.field}
        placeholderTextColor={colors.placeholder}
        outlineStyle={multiline ? styles.box : styles.pill}
        style={[styles.input, !multiline && styles.oneLine]}
        contentStyle={[
          multiline && [styles.lines, { minHeight, maxHeight: 2 * minHeight }],
          { paddingLeft: icon ? 46 : 20, paddingRight: unit ? 52 : 20 },
        ]}
        {...props}
      />
      {icon && (
        <View className="pointer-events-none absolute left-4">
          <Icon name={icon} color="muted" />
        </View>
      )}
      {!!unit && (
        <View className="pointer-events-none absolute right-5">
          <Text color="muted" maxFontSizeMultiplier={1.5}>
            {unit}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.field },
  oneLine: { height: FIELD_HEIGHT },
  pill: { borderRadius: FIELD_HEIGHT / 2 },
  box: { borderRadius: 16 },
  lines: { lineHeight: 22, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
