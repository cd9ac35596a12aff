import { monthSummaries } from '@cropprice/core/bids/filters';
import { arrangeBids, openQuotes } from '@cropprice/core/bids/list';
import { bestBid } from '@cropprice/core/bids/order';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { closeBids, newHarvest } from '../../test/bids';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

// Few values each, so that most bids tie with another.
const buyerIndex = fc.nat(2);
const site = fc.constantFrom('Voves', 'VOVES', 'Châteaudun', 'Rouen');
const priced = {
  priceEurT: fc.constantFrom(200, 200.1, 200.3, 203, 208.1),
  transportDeductionEurT: fc.constantFrom(null, 0, 0.1, 0.2, 3, 8.1),
  month: fc.integer({ min: 10, max: 12 }),
};
const world = fc.record({
  // Enough for the server's own pages of 50 to be cut among ties.
  sheets: fc.array(
    fc.record({
      buyerIndex,
      bids: fc.array(fc.record({ ...priced, site }), { minLength: 15, maxLength: 60 }),
    }),
    { minLength: 4, maxLength: 6 },
  ),
  quotes: fc.array(fc.record(priced), { maxLength: 4 }),
  costs: fc.array(fc.record({ buyerIndex, site, cost: fc.constantFrom(0, 0.3, 3, 5.1, 250) }), {
    maxLength: 6,
  }),
  hidden: fc.option(buyerIndex, { freq: 2 }),
  filterMonth: fc.option(priced.month, { freq: 2 }),
  limit: fc.constantFrom(17, 50),
});

test('the phone, from pages cached before the farmer’s changes, ranks as the server does', async () => {
  const buyers = [await server.buyer(), await server.buyer(), await server.buyer()];

  const property = fc.asyncProperty(world, async ({ sheets, quotes, costs, hidden, ...view }) => {
    const harvest = newHarvest(server, { year: 2030 });
    const dated = ({ month, ...fields }) => ({ ...fields, deliveryMonth: harvest.month(month) });
    const farmer = await harvest.grower();
    for (const buyer of buyers) await closeBids(server, buyer, 'all');
    for (const sheet of sheets) {
      server.advance(sheet.buyerIndex);
      await harvest.publish(buyers[sheet.buyerIndex], ...sheet.bids.map(dated));
    }
    const loaded = await farmer.list({ limit: 200 });
    expect(loaded).toHaveLength(sheets.flatMap(({ bids }) => bids).length);

    for (const quote of quotes) await farmer.quote(dated(quote));
    for (const cost of costs) await farmer.setCost(buyers[cost.buyerIndex], cost.site, cost.cost);
    const hiddenBuyerIds = hidden === null ? [] : [buyers[hidden].buyerId];
    for (const id of hiddenBuyerIds) await farmer.put(`/hidden-buyers/${id}`);

    const now = server.now();
    const { negotiatedQuotes } = await farmer.post('/sync', {});
    const records = negotiatedQuotes.map(({ revision, ...quote }) => quote);
    const sources = {
      loaded,
      moreToLoad: false,
      quotes: openQuotes(records, farmer.crop, farmer.id, now),
      transportCosts: (await farmer.get('/transport-costs')).items,
      hiddenBuyerIds,
      department: '28',
      now,
    };
    const filters = view.filterMonth ? { deliveryMonth: harvest.month(view.filterMonth) } : {};
    expect(await farmer.list({ ...filters, limit: view.limit })).toEqual(
      arrangeBids({ ...sources, filters }),
    );
    expect(await farmer.best()).toEqual(bestBid(arrangeBids(sources)));
    const groups = arrangeBids(sources).map((bid) => ({
      ...bid,
      count: 1,
      bestNetPriceEurT: bid.netPriceEurT,
    }));
    expect((await farmer.summary()).months).toEqual(monthSummaries(groups));
  });
  await fc.assert(property, { seed: 2027, numRuns: 12, endOnFailure: true });
});
