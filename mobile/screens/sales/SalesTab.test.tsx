import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { byDate } from './queries';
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
  await waitFor(async () =>
    expect((await farmer.get('/sales')).items).toMatchObject([{ tonnes: 28.5, priceEurT: 212.5 }]),
  );
  await waitFor(() => expect(screen.queryByText('Not sent yet')).toBeNull());
});

test('of two sales on one day, the one typed last comes first', () => {
  const sale = (id, date, hour) => ({ id, date, updatedAt: `2030-08-09T${hour}:00:00.000Z` });
  const sales = [
    sale('b', '2030-08-01', 10),
    sale('a', '2030-08-01', 11),
    sale('c', '2030-07-31', 12),
  ];
  expect(byDate(sales).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});
