import type { Key, ReactElement } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { Strip } from './Strip';
import { useScrollToChosen } from './useScrollToChosen';

interface Props extends Pick<ScrollViewProps, 'role' | 'aria-label'> {
  chosenKey: Key | undefined;
  /** Chips, each with its key. */
  children: ReactElement[];
}

/** A row of chips that scrolls to the chosen one, which a link or a past visit may have set. */
export function ChoiceStrip({ chosenKey, children, ...props }: Props) {
  const { row, onLayoutOf } = useScrollToChosen(chosenKey, { peek: 72, animated: true });

  // The web reports no layout for a view that only moves, so a new order makes new views.
  const order = children.map(({ key }) => key).join();
  return (
    <Strip ref={row} {...props}>
      {children.map((chip) => (
        <View key={`${chip.key} ${order}`} onLayout={onLayoutOf(chip.key)}>
          {chip}
        </View>
      ))}
    </Strip>
  );
}
