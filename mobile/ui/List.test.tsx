import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from './List';

const listOf = (names: string[]) => (
  <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />
);

test('a row’s size may arrive after a search has removed the row', async () => {
  render(listOf(['Auch', 'Étampes', 'Voves']));
  let cell = await screen.findByText('Voves');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf(['Étampes']));
  const layout = { x: 0, y: 200, width: 390, height: 100 };
  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
  expect(await screen.findByText('Étampes')).toBeOnTheScreen();
});
