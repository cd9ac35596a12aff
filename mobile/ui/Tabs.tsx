import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** How much of the tab before the selected one stays in sight, to show that the row scrolls. */
const PEEK = 48;

/** Underlined tabs inside a screen. They scroll when large text leaves no room. */
export function Tabs<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  const row = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Partial<Record<Value, number>>>({});
  const start = starts[value] ?? 0;
  useEffect(
    () => row.current?.scrollTo({ x: Math.max(0, start - PEEK), animated: false }),
    [start],
  );

  return (
    <ScrollView
      ref={row}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="grow px-4"
    >
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onLayout={({ nativeEvent: { layout } }) =>
              setStarts((known) => ({ ...known, [tab.value]: layout.x }))
            }
            onPress={() => onChange(tab.value)}
            className={`min-h-12 min-w-12 grow items-center justify-center border-b-2 px-1.5 ${selected ? 'border-ink' : 'border-line'}`}
          >
            <Text variant="label" color={selected ? 'ink' : 'muted'}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
