import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  value?: string;
  danger?: boolean;
}

export function MenuRow({ icon, label, onPress, value, danger }: Props) {
  const color = danger ? 'red' : 'body';
  return (
    <Touchable
      onPress={() => void onPress()}
      className="min-h-14 flex-row items-center gap-4 border-b border-line py-2"
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-4">
        <Text color={color} className="shrink">
          {label}
        </Text>
        {!!value && (
          <Text variant="small" color="muted" className="shrink">
            {value}
          </Text>
        )}
      </View>
      {!danger && <Icon name="chevron-right" color="muted" />}
    </Touchable>
  );
}
