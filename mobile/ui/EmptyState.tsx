import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Illustration, type IllustrationName } from './pictures/Illustration';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  picture: IllustrationName;
  title?: string;
  message: string;
}

/** A picture and one grey line. Children are the buttons that say what to do next. */
export function EmptyState({ picture, title, message, children }: Props) {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-2 self-center px-6 py-6">
      <Illustration name={picture} />
      {!!title && (
        <Text role="heading" aria-level={2} variant="title" className="text-center">
          {title}
        </Text>
      )}
      <Text variant="small" color="muted" className="text-center">
        {message}
      </Text>
      {children && <View className="mt-3 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
