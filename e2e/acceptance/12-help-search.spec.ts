import { button, expect, expectAccessible, shown, test } from '../fixtures';

test('acceptance check 12: searching Help for "alert" lists matching articles', async ({
  server,
  open,
}) => {
  const page = await open(server, await server.farmer());
  await button(page, 'Profile and settings').click();
  await button(page, 'Help & Support').click();
  await expect(button(page, 'Working without a signal')).toBeVisible();
  await page.getByLabel('Search help').fill('alert');
  await expect(button(page, 'Working without a signal')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Setting up alerts').click();
  await expect(shown(page, /at most once in 6 hours/)).toBeVisible();
});
