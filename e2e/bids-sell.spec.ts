import { currentCampaign, harvestYear } from '@cropprice/core/campaign';
import { DAY_MS } from '@cropprice/core/dates';
import {
  check,
  choice,
  doubleTextSize,
  expectOrder,
  newMarket,
  onBids,
  row,
  rows,
  today,
} from './bids-market';
import {
  button,
  expect,
  expectAccessible,
  field,
  shown,
  test,
  waitUntilInstalled,
} from './fixtures';
import { demoPerson } from './open-app';

test('a private transport cost re-sorts the list, for that farmer only', async ({
  server,
  open,
}) => {
  const { farmer, crop, campaign, bidder } = await newMarket(server);
  await bidder('Coop A', 215, { transportDeductionEurT: 8, terms: 'rendu' });
  await bidder('Négoce B', 210);
  const sale = { id: crypto.randomUUID(), cropId: crop.id, buyerName: 'X', date: today() };
  const updatedAt = new Date().toISOString();
  await farmer.post('/sync', {
    sales: [{ ...sale, tonnes: 40, priceEurT: 200, channel: 'other', updatedAt }],
  });
  const page = await open(server, farmer, onBids);
  await row(page, 'Coop A').click();
  const standing = page.getByTestId('bid-standing');
  await expect(standing).toContainText(/3.00\s€\/t below the best bid180\s€ less on your 60\st/);
  await expectAccessible(page);

  await button(page, 'Set my transport cost').click();
  await field(page, 'Cost to Voves').fill('216');
  await button(page, 'Save').click();
  await expect(shown(page, 'Transport may not be more than the price')).toBeVisible();
  await field(page, 'Cost to Voves').fill('3,00');
  await button(page, 'Save').click();
  await expect(standing).toContainText(/^Best bid120\s€ more/);
  await button(page, 'Back').click();
  await expectOrder(page, ['Coop A', 'Négoce B']);
  await expect(row(page, 'Best bid')).toContainText(/212.00\s€\/t215.00 − 3.00/);

  const neighbour = await server.farmer();
  await neighbour.post('/crops', { cropType: 'wheat', campaign, expectedTonnes: 100 });
  await expectOrder(await open(server, neighbour, onBids), ['Négoce B', 'Coop A']);

  await row(page, 'Coop A').click();
  await button(page, 'Change my transport cost').click();
  await button(page, 'Remove my cost').click();
  await expect(standing).toContainText('below the best bid');
  await button(page, 'Make an offer').click();
  await expect(page).toHaveURL(/\/offer$/);
});

test('from no buyer at all to a basis, a history and a price to check', async ({
  ownServer,
  open,
}) => {
  const nextHarvest = harvestYear(currentCampaign(new Date())) + 1;
  const { farmer, bidder, year } = await newMarket(ownServer, nextHarvest);
  const page = await open(ownServer, farmer, onBids);
  await expect(shown(page, 'No bid for this crop yet')).toBeVisible();
  await expect(button(page, 'Add a negotiated quote')).toBeVisible();
  await expectAccessible(page);

  const futures = { market: 'futures', cropType: 'wheat', maturity: `${year}-12`, currency: 'EUR' };
  await ownServer.operator.post('/quotes', {
    quotes: [{ ...futures, price: 171.19, time: new Date().toISOString() }],
  });
  const buyer = await bidder('Coop A', 148, { baseJuillet: true });
  await buyer.patch(`/bids/${buyer.bid.id}`, { priceEurT: 150, baseJuillet: true });
  await bidder('Trop Beau', 400);
  await expectOrder(page, ['Trop Beau', 'Coop A']);
  await expect(row(page, 'Trop Beau')).toContainText('check this price');

  await row(page, 'Best bid').click();
  await expect(page.getByTestId('bid-price')).toContainText(
    /154.19.*150.00 base juillet \+ 9 × 0.465/,
  );
  await expect(shown(page, `−17.00 vs Dec ${year}`)).toBeVisible();
  await expect(page.getByTestId('chart')).toContainText('152.19');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await check(page, 'Follow Trop Beau').click();
  await expect(row(page, 'Best bid')).toContainText('Trop Beau');
});

test('a quote is checked, ranked, edited, renewed once expired, and deleted', async ({
  server,
  open,
}) => {
  const { farmer, crop, bidder, year } = await newMarket(server);
  const name = `Moulin ${year}`;
  const buyer = await bidder(name, 210);
  const stored = async () => (await farmer.get(`/bids?cropId=${crop.id}`)).items;
  const page = await open(server, farmer, onBids);
  await expectOrder(page, [name]);

  await button(page, 'Add a negotiated quote').click();
  await field(page, 'Buyer').fill(String(year));
  await choice(page, name).click();
  await expect(field(page, 'Price')).toBeFocused();
  await field(page, 'Price').fill('2001');
  await field(page, 'Tonnes').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: /2.?000|100.?000/ })).toHaveCount(2);
  await expect(field(page, 'Price')).toHaveValue('2001');
  await expectAccessible(page);
  await field(page, 'Price').fill('212,50');
  await field(page, 'Tonnes').fill('30');
  await expect(shown(page, /^2.50\s€\/t above the best bid/)).toBeVisible();
  await field(page, 'Transport to deduct').fill('300');
  await button(page, 'Save').click();
  await expect(shown(page, 'Transport may not be more than the price')).toBeVisible();
  await field(page, 'Transport to deduct').fill('');
  await button(page, 'Save').click();
  await expect(row(page, 'Best bid')).toContainText(/Private212.50/);
  await expect.poll(stored).toMatchObject([{ buyerId: buyer.buyerId, tonnes: 30 }, {}]);

  await row(page, 'Private').click();
  await button(page, 'Quote actions').click();
  await button(page, 'Edit the quote').click();
  await field(page, 'Price').fill('208.5');
  await button(page, 'Save').click();
  await expect(page.getByTestId('bid-standing')).toContainText(/^1.50\s€\/t below/);
  await expect.poll(stored).toMatchObject([{ priceEurT: 210 }, { priceEurT: 208.5 }]);

  await page.clock.setSystemTime(Date.now() + 9 * DAY_MS);
  await page.goto(`${server.url}/bids`);
  await expect(shown(page, 'No bid for this crop yet')).toBeVisible();
  await button(page, 'My quotes, open and past').click();
  await expectAccessible(page);
  await rows(page, 'quote-row').filter({ hasText: 'Expired' }).click();
  await button(page, 'Renew this quote').click();
  await expect(button(page, 'Record the sale')).toBeVisible();

  await button(page, 'Quote actions').click();
  await button(page, 'Delete the quote').click();
  await button(page, 'Delete').click();
  await expect(shown(page, /^The prices that you note from phone calls/)).toBeVisible();
  await expect.poll(stored).toMatchObject([{ priceEurT: 210 }]);
});

test('offline, a quote is noted, kept across a reload and sold; both sync later', async ({
  server,
  open,
}) => {
  const { farmer, crop, bidder } = await newMarket(server);
  await bidder('Coop A', 205);
  const page = await open(server, farmer, onBids);
  await expectOrder(page, ['Coop A']);
  await waitUntilInstalled(page);
  await page.context().setOffline(true);

  await button(page, 'Add a negotiated quote').click();
  await field(page, 'Buyer').fill('Martin');
  await field(page, 'Price').fill('208,50');
  await field(page, 'Tonnes').fill('60');
  await button(page, 'Save').click();
  await expectOrder(page, ['Martin', 'Coop A']);
  await page.reload();
  await expect(row(page, 'Best bid')).toContainText(/Martin.*Not sent yet/);

  await row(page, 'Martin').click();
  await button(page, 'Record the sale').click();
  await expect(field(page, 'Tonnes sold')).toHaveValue('60');
  await field(page, 'Tonnes sold').fill('45');
  await expectAccessible(page);
  await button(page, 'Confirm the sale').dblclick();
  await expect(page.getByRole('tab', { name: 'Sales' })).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('tab', { name: 'Bids' }).click();
  await expectOrder(page, ['Coop A']);

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await farmer.get(`/sales?cropId=${crop.id}`)).items)
    .toMatchObject([{ buyerName: 'Martin', tonnes: 45, priceEurT: 208.5, channel: 'phone' }]);
  expect((await farmer.get(`/bids?cropId=${crop.id}`)).items).toHaveLength(1);
});

test('a quote that the server refuses stays with the reason, and can be put right', async ({
  server,
  open,
}) => {
  const { farmer, crop } = await newMarket(server);
  const page = await open(server, farmer, {
    path: `/crops/${crop.id}/quotes/new`,
    serviceWorkers: 'block',
  });
  // The form lets no faulty quote out, so one is spoilt on its way.
  await page.route('**/api/v1/sync', (route) =>
    route.continue({ postData: route.request().postData().replace('"tonnes":30', '"tonnes":-1') }),
  );
  await field(page, 'Buyer').fill('Martin');
  await field(page, 'Price').fill('208');
  await field(page, 'Tonnes').fill('30');
  await button(page, 'Save').click();
  await page.getByTestId('crop-card').click();
  await row(page, 'Refused').click();
  await expect(page.getByRole('alert').filter({ hasText: /100.?000/ })).toBeVisible();

  await button(page, 'Edit the quote').click();
  await field(page, 'Tonnes').fill('25');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await farmer.get(`/bids?cropId=${crop.id}`)).items)
    .toMatchObject([{ tonnes: 25 }]);
});

test('at twice the text size, nothing spills off a small screen', async ({ demo, open }) => {
  const options = { ...onBids, language: 'fr', viewport: { width: 360, height: 640 } };
  const page = await open(demo, await demoPerson(demo, 'farmer'), options);
  await expect(shown(page, 'Prix de démo')).toBeVisible();
  await doubleTextSize(page);
  const spilt = (testId: string) =>
    page
      .locator(`[data-testid=${testId}]:visible [dir=auto]`)
      .evaluateAll(
        (texts) => texts.filter((text) => text.getBoundingClientRect().right > 344).length,
      );

  expect(await spilt('bid-row')).toBe(0);
  await rows(page).filter({ hasNotText: 'Privé' }).first().click();
  await expect(button(page, 'Faire une offre')).toBeInViewport({ ratio: 1 });
  expect(await spilt('bid-price')).toBe(0);
  await button(page, 'Saisir mon coût de transport').click();
  await button(page, 'Enregistrer').scrollIntoViewIfNeeded();
  await expect(button(page, 'Enregistrer')).toBeInViewport();
});
