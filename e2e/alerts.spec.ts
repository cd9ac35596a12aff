import { button, expect, expectAccessible, shown, test } from './fixtures';

test('an alert is switched off, changed to another type and deleted', async ({ server, open }) => {
  const farmer = await server.farmer();
  await farmer.post('/alerts', { type: 'priceBelow', cropType: 'corn', threshold: 1.5 });
  const stored = async () => (await farmer.get('/alerts')).items;
  const page = await open(server, farmer, { path: '/alerts', language: 'fr' });
  await page.getByRole('switch').click();
  await expect.poll(stored).toMatchObject([{ enabled: false }]);

  await button(page, /^En dessous de 1,50/).click();
  await expectAccessible(page);
  await button(page, /^Type/).click();
  await shown(page, 'Signal d’attente').click();
  await button(page, 'Enregistrer').click();
  await button(page, /^Signal d’attente/).click();
  expect(await stored()).toMatchObject([{ type: 'wait', threshold: null, enabled: false }]);
  await button(page, 'Supprimer l’alerte').click();
  await button(page, 'Supprimer').click();
  await expect(shown(page, 'Pas encore d’alerte')).toBeVisible();
});
