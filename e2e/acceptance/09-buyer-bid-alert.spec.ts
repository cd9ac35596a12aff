import { currentCampaign } from '@cropprice/core/campaign';
import { addMonths, parisMonth } from '@cropprice/core/dates';
import { publishBid } from '../../server/test/advice';
import { button, expect, test } from '../fixtures';
import { answerPermission, pushedTitles, received } from '../steps/alerts';

test('acceptance check 9: a followed buyer’s bid sends an alert', async ({ server, open }) => {
  const [farmer, buyer] = [await server.farmer(), await server.buyer({ name: '<b>Épi</b>' })];
  const kind = { cropType: 'sorghum', campaign: currentCampaign(new Date()), grade: 'organic' };
  const crop = await farmer.post('/crops', { ...kind, expectedTonnes: 100 });
  await farmer.put(`/follows/${buyer.buyerId}`);
  const page = await open(server, farmer, { path: '/alerts' });
  await answerPermission(page, 'granted');
  await expect(page.getByTestId('alert')).toContainText('Bids from <b>Épi</b>');
  await button(page, 'Allow notifications').click();

  const deliveryMonth = addMonths(parisMonth(new Date()), 1);
  const terms = { deliveryMonth, expiresAt: `${deliveryMonth}-28`, transportDeductionEurT: 8 };
  const bid = await publishBid(buyer, 215, { ...kind, ...terms });
  await expect.poll(() => pushedTitles(page)).toEqual(['<b>Épi</b> bids 207.00 €/t net']);
  await received(page).click();
  await page.getByTestId('notification').click();
  await expect(page).toHaveURL(new RegExp(`/crops/${crop.id}/bids/${bid.id}`));
  await expect.poll(async () => (await farmer.get('/notifications')).unreadCount).toBe(0);
});
