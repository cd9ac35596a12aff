// What a farmer sets about buyers.
import {
  buyerParams,
  directoryBuyerSchema,
  directoryQuery,
  transportCostInput,
  transportCostSchema,
} from '@cropprice/core/bids/schemas';
import { pageOf } from '@cropprice/core/fields';
import { forFarmers as config } from '../access/guard';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { listBuyers } from './directory';
import { setFollowed, setHidden } from './marks';
import { listTransportCosts, setTransportCost } from './transport-costs';

const markRoutes = [
  ['PUT', '/follows/:buyerId', setFollowed, 'Follow a buyer, which adds a buyer-bid alert'],
  ['DELETE', '/follows/:buyerId', setFollowed, 'Unfollow a buyer, which removes that alert'],
  ['PUT', '/hidden-buyers/:buyerId', setHidden, 'Hide a buyer, whose bids then count nowhere'],
  ['DELETE', '/hidden-buyers/:buyerId', setHidden, 'Show a hidden buyer again'],
] as const;

export function buyerRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/buyers',
    {
      config,
      schema: {
        summary: 'The directory of buyers, those of the farmer’s region first',
        querystring: directoryQuery,
        response: { 200: pageOf(directoryBuyerSchema) },
      },
    },
    ({ caller, query }) => listBuyers(context, caller, query),
  );

  for (const [method, url, setMark, summary] of markRoutes) {
    api.route({
      method,
      url,
      config,
      schema: { summary, params: buyerParams },
      async handler({ caller, params: { buyerId } }, reply) {
        const mark = { farmerId: caller.id, buyerId };
        await db.transaction((tx) => setMark(tx, context, mark, method === 'PUT'));
        return reply.status(204).send();
      },
    });
  }

  api.get(
    '/transport-costs',
    {
      config,
      schema: {
        summary: 'The farmer’s private transport costs',
        response: { 200: pageOf(transportCostSchema) },
      },
    },
    async ({ caller }) => ({ items: await listTransportCosts(db, caller.id), nextCursor: null }),
  );

  api.put(
    '/transport-costs',
    {
      config,
      schema: {
        summary: 'Set the farmer’s private transport cost to a buyer’s site, or clear it with null',
        body: transportCostInput,
      },
    },
    async ({ caller, body }, reply) => {
      await db.transaction((tx) => setTransportCost(tx, context, caller.id, body));
      return reply.status(204).send();
    },
  );
}
