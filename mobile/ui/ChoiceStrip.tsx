import { type Key, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

/** Enough of the chip before the chosen one to show that the row goes on. */
const PEEK = 72;

interface Props extends Pick<ScrollViewProps, 'role' | 'aria-label'> {
  chosenKey: Key | undefined;
  /** Chips, each with its key. */
  children: ReactElement[];
}

/** A row of chips that scrolls to the chosen one, which a link or a past visit may have set. */
export function ChoiceStrip({ chosenKey, children, ...props }: Props) {
  const row = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState(new Map<unknown, number>());
  const left = lefts.get(chosenKey);
  useEffect(() => {
    if (left !== undefined) row.current?.scrollTo({ x: Math.max(0, left - PEEK) });
  }, [left]);

  // The web reports no layout for a view that only moves, so a new order makes new views.
  const order = children.map(({ key }) => key).join();
  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
      {...props}
    >
      {children.map((chip) => (
        <View
          key={`${chip.key} ${order}`}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.width > 0) setLefts((known) => new Map(known).set(chip.key, layout.x));
          }}
        >
          {chip}
        </View>
      ))}
    </ScrollView>
  );
}
