import { button, expect, expectAccessible, test } from '../fixtures';
import { grower, addSale } from '../steps/sales';

test('acceptance check 2: 30 t at 200 and 20 t at 230 show 212 €/t and 50%', async ({
  server,
  open,
}) => {
  const { farmer, path } = await grower(server);
  const page = await open(server, farmer, { path });
  await addSale(page, 'Martin', '30', '200');
  await addSale(page, 'Dupuis', '20', '230');
  await expectAccessible(page);
  await button(page, 'Back').click();

  await expect(page.getByTestId('crop-card')).toContainText('212 €/t');
  await expect(page.getByTestId('crop-card')).toContainText('50%');
});
