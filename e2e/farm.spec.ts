import { button, expect, field, shown, test } from './fixtures';

const wheat = {
  cropType: 'wheat',
  campaign: '2030/31',
  expectedTonnes: 1250.5,
  cashNeedDate: '2031-07-15',
};

test('a crop is opened by its link, edited and deleted', async ({ server, open }) => {
  const farmer = await server.farmer();
  const crop = await farmer.post('/crops', wheat);
  const page = await open(server, farmer, { path: `/crops/${crop.id}`, language: 'fr' });

  await button(page, 'Actions sur la culture').click();
  await button(page, 'Modifier la culture').click();
  await expect(field(page, 'Récolte prévue')).toHaveValue('1250,5');
  await field(page, 'Récolte prévue').fill('1 300,25');
  await button(page, 'Enregistrer').click();
  await expect(shown(page, '2030/31 · 1 300,25 t')).toBeVisible();
  expect(await farmer.get(`/crops/${crop.id}`)).toMatchObject({ cashNeedDate: '2031-07-15' });

  await button(page, 'Actions sur la culture').click();
  await button(page, 'Supprimer la culture').click();
  await button(page, 'Supprimer').click();
  await expect(button(page, 'Ajouter ma première culture')).toBeVisible();
});

test('the browser’s back button goes back, and typed text is not lost without a question', async ({
  server,
  open,
}) => {
  const farmer = await server.farmer();
  await farmer.post('/crops', wheat);
  const page = await open(server, farmer);
  await page.getByTestId('crop-card').click();
  await expect(page).toHaveURL(/\/crops\//);
  await page.goBack();

  await button(page, 'Profile and settings').click();
  await button(page, 'My farm').click();
  await field(page, 'Farm name').fill('La Borde');
  await page.goBack();
  await button(page, 'Stay').click();
  await field(page, 'Storage capacity').fill('300');
  await button(page, 'Save').click();
  await expect(button(page, 'My farm')).toBeVisible();
  expect(await farmer.get('/farm')).toMatchObject({ name: 'La Borde', storageTonnes: 300 });
});

test('the calendar gives the day that was tapped, wherever the phone stands', async ({
  server,
  open,
}) => {
  const farmer = await server.farmer();
  const crop = await farmer.post('/crops', wheat);
  const page = await open(server, farmer, { path: `/crops/${crop.id}/edit` });
  await button(page, /^Cash need date/).click();
  await page.getByTestId('react-native-paper-dates-day-2031-6-1').click();
  await expect(button(page, 'Cash need date, 1 Jul 2031')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await farmer.get(`/crops/${crop.id}`)).cashNeedDate)
    .toBe('2031-07-01');
});
