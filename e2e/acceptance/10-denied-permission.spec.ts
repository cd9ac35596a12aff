import { button, expect, expectAccessible, shown, test } from '../fixtures';
import { answerPermission, pushedTitles, received, createPriceAlert } from '../steps/alerts';

test('acceptance check 10: a denied permission is explained, with a way to the settings', async ({
  server,
  open,
}) => {
  const page = await open(server, await server.farmer(), { path: '/alerts' });
  await answerPermission(page, 'denied');
  await createPriceAlert(page, '1999');
  await expect(shown(page, /^Notifications are denied/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open settings').click();
  await expect(shown(page, /set Notifications to Allow/)).toBeVisible();
  await button(page, 'Done').click();

  await received(page).click();
  await button(page, 'Send a test').click();
  await expect(page.getByTestId('notification')).toContainText('Test notification');
  expect(await pushedTitles(page)).toEqual([]);
});
