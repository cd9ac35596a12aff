import { parisDay } from '@cropprice/core/dates';
import { button, expect, expectAccessible, test } from './fixtures';
import { crop } from './steps/strategy';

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
