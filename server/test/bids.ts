import { randomUUID } from 'node:crypto';
import { toBidValues } from '@cropprice/core/bids/input';
import { campaignOfHarvest } from '@cropprice/core/campaign';
import { writeBids } from '../src/bids/write';

const harvestsUsed = new WeakMap();

function nextHarvest(server) {
  harvestsUsed.set(server, (harvestsUsed.get(server) ?? 0) + 1);
  return 2029 + harvestsUsed.get(server);
}

export const closeBids = ({ context }, buyer, close) =>
  context.db.transaction((tx) => writeBids(tx, context, buyer.buyerId, { close }));

/** Every farmer sees every buyer's bids, so each test trades a harvest of its own. */
export function newHarvest(server, { cropType = 'wheat', year = nextHarvest(server) } = {}) {
  const campaign = campaignOfHarvest(year);
  const month = (number: number) => `${year}-${String(number).padStart(2, '0')}`;
  const usual = {
    cropType,
    deliveryMonth: month(12),
    site: 'Voves',
    priceEurT: 200,
    expiresAt: '2027-02-01',
  };

  return {
    campaign,
    month,
    /** Creates these bids, or replaces those given with an id, and gives their ids. */
    async publish(buyer, ...bids) {
      const { context } = server;
      const save = bids.map(({ id = randomUUID(), ...fields }) => ({
        id,
        ...toBidValues({ ...usual, ...fields }),
      }));
      await context.db.transaction((tx) => writeBids(tx, context, buyer.buyerId, { save }));
      return save.map(({ id }) => id);
    },
    /** A farmer with 100 t of this harvest. */
    async grower(profile = {}, cropFields = {}) {
      const farmer = await server.farmer(profile);
      const input = { cropType, campaign, expectedTonnes: 100, ...cropFields };
      const crop = await farmer.post('/crops', input);
      const path = (route, query) =>
        `${route}?${new URLSearchParams({ cropId: crop.id, ...query })}`;
      const page = (query = {}) => farmer.get(path('/bids', query));
      return {
        ...farmer,
        crop,
        page,
        async list(query = {}) {
          const bids = [];
          for (let cursor = ''; cursor !== null;) {
            const { items, nextCursor } = await page({ ...query, cursor });
            bids.push(...items);
            cursor = nextCursor;
          }
          return bids;
        },
        summary: (query = {}) => farmer.get(path('/bids/summary', query)),
        best: async () =>
          (await farmer.get('/bids/best')).items.find(({ cropId }) => cropId === crop.id).best,
        quote: (fields = {}) =>
          farmer.post('/negotiated-quotes', {
            cropId: crop.id,
            buyerName: 'Martin',
            priceEurT: 208.5,
            date: '2027-01-06',
            tonnes: 30,
            ...fields,
          }),
        setCost: (buyer, site, costEurT) =>
          farmer.put('/transport-costs', { buyerId: buyer.buyerId, site, costEurT }),
      };
    },
  };
}
