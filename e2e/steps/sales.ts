import { button, expect, field, shown } from '../fixtures';

export const wheat = { cropType: 'wheat', campaign: '2030/31', expectedTonnes: 100 };
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export async function grower(server) {
  const farmer = await server.farmer();
  const crop = await farmer.post('/crops', wheat);
  return { farmer, crop, path: `/crops/${crop.id}?tab=sales` };
}

export async function addSale(page, buyerName, tonnes, price) {
  await button(page, 'Add a sale').click();
  await field(page, 'Buyer').fill(buyerName);
  await field(page, 'Tonnes').fill(tonnes);
  await field(page, 'Price').fill(price);
  await button(page, 'Save').click();
  await expect(shown(page, buyerName)).toBeVisible();
}
