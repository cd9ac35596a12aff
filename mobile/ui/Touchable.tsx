import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: a button unless told otherwise, which dims while pressed. */
export function Touchable({ className = '', ...props }: PressableProps) {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
