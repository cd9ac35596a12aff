import { randomUUID } from 'node:crypto';
import {
  button,
  expect,
  expectAccessible,
  field,
  shown,
  test,
  waitUntilInstalled,
} from './fixtures';

const wheat = { cropType: 'wheat', campaign: '2030/31', expectedTonnes: 100 };
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

async function grower(server) {
  const farmer = await server.farmer();
  const crop = await farmer.post('/crops', wheat);
  return { farmer, crop, path: `/crops/${crop.id}?tab=sales` };
}

async function addSale(page, buyerName, tonnes, price) {
  await button(page, 'Add a sale').click();
  await field(page, 'Buyer').fill(buyerName);
  await field(page, 'Tonnes').fill(tonnes);
  await field(page, 'Price').fill(price);
  await button(page, 'Save').click();
  await expect(shown(page, buyerName)).toBeVisible();
}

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

test('a sale outlives its crop, and can be moved, edited and deleted', async ({ server, open }) => {
  const { farmer, crop } = await grower(server);
  const sale = {
    id: randomUUID(),
    cropId: crop.id,
    buyerName: 'Martin',
    date: '2026-07-01',
    tonnes: 30,
    priceEurT: 200,
    channel: 'phone',
  };
  await farmer.post('/sync', { sales: [{ ...sale, updatedAt: new Date().toISOString() }] });
  await farmer.post('/crops', { ...wheat, cropType: 'barley' });
  await farmer.delete(`/crops/${crop.id}`);

  const page = await open(server, farmer);
  await button(page, 'Move or delete').click();
  await button(page, /Martin/).click();
  await button(page, /^Crop,/).click();
  await page.getByRole('radio', { name: /Barley/ }).click();
  await field(page, 'Tonnes').fill('120');
  await button(page, 'Save').click();
  await expect(shown(page, 'Every sale and note has its crop.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('crop-card')).toContainText('120%');
  await expect
    .poll(async () => (await farmer.get('/sales')).items)
    .toMatchObject([{ date: '2026-07-01', tonnes: 120 }]);

  await page.goto(`${server.url}/sales/${sale.id}`);
  await button(page, 'Delete this sale').click();
  await button(page, 'Delete').click();
  await expect.poll(async () => (await farmer.get('/sales')).items).toEqual([]);
});

test('a queued sale waits out a refused token and another account, then syncs once', async ({
  server,
  open,
}) => {
  const [{ farmer, path }, other] = [await grower(server), await grower(server)];
  const page = await open(server, farmer, { path });
  async function signIn({ email }) {
    await field(page, 'E-mail address').fill(email);
    await button(page, 'Send me a code').click();
    await field(page, 'Sign-in code').fill(await server.codeFor(email));
  }
  await expect(shown(page, /^No sale yet/)).toBeVisible();
  await page.context().setOffline(true);
  await addSale(page, 'Martin', '30', '200');
  await button(page, 'Back').click();
  await button(page, 'Profile and settings').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, /^1 entry has not been sent yet/)).toBeVisible();
  await button(page, 'Cancel').click();

  await farmer.delete('/auth/session');
  await page.context().setOffline(false);
  await signIn(other.farmer);
  await expect(page.getByTestId('crop-card')).toContainText('0 t of 100 t');
  await button(page, 'Profile and settings').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  expect((await other.farmer.get('/sales')).items).toEqual([]);

  await signIn(farmer);
  await expect(page.getByTestId('crop-card')).toContainText('30 t of 100 t');
  const returned = await server.signIn(farmer.email);
  await expect
    .poll(async () => (await returned.get('/sales')).items)
    .toMatchObject([{ tonnes: 30 }]);
});
