import { expect, shown, test } from './fixtures';

const wheat = { cropType: 'wheat', campaign: '2030/31', expectedTonnes: 100 };

test('a start reads once, and again only if something changed before the stream opened', async ({
  server,
  open,
}) => {
  const farmer = await server.farmer();
  const crop = await farmer.post('/crops', wheat);
  const page = await open(server, farmer);
  await expect(shown(page, '100 t').first()).toBeVisible();

  let openStream;
  await page.routeWebSocket('**/live', async (socket) => {
    const token = new Promise((resolve) => socket.onMessage(resolve));
    await new Promise((resolve) => (openStream = resolve));
    socket.connectToServer().send(await token);
  });
  let reads = 0;
  page.on('response', (response) => (reads += Number(response.url().endsWith('/api/v1/crops'))));
  async function startWithoutStream() {
    [reads, openStream] = [0, undefined];
    await page.reload();
    await expect.poll(() => reads === 1 && openStream !== undefined).toBe(true);
  }

  await startWithoutStream();
  const profileRead = page.waitForResponse('**/profile');
  openStream();
  await profileRead;
  await farmer.put('/farm', { name: 'Les Ormes' });
  await expect(shown(page, 'Les Ormes')).toBeVisible();
  expect(reads).toBe(1);

  await startWithoutStream();
  await farmer.patch(`/crops/${crop.id}`, { expectedTonnes: 120 });
  openStream();
  await expect(shown(page, '120 t').first()).toBeVisible();
});
