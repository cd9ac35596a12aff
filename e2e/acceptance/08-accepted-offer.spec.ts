import { button, expect, expectAccessible, field, shown, test } from '../fixtures';
import { newDeal, heading } from '../steps/offers';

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

  await expect(desk.getByRole('tab', { name: /^Offers.*1/ })).toBeVisible();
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
