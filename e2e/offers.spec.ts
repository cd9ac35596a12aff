import { button, expect, expectAccessible, field, shown, test } from './fixtures';
import { newDeal, send, heading } from './steps/offers';
import { addSale, openTab } from './steps/sales';

test('a rejection needs a reason, which the farmer finds among past offers', async ({
  server,
  open,
}) => {
  const { buyer, farmer, offer } = await newDeal(server);
  const desk = await open(server, buyer, { path: `/inbox/${(await offer()).id}` });
  await button(desk, 'Reject').click();
  await button(desk, 'Confirm the rejection').click();
  await expect(shown(desk, 'Required')).toBeVisible();
  await field(desk, 'Reason').fill('Silo plein');
  await button(desk, 'Confirm the rejection').click();
  await expect(heading(desk, 'Rejected')).toBeVisible();

  const farm = await open(server, farmer, { path: '/offers' });
  await expect(shown(farm, 'Rejected')).toBeVisible();
  await expectAccessible(farm);
  await shown(farm, 'Rejected').click();
  await expect(shown(farm, 'Silo plein')).toBeVisible();
});

test('a price that moves during the confirmation is confirmed anew', async ({ server, open }) => {
  const { buyer, farmer, bid, form } = await newDeal(server);
  const page = await open(server, farmer, form);
  await field(page, 'Tonnes').fill('10');
  await button(page, 'Send offer').click();
  await expect(shown(page, 'Total: 2,150.00 €')).toBeVisible();
  await buyer.patch(`/bids/${bid.id}`, { priceEurT: 209 });
  await button(page, 'Send').click();
  await expect(shown(page, 'The buyer has changed this bid')).toBeVisible();

  await send(page);
  await expect(shown(page, '10 t at 209.00 €/t')).toBeVisible();
  await expect(heading(page, 'Pending')).toBeVisible();
  await buyer.patch(`/bids/${bid.id}`, { status: 'closed' });
  await expect(heading(page, 'Expired')).toBeVisible();
});

test('the form opens on the listed bid, without waiting for the server', async ({
  server,
  open,
}) => {
  const { farmer } = await newDeal(server);
  const page = await open(server, farmer, { path: '/bids', serviceWorkers: 'block' });
  await page.route(/\/api\/v1\/bids\/[\da-f-]{36}$/, () => {});
  await shown(page, 'Coop du Perche').first().click();
  await button(page, 'Make an offer').click();
  await expect(field(page, 'Tonnes')).toBeVisible();
});

test('offline, an offer needs a connection', async ({ server, open }) => {
  const { farmer, form } = await newDeal(server);
  const page = await open(server, farmer, form);
  await field(page, 'Tonnes').fill('10');
  await page.context().setOffline(true);
  await expect(button(page, 'Needs a connection')).toBeDisabled();
  await page.context().setOffline(false);
  await send(page);
  await expect(heading(page, 'Pending')).toBeVisible();
});

test('a sale still queued on the phone reaches the server before the offer', async ({
  server,
  open,
}) => {
  const { farmer, crop } = await newDeal(server);
  const path = `/crops/${crop.id}?tab=sales`;
  const page = await open(server, farmer, { path, serviceWorkers: 'block' });
  let letSyncThrough;
  const heldUp = new Promise((resolve) => (letSyncThrough = resolve));
  await page.route('**/api/v1/sync', (route) => heldUp.then(() => route.continue()));
  await addSale(page, 'Martin', '90', '200');
  await openTab(page, 'Bids');
  await shown(page, 'Coop du Perche').first().click();
  await button(page, 'Make an offer').click();
  await field(page, 'Tonnes').fill('20');
  await send(page);
  await expect(button(page, 'Send offer')).toHaveAttribute('aria-busy', 'true');
  expect((await farmer.get('/sales')).items).toEqual([]);

  letSyncThrough();
  await expect(shown(page, 'Exceeds unsold volume')).toBeVisible();
  expect((await farmer.get('/offers')).items).toEqual([]);
});

test('a pending offer blocks deleting its crop, and can be withdrawn', async ({ server, open }) => {
  const { farmer, crop, offer } = await newDeal(server);
  const { id } = await offer();
  const page = await open(server, farmer, { path: `/crops/${crop.id}` });
  await button(page, 'Crop actions').click();
  await button(page, 'Delete crop').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'An offer for this crop is pending')).toBeVisible();

  await page.goto(`${server.url}/offers/${id}`);
  await button(page, 'Withdraw offer').click();
  await button(page, 'Withdraw').click();
  await expect(heading(page, 'Withdrawn')).toBeVisible();
});

test('a link to an offer that does not exist says so', async ({ server, open }) => {
  const path = '/offers/00000000-0000-4000-8000-000000000000';
  const page = await open(server, await server.farmer(), { path });
  await expect(shown(page, 'Not found. It may have been deleted')).toBeVisible();
});

test('the inbox’s badge says when more offers wait than it has read', async ({ server, open }) => {
  const { buyer, offer } = await newDeal(server);
  await Promise.all(Array.from({ length: 50 }, () => offer({ tonnes: 1 })));
  const desk = await open(server, buyer);
  await expect(desk.getByRole('tab', { name: 'Offers, 50 new' })).toBeVisible();
  await offer({ tonnes: 1 });
  await expect(desk.getByRole('tab', { name: 'Offers, 50+ new' })).toContainText('50+');
});
