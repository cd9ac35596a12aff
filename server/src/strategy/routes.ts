import { idParams, pageOf } from '@cropprice/core/fields';
import { strategyInput, strategySchema } from '@cropprice/core/strategy/schemas';
import { eq } from 'drizzle-orm';
import { forFarmers as config } from '../access/guard';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { ownedCrops } from '../farm/crops';
import { crops } from '../farm/tables';
import type { Api } from '../http/api';
import { lockTranches } from './progress';
import { readStrategies } from './read';
import { saveStrategy } from './save';
import { strategies } from './tables';
import { tellStrategyChanged } from './triggers';

export function strategyRoutes(api: Api, context: Context): void {
  const { db } = context;
  const params = idParams;

  api.get(
    '/strategies',
    {
      config,
      schema: {
        summary: 'The strategy of each crop that has one, with its tranches',
        response: { 200: pageOf(strategySchema) },
      },
    },
    async ({ caller }) => ({
      items: await readStrategies(db, eq(crops.farmerId, caller.id)),
      nextCursor: null,
    }),
  );

  api.put(
    '/crops/:id/strategy',
    {
      config,
      schema: {
        summary: 'Create or replace a crop’s strategy, which generates its tranches',
        params,
        body: strategyInput,
        response: { 200: strategySchema },
      },
    },
    ({ caller, params, body }) =>
      db.transaction(async (tx) => {
        await saveStrategy(tx, context, await ownedCrops.lock(tx, params.id, caller.id), body);
        return onlyRow(await readStrategies(tx, eq(crops.id, params.id)));
      }),
  );

  api.delete(
    '/crops/:id/strategy',
    { config, schema: { summary: 'Delete a crop’s strategy', params } },
    async ({ caller, params }, reply) => {
      await db.transaction(async (tx) => {
        const crop = await ownedCrops.lock(tx, params.id, caller.id);
        await lockTranches(tx, caller.id);
        await tx.delete(strategies).where(eq(strategies.cropId, crop.id));
        await tellStrategyChanged(tx, context, [caller.id]);
      });
      return reply.status(204).send();
    },
  );
}
