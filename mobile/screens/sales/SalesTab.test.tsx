import { fireEvent, screen } from '@testing-library/react-native';
import { saleRoutes } from './routes';
import { SalesTab } from './SalesTab';
import { useSyncEngine } from '@/store/sync/lifecycle';
import { renderScreen, server } from '@/test/render';

function SyncedSales({ farmer, crop }) {
  useSyncEngine(farmer.id);
  return <SalesTab crop={crop} />;
}

test('a sale with a bad value is held at its field, then saved and counted', async () => {
  const farmer = await server.farmer();
  const crop = await farmer.post('/crops', {
    cropType: 'wheat',
    campaign: '2030/31',
    expectedTonnes: 100,
  });
  await renderScreen(<SyncedSales farmer={farmer} crop={crop} />, {
    as: farmer,
    routes: saleRoutes,
  });
  await screen.findByText(/^No sale yet/);
  fireEvent.press(screen.getByLabelText('Add a sale'));

  fireEvent.changeText(await screen.findByLabelText('Buyer'), 'Martin');
  fireEvent.changeText(screen.getByLabelText('Tonnes'), '28,5');
  fireEvent.changeText(screen.getByLabelText('Price'), '2500');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('Price must be between 0 and 2,000 €/t')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Price'), '212,50');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('29%')).toBeOnTheScreen();
});
