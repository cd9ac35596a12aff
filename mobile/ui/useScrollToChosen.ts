import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface Options {
  /** How much of the item before the chosen one stays in sight, to show that the row goes on. */
  peek: number;
  animated: boolean;
}

/** For a horizontal row: give it `row` as its ref, and each item `onLayoutOf` its key. */
export function useScrollToChosen(chosenKey: unknown, { peek, animated }: Options) {
  const row = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState(new Map<unknown, number>());
  const left = lefts.get(chosenKey);
  useEffect(() => {
    if (left !== undefined) row.current?.scrollTo({ x: Math.max(0, left - peek), animated });
  }, [left, peek, animated]);

  const onLayoutOf =
    (key: unknown) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A hidden screen lays everything out at zero.
      if (layout.width > 0) setLefts((known) => new Map(known).set(key, layout.x));
    };
  return { row, onLayoutOf };
}
