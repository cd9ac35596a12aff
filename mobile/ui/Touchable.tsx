import type { ComponentPropsWithRef } from 'react';
import { Pressable } from 'react-native';

/** Anything that can be tapped: a button unless told otherwise, which dims while pressed. */
export function Touchable({ className = '', ...props }: ComponentPropsWithRef<typeof Pressable>) {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
