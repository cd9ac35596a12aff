import { type Cents, toCents } from '@cropprice/core/amounts';
import { parisDay } from '@cropprice/core/dates';
import type { StrategyInput } from '@cropprice/core/strategy/schemas';
import { toShare, triggerPrice } from '@cropprice/core/strategy/tranches';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { type Db, onlyRow } from '../db/database';
import { type CropRow, crops } from '../farm/tables';
import { lockTranches, recountTranches, tranchesOf } from './progress';
import { strategies, type TrancheRow, tranches } from './tables';
import { reviewStrategies, tellStrategyChanged } from './triggers';

const untriggered = { triggeredAt: null, triggeredBy: null, announced: false };

/** A sold tranche stays as it is. Another stays triggered if the new plan would have triggered it. */
function keepsItsTrigger(row: TrancheRow, trigger: Cents, plan: StrategyInput): boolean {
  if (!row.triggeredAt || !row.triggeredBy) return false;
  const day = parisDay(row.triggeredAt);
  const inWindow = day >= plan.windowStart && day <= plan.windowEnd;
  return row.status === 'done' || (inWindow && toCents(row.triggeredBy.priceEurT) >= trigger);
}

/** Creates or replaces the strategy of a crop that the caller has locked. */
export async function saveStrategy(tx: Db, context: Context, crop: CropRow, plan: StrategyInput) {
  const { targetPriceEurT, sharesPct, windowStart, windowEnd } = plan;
  const fields = { targetCents: toCents(targetPriceEurT), windowStart, windowEnd };
  await lockTranches(tx, crop.farmerId);
  const before = await tranchesOf(tx, crop.id);
  const { id: strategyId } = onlyRow(
    await tx
      .insert(strategies)
      .values({ cropId: crop.id, ...fields })
      .onConflictDoUpdate({ target: strategies.cropId, set: fields })
      .returning(),
  );

  const count = sharesPct.length;
  await tx
    .delete(tranches)
    .where(and(eq(tranches.strategyId, strategyId), gt(tranches.order, count)));
  for (const [index, percent] of sharesPct.entries()) {
    const order = index + 1;
    const triggerCents = triggerPrice(fields.targetCents, order, count);
    const planned = { share: toShare(percent), triggerCents };
    const row = before[index];
    if (row) {
      const reset = keepsItsTrigger(row, triggerCents, plan) ? {} : untriggered;
      await tx
        .update(tranches)
        .set({ ...planned, ...reset })
        .where(eq(tranches.id, row.id));
    } else {
      await tx.insert(tranches).values({ ...planned, strategyId, order });
    }
  }

  await recountTranches(tx, crop);
  await reviewStrategies(tx, context, eq(crops.id, crop.id));
  await tellStrategyChanged(tx, context, [crop.farmerId]);
}
