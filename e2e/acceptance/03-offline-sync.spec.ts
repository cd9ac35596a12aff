import { button, expect, field, shown, test, waitUntilInstalled } from '../fixtures';
import { openTab, grower, addSale } from '../steps/sales';

test('acceptance check 3: a sale and a note written offline reach a second device', async ({
  server,
  open,
}) => {
  const { farmer, path } = await grower(server);
  const [phone, tablet] = [
    await open(server, farmer, { path }),
    await open(server, await server.signIn(farmer.email), { path }),
  ];
  await expect(shown(phone, /^No sale yet/)).toBeVisible();
  await waitUntilInstalled(phone);

  await phone.context().setOffline(true);
  await addSale(phone, 'Martin', '30', '200');
  await expect(shown(phone, 'Not sent yet')).toBeVisible();
  await openTab(phone, 'Notes');
  await button(phone, 'Add a note').click();
  await field(phone, 'Note').fill('Pays on Friday');
  await button(phone, /^Linked sale/).click();
  await phone.getByRole('radio', { name: /Martin/ }).click();
  await button(phone, 'Save').click();
  await expect(button(phone, /Pays on Friday/)).toBeVisible();
  await phone.reload();
  await expect(button(phone, /Pays on Friday/)).toContainText('Not sent yet');

  await phone.context().setOffline(false);
  await expect(shown(tablet, 'Martin')).toBeVisible({ timeout: 30_000 });
  await openTab(tablet, 'Notes');
  await expect(button(tablet, /Pays on Friday/)).toContainText('Martin');
  await expect(shown(phone, 'Not sent yet')).toHaveCount(0);
});
