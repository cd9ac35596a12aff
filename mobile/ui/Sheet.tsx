import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { AboveKeyboard } from './phone-input';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Keeps its full height, so that a list does not jump while it is searched. */
  tall?: boolean;
}

/** A panel from the bottom of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard>
        <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: top + 40 }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <View
            className={`w-full max-w-xl shrink self-center rounded-t-3xl bg-page ${tall ? 'grow' : ''}`}
            style={{ paddingBottom: bottom + 12 }}
          >
            <View className="flex-row items-center py-2 pl-6 pr-3.5">
              <Text role="heading" variant="title" className="flex-1">
                {title}
              </Text>
              <IconButton icon="x" label={t('close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}
