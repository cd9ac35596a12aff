import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  /** The current choice. */
  text: string | undefined;
  onPress: () => void;
  picture?: ReactNode;
  icon?: IconName;
  invalid?: boolean;
  /** A form focuses its first invalid field, which scrolls it into sight on the web. */
  ref?: Ref<View>;
}

/** The grey pill that opens a picker. */
export function PickerButton({
  label,
  text,
  onPress,
  picture,
  icon = 'chevron-down',
  invalid,
  ref,
}: Props) {
  const { t } = useTranslation();
  const shown = text ?? t('choose');
  return (
    <Touchable
      ref={ref}
      aria-label={`${label}, ${shown}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`min-h-[50px] flex-row items-center gap-2 rounded-[25px] border-2 bg-field py-1 pr-4 ${picture ? 'pl-2' : 'pl-[18px]'} ${invalid ? 'border-red' : 'border-field'}`}
    >
      {picture}
      <Text color={text ? 'ink' : 'placeholder'} className="flex-1">
        {shown}
      </Text>
      <Icon name={icon} color="muted" />
    </Touchable>
  );
}
