import { button, expect, shown, test, waitUntilInstalled } from '../fixtures';
import { openDuringSession } from '../steps/market-feed';

test('acceptance check 11: with the feed blocked, cached prices show with their last update time', async ({
  ownServer,
  open,
}) => {
  const { page, quote } = await openDuringSession(ownServer, open);
  await waitUntilInstalled(page);
  const expectCachedPrices = async () => {
    await expect(quote).toContainText('212.50');
    await expect(shown(page, 'Updated 11:00')).toBeVisible();
    await expect(page.getByTestId('chart-line').last()).toBeVisible();
  };

  const marketRoutes = /\/api\/v1\/market\//;
  await page.context().route(marketRoutes, (route) => route.abort());
  await page.reload();
  const stuck = shown(page, /^Prices cannot be updated — showing those from .*\d\d:\d\d$/);
  await expect(stuck).toBeVisible();
  await expectCachedPrices();
  await page.context().unroute(marketRoutes);
  await button(page, 'Refresh').click();
  await expect(stuck).toBeHidden();

  await page.context().setOffline(true);
  await page.reload();
  await expect(shown(page, /^Offline — showing prices from 11:0\d$/)).toBeVisible();
  await expectCachedPrices();
});
