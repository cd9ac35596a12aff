import { quoteAsBid, quoteInput } from '@cropprice/core/bids/quotes';
import {
  bidDetailSchema,
  bidListQuery,
  bidSummaryQuery,
  bidSummarySchema,
  cropBestBidSchema,
  listedBidSchema,
} from '@cropprice/core/bids/schemas';
import { idParams, pageOf } from '@cropprice/core/fields';
import { forFarmers as config } from '../access/guard';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { bestBidOfEachCrop } from './best';
import { readBid } from './detail';
import { createBidList, pageAsJson } from './list';
import { addQuote } from './quotes';
import { readScope } from './scope';
import { summarize } from './summary';

export function bidRoutes(api: Api, context: Context): void {
  const listBids = createBidList(context);

  api.get(
    '/bids',
    {
      config,
      schema: {
        summary: 'A crop’s open bids and the farmer’s own quotes, highest net price first',
        querystring: bidListQuery,
        response: { 200: pageOf(listedBidSchema) },
      },
      // The types hold the reply to its schema, and a test does. Checking 50 rows again is slow.
      serializerCompiler: () => pageAsJson,
    },
    ({ caller, query }) => listBids(caller, query),
  );

  api.get(
    '/bids/summary',
    {
      config,
      schema: {
        summary: 'A crop’s best bid, best net per month, buyers, and count of other bids',
        querystring: bidSummaryQuery,
        response: { 200: bidSummarySchema },
      },
    },
    async ({ caller, query }) => summarize(context, await readScope(context, caller, query)),
  );

  api.get(
    '/bids/best',
    {
      config,
      schema: {
        summary: 'The best bid of each of the farm’s crops',
        response: { 200: pageOf(cropBestBidSchema) },
      },
    },
    async ({ caller }) => ({
      items: await bestBidOfEachCrop(context, caller.id),
      nextCursor: null,
    }),
  );

  api.get(
    '/bids/:id',
    {
      config,
      schema: {
        summary: 'One bid or own quote, with its price history',
        params: idParams,
        response: { 200: bidDetailSchema },
      },
    },
    ({ caller, params }) => readBid(context, caller, params.id),
  );

  api.post(
    '/negotiated-quotes',
    {
      config,
      schema: {
        summary:
          'Keep a negotiated quote as a private bid. Edit, renew and delete it through /sync',
        body: quoteInput,
        response: { 201: listedBidSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const quote = await context.db.transaction((tx) => addQuote(tx, context, caller.id, body));
      return reply.status(201).send(quoteAsBid(quote, caller.id, context.clock()));
    },
  );
}
