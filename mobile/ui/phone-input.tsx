// The on-screen keyboard and native gestures. The web twin spares browsers a fifth of the bundle.
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room under the focused field for its hint or error, and for the form's button. */
const FIELD_CLEARANCE = 120;

export function PhoneInputProvider({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Fills its parent, and shrinks by the keyboard's height. */
export function AboveKeyboard({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** For the foot of a screen: rides on top of the keyboard, whose number pad has no key to close it. */
export function OnKeyboard({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

/** Scrolls the focused field above the keyboard. */
export function FieldScrollView({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export const useKeyboardIsOpen = () => useKeyboardState(({ isVisible }) => isVisible);
