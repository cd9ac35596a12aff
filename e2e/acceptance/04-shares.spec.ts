import { button, expect, expectAccessible, field, shown, test } from '../fixtures';
import { crop } from '../steps/strategy';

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
