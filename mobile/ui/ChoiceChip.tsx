import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** One of several, a filter that goes on and off, or a chip that opens a picker. */
  role?: 'radio' | 'checkbox' | 'button';
  /** A second line, such as a month's best price. */
  detail?: string;
  icon?: IconName;
  picture?: ReactNode;
}

export function ChoiceChip({
  label,
  selected,
  onPress,
  role = 'radio',
  detail,
  icon,
  picture,
}: Props) {
  const color = selected ? 'page' : 'body';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      className="min-h-12 max-w-full justify-center py-1"
    >
      <View
        className={`min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-3xl py-1 pr-3.5 ${picture ? 'pl-1.5' : 'pl-3.5'} ${selected ? 'bg-button' : 'bg-field'}`}
      >
        {picture}
        {icon && <Icon name={icon} size={16} color={color} />}
        <View className="shrink items-center">
          <Text variant={detail ? 'caption' : 'label'} color={color}>
            {label}
          </Text>
          {!!detail && (
            <Text variant="label" color={color} tabular>
              {detail}
            </Text>
          )}
        </View>
        {role === 'button' && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}
