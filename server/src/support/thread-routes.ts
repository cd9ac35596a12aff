import { idParams, pageOf, pageQuery } from '@cropprice/core/fields';
import { messageInput, messageSchema, threadSchema } from '@cropprice/core/support/schemas';
import { forAgents } from '../access/guard';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { addMessage, listMessages, listThreads, requireThread } from './threads';

const forCustomers = { access: ['farmer', 'buyer'] } as const;
const reading = { querystring: pageQuery, response: { 200: pageOf(messageSchema) } };
const writing = { body: messageInput, response: { 201: messageSchema } };

export function threadRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/support/messages',
    { config: forCustomers, schema: { summary: 'The caller’s thread, newest first', ...reading } },
    ({ caller, query }) => listMessages(db, caller.id, query.cursor),
  );

  api.post(
    '/support/messages',
    { config: forCustomers, schema: { summary: 'Write to support', ...writing } },
    async ({ caller, body }, reply) => {
      const author = { userId: caller.id, fromRole: caller.buyerId ? 'buyer' : 'farmer' } as const;
      return reply
        .status(201)
        .send(await db.transaction((tx) => addMessage(tx, context, author, body)));
    },
  );

  api.get(
    '/support/threads',
    {
      config: forAgents,
      schema: {
        summary: 'Threads: unanswered first, the longest wait on top',
        querystring: pageQuery,
        response: { 200: pageOf(threadSchema) },
      },
    },
    ({ query }) => listThreads(db, query.cursor),
  );

  api.get(
    '/support/threads/:id',
    {
      config: forAgents,
      schema: {
        summary: 'The thread of the user with this id',
        params: idParams,
        response: { 200: threadSchema },
      },
    },
    ({ params }) => requireThread(db, params.id),
  );

  api.get(
    '/support/threads/:id/messages',
    {
      config: forAgents,
      schema: { summary: 'Its messages, newest first', params: idParams, ...reading },
    },
    ({ params, query }) => listMessages(db, params.id, query.cursor),
  );

  api.post(
    '/support/threads/:id/messages',
    {
      config: forAgents,
      schema: { summary: 'Reply, and notify the user', params: idParams, ...writing },
    },
    async ({ params, body }, reply) => {
      const { userId } = await requireThread(db, params.id);
      const author = { userId, fromRole: 'agent' } as const;
      return reply
        .status(201)
        .send(await db.transaction((tx) => addMessage(tx, context, author, body)));
    },
  );
}
