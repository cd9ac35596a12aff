// A browser moves the page out of the keyboard's way by itself.
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

export function AboveKeyboard({ children }: PropsWithChildren) {
  return <View className="flex-1">{children}</View>;
}

export const PhoneInputProvider = AboveKeyboard;

export const OnKeyboard = ({ children }: PropsWithChildren) => children;

export function FieldScrollView({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      {children}
    </ScrollView>
  );
}

export const useKeyboardIsOpen = () => false;
