import { ScrollView } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useScrollToChosen } from './useScrollToChosen';

interface Props<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs inside a screen. They scroll when large text leaves no room. */
export function Tabs<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  const { row, onLayoutOf } = useScrollToChosen(value, { peek: 48, animated: false });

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
            onLayout={onLayoutOf(tab.value)}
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
