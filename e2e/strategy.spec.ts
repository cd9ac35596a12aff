import { addCampaigns, currentCampaign } from '@cropprice/core/campaign';
import { parisDay } from '@cropprice/core/dates';
import { button, expect, expectAccessible, field, shown, test } from './fixtures';

// Nobody else on the shared server bids for this.
const crop = {
  cropType: 'durum',
  campaign: addCampaigns(currentCampaign(new Date()), 9),
  expectedTonnes: 100,
};

test('acceptance check 4: shares that do not total 100 block saving', async ({ server, open }) => {
  const farmer = await server.farmer();
  const { id } = await farmer.post('/crops', crop);
  const page = await open(server, farmer, { path: `/crops/${id}?tab=strategy` });
  await button(page, 'Create a strategy').click();
  await field(page, 'Target price').fill('210');
  for (const [index, share] of ['40', '40', '30'].entries()) {
    await field(page, `Tranche ${index + 1}`).fill(share);
  }
  await button(page, 'Save').click();
  await expect(shown(page, 'Shares must total 100')).toBeVisible();
  expect((await farmer.get('/strategies')).items).toEqual([]);
  await expectAccessible(page);

  await field(page, 'Tranche 3').fill('0');
  await button(page, 'Save').click();
  await expect(shown(page, 'A share must be above 0 and at most 100')).toBeVisible();
  await field(page, 'Tranche 3').fill('20');
  await expect(shown(page, 'Shares must total 100')).toBeHidden();
  await button(page, 'Save').click();
  await expect(page.getByTestId('tranche')).toContainText([
    /Open.*40\st.*201\.60/,
    /Open.*40\st.*205\.80/,
    /Open.*20\st.*210\.00/,
  ]);
  await button(page, 'Open the Simulator').click();
  await expect(page).toHaveURL(/simulator\?cropType=durum&target=210/);
});

test('a price moves the next step on the Dashboard, and the tranche says which', async ({
  server,
  open,
}) => {
  const farmer = await server.farmer();
  const { id: cropId } = await farmer.post('/crops', crop);
  const today = parisDay(new Date());
  const plan = { targetPriceEurT: 300, windowStart: today, windowEnd: '2099-01-01' };
  await farmer.put(`/crops/${cropId}/strategy`, { ...plan, sharesPct: [30, 70] });
  const page = await open(server, farmer);
  const card = page.getByTestId('crop-card');
  await expect(card).toContainText('Next: sell 30 t at 294.00 €/t');

  const quote = { cropId, buyerName: 'Moulin', priceEurT: 295, date: today, tonnes: 30 };
  await farmer.post('/negotiated-quotes', quote);
  await expect(card).toContainText('Time to sell 30 t');
  await card.click();
  await page.getByRole('tab', { name: 'Strategy' }).click();
  await expect(page.getByTestId('tranche')).toContainText([/Triggered.*Moulin at 295/, /Open/]);
  await expectAccessible(page);

  await button(page, 'Alert me when to sell').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Open the Simulator')).toBeVisible();
  await expect(button(page, 'Alert me when to sell')).toBeHidden();
  expect((await farmer.get('/alerts')).items).toMatchObject([{ type: 'trancheTriggered' }]);
});
