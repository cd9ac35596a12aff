import { randomUUID } from 'node:crypto';
import { parisDay } from '@cropprice/core/dates';
import { expect, expectAccessible, field, shown, test } from '../fixtures';
import { newDeal, send, heading } from '../steps/offers';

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
