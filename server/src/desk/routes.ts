import { bidInput } from '@cropprice/core/bids/input';
import { bidSchema } from '@cropprice/core/bids/schemas';
import {
  bidEdit,
  closedCountSchema,
  deskPageSchema,
  deskQuery,
  exportQuery,
} from '@cropprice/core/desk/schemas';
import { idParams as params } from '@cropprice/core/fields';
import { buyerIdOf, forBuyers as config } from '../access/guard';
import { ownedBids, toBid } from '../bids/bids';
import { writeBids } from '../bids/write';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { bidsAsSheet } from './export';
import { allOpenBids, deskPage } from './list';
import { editBid, publishBid } from './publish';

const response = { '2xx': bidSchema };

export function bidRoutes(api: Api, context: Context): void {
  const { db, clock } = context;

  api.post(
    '/bids',
    { config, schema: { summary: 'Publish a bid', body: bidInput, response } },
    async ({ caller, body }, reply) => {
      const row = await db.transaction((tx) => publishBid(tx, context, buyerIdOf(caller), body));
      return reply.status(201).send(toBid(row, clock()));
    },
  );

  api.patch(
    '/bids/:id',
    { config, schema: { summary: 'Edit, close or reopen a bid', params, body: bidEdit, response } },
    ({ caller, params, body }) =>
      db.transaction(async (tx) =>
        toBid(await editBid(tx, context, buyerIdOf(caller), params.id, body), clock()),
      ),
  );
}

export function deskRoutes(api: Api, context: Context): void {
  const { db, clock } = context;

  api.get(
    '/desk/bids',
    {
      config,
      schema: {
        summary: 'The buyer’s own bids',
        querystring: deskQuery,
        response: { 200: deskPageSchema },
      },
    },
    ({ caller, query }) => deskPage(db, buyerIdOf(caller), query, clock()),
  );

  api.get(
    '/desk/bids/:id',
    { config, schema: { summary: 'One of the buyer’s own bids', params, response } },
    async ({ caller, params }) =>
      toBid(await ownedBids.require(db, params.id, buyerIdOf(caller)), clock()),
  );

  api.post(
    '/desk/close-all',
    { config, schema: { summary: 'Close every open bid', response: { 200: closedCountSchema } } },
    ({ caller }) =>
      db.transaction(async (tx) => {
        const { closed } = await writeBids(tx, context, buyerIdOf(caller), { close: 'all' });
        return { closed: closed.length };
      }),
  );

  api.get(
    '/desk/export',
    {
      config,
      schema: {
        summary: 'The open bids, as a CSV sheet that reads back',
        querystring: exportQuery,
      },
    },
    async ({ caller, query }, reply) => {
      const open = await allOpenBids(db, buyerIdOf(caller), clock());
      return reply.type('text/csv; charset=utf-8').send(bidsAsSheet(open, query.language));
    },
  );
}
