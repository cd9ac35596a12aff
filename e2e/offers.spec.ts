import { randomUUID } from 'node:crypto';
import { addDays, addMonths, parisDay, parisMonth } from '@cropprice/core/dates';
import { button, expect, expectAccessible, field, shown, test } from './fixtures';

/** A bid of 215 − 8 for next month, and a farmer with 100 t of that crop. */
async function newDeal(server) {
  const now = new Date();
  const [buyer, farmer] = [await server.buyer({ name: 'Coop du Perche' }), await server.farmer()];
  const grain = { cropType: 'sorghum', grade: 'organic' };
  const bid = await buyer.post('/bids', {
    ...grain,
    deliveryMonth: addMonths(parisMonth(now), 1),
    site: 'Voves',
    priceEurT: 215,
    transportDeductionEurT: 8,
    expiresAt: addDays(parisDay(now), 5),
  });
  const crop = await farmer.post('/crops', {
    ...grain,
    campaign: bid.campaign,
    expectedTonnes: 100,
  });
  const input = { bidId: bid.id, cropId: crop.id, tonnes: 20, priceEurT: 215 };
  return {
    buyer,
    farmer,
    bid,
    crop,
    form: { path: `/crops/${crop.id}/bids/${bid.id}/offer` },
    offer: () => farmer.post('/offers', input),
  };
}

async function send(page) {
  await button(page, 'Send offer').click();
  await button(page, 'Send').click();
}

const heading = (page, name: string) => page.getByRole('heading', { name, exact: true });

test('acceptance check 7: with 90 t of 100 sold, an offer of 20 t exceeds the unsold volume', async ({
  server,
  open,
}) => {
  const { farmer, crop, form } = await newDeal(server);
  const now = new Date();
  const sale = { id: randomUUID(), cropId: crop.id, buyerName: 'Martin', channel: 'phone' };
  const figures = { tonnes: 90, priceEurT: 200, date: parisDay(now), updatedAt: now.toISOString() };
  await farmer.post('/sync', { sales: [{ ...sale, ...figures }] });
  const page = await open(server, farmer, form);

  await field(page, 'Tonnes').fill('20');
  await send(page);
  await expect(shown(page, 'Exceeds unsold volume')).toBeVisible();
  await expect(shown(page, 'Available: 10 t')).toBeVisible();
  await expect(field(page, 'Tonnes')).toHaveValue('20');
  await expectAccessible(page);
  expect((await farmer.get('/offers')).items).toEqual([]);

  await field(page, 'Tonnes').fill('10');
  await send(page);
  await expect(heading(page, 'Pending')).toBeVisible();
});

test('acceptance check 8: the buyer accepts, the offer shows Accepted and a sale appears', async ({
  server,
  open,
}) => {
  const { buyer, farmer, form } = await newDeal(server);
  const farm = await open(server, farmer, form);
  const desk = await open(server, buyer, { path: '/inbox' });
  await expect(shown(desk, 'No offer is waiting')).toBeVisible();

  await field(farm, 'Tonnes').fill('30,5');
  await field(farm, 'Message').fill('<b>Le matin</b>');
  await button(farm, 'Send offer').click();
  await expect(shown(farm, 'Total: 6,557.50 €')).toBeVisible();
  await button(farm, 'Send').click();
  await expect(heading(farm, 'Pending')).toBeVisible();

  await shown(desk, '30.5 t at 215.00 €/t').click();
  await expect(shown(desk, '<b>Le matin</b>')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Accept').click();
  await button(desk, 'Confirm the purchase').click();
  await expect(heading(desk, 'Accepted')).toBeVisible();

  await expect(heading(farm, 'Accepted')).toBeVisible();
  await button(farm, 'See the sale').click();
  await expect(farm.getByTestId('sale-row')).toContainText(/Coop du Perche.*· App/);
  expect((await farmer.get('/sales')).items).toMatchObject([{ channel: 'app', tonnes: 30.5 }]);
});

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
