import type { PropsWithChildren } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** Covers the whole app, sheets included. iOS shows no modal while another is open or closing. */
export function DialogLayer({ label, onClose, children }: Props) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
