// What the tests of alerts and strategies do to a test server.
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@cropprice/core/dates';

export const wheatCrop = { cropType: 'wheat', campaign: '2026/27', expectedTonnes: 100 };

/** The notifications of a person, oldest first. */
export const newsOf = async (person) => (await person.get('/notifications')).items.reverse();

export const publishBid = (buyer, priceEurT: number, fields = {}) =>
  buyer.post('/bids', {
    cropType: 'wheat',
    deliveryMonth: '2027-04',
    site: 'Voves',
    priceEurT,
    transportDeductionEurT: 0,
    expiresAt: '2027-04-01T00:00:00Z',
    ...fields,
  });

/** Each action comes a minute after the one before it. */
export function actionsOn(server) {
  function nextMinute() {
    server.advance(MINUTE_MS);
    return server.now().toISOString();
  }
  const post = (quote) =>
    server.operator.post('/quotes', {
      quotes: [{ currency: 'EUR', time: nextMinute(), ...quote }],
    });

  return {
    /** By default March 2027 wheat, the front month. */
    quote: (price: number, fields = {}) =>
      post({ market: 'futures', cropType: 'wheat', maturity: '2027-03', price, ...fields }),
    quoteBarley: (price: number, region: string) =>
      post({ market: 'physical', cropType: 'barley', region, price }),
    async sell(farmer, crop, tonnes: number, fields = {}) {
      const updatedAt = nextMinute();
      const sale = {
        id: randomUUID(),
        cropId: crop.id,
        buyerName: 'Moulin',
        date: '2027-01-06',
        priceEurT: 200,
        channel: 'phone',
        ...fields,
      };
      await farmer.post('/sync', { sales: [{ ...sale, tonnes, updatedAt }] });
      return sale;
    },
  };
}
