import { addDays, addMonths, parisDay, parisMonth } from '@cropprice/core/dates';
import { button } from '../fixtures';

/** A bid of 215 − 8 for next month, and a farmer with 100 t of that crop. */
export async function newDeal(server) {
  const now = new Date();
  const [buyer, farmer] = [await server.buyer({ name: 'Coop du Perche' }), await server.farmer()];
  const grain = { cropType: 'sorghum', grade: 'organic' };
  const bid = await buyer.post('/bids', {
    ...grain,
    deliveryMonth: addMonths(parisMonth(now), 1),
    site: 'Voves',
    priceEurT: 215,
    transportDeductionEurT: 8,
    expiresAt: addDays(parisDay(now), 5),
  });
  const crop = await farmer.post('/crops', {
    ...grain,
    campaign: bid.campaign,
    expectedTonnes: 100,
  });
  const input = { bidId: bid.id, cropId: crop.id, tonnes: 20, priceEurT: 215 };
  return {
    buyer,
    farmer,
    bid,
    crop,
    form: { path: `/crops/${crop.id}/bids/${bid.id}/offer` },
    offer: (changes = {}) => farmer.post('/offers', { ...input, ...changes }),
  };
}

export async function send(page) {
  await button(page, 'Send offer').click();
  await button(page, 'Send').click();
}

export const heading = (page, name: string) => page.getByRole('heading', { name, exact: true });
