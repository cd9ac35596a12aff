import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, type Tone, tones } from './theme';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  className?: string;
}

export function Banner({
  message,
  tone = 'amber',
  icon = 'alert-circle',
  action,
  className = '',
}: Props) {
  const { fill, text } = tones[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      className={`flex-row gap-2 rounded-xl px-3 py-2 ${className}`}
      style={{ backgroundColor: colors[fill] }}
    >
      <View className="pt-0.5">
        <Icon name={icon} size={16} color={text} />
      </View>
      <View className="flex-1">
        <Text variant="small" color={text}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => void action.onPress()}
            className="-mb-2 min-h-12 justify-center self-start"
          >
            <Text variant="label" color={text} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
