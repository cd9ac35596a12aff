import { Platform, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors } from './theme';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The platform's switch, with room for a thumb. `label` is for screen readers. */
export function Toggle({ label, value, onChange, disabled }: Props) {
  return (
    <View className="min-h-12 min-w-12 items-center justify-center">
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={colors.teal}
        style={Platform.OS === 'web' && { height: 26, width: 48 }}
      />
    </View>
  );
}
