import { fireEvent, screen } from '@testing-library/react-native';
import { SimulatorScreen } from './SimulatorScreen';
import { goOffline, renderScreen, server } from '@/test/render';

test('a link’s values are filled in, and a wrong target gets its message', async () => {
  const start = { cropType: 'sorghum', target: '212.5', startMonth: '11', endMonth: '13' };
  await renderScreen(<SimulatorScreen {...start} />, { as: await server.farmer(), language: 'fr' });
  expect(await screen.findByText(/^atteint \d fois sur 5$/)).toBeOnTheScreen();
  expect(screen.getByText('Novembre')).toBeOnTheScreen();
  expect(screen.getByText('Juin')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByDisplayValue('212,5'), '2500');
  expect(await screen.findByText(/^Le prix doit être compris/)).toBeOnTheScreen();
  expect(screen.queryByText(/^atteint \d/)).toBeNull();
});

test('offline, it says that it needs a connection', async () => {
  await renderScreen(<SimulatorScreen />, { as: await server.farmer() });
  await goOffline();
  fireEvent.changeText(screen.getByLabelText('Target price'), '200');
  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});
