import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A grey caption over a hairline. Children sit at its right. */
export function SectionCaption({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="min-h-8 flex-row flex-wrap items-end justify-between gap-2 border-b border-line pb-1.5">
      <Text role="heading" aria-level={2} variant="label" color="muted" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}
