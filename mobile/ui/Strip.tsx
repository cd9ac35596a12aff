import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A row that scrolls sideways, with the page's gutter at both ends. */
export function Strip(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
      {...props}
    />
  );
}
