import { toEuros, toTonnes } from '@cropprice/core/amounts';
import type { Strategy, Tranche } from '@cropprice/core/strategy/schemas';
import { toPercent } from '@cropprice/core/strategy/tranches';
import { eq, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { crops } from '../farm/tables';
import { strategies, type TrancheRow, tranches } from './tables';

const toTranche = (row: TrancheRow): Tranche => ({
  id: row.id,
  strategyId: row.strategyId,
  order: row.order,
  sharePct: toPercent(row.share),
  tonnes: toTonnes(row.volumeKg),
  triggerPriceEurT: toEuros(row.triggerCents),
  status: row.status,
  soldTonnes: toTonnes(row.coveredKg),
  triggeredAt: row.triggeredAt?.toISOString() ?? null,
  triggeredBy: row.triggeredBy,
});

/** The strategies of the `crops` that `scope` selects. */
export async function readStrategies(db: Db, scope: SQL): Promise<Strategy[]> {
  const rows = await db
    .select({ strategy: strategies, tranche: tranches })
    .from(strategies)
    .innerJoin(crops, eq(crops.id, strategies.cropId))
    .innerJoin(tranches, eq(tranches.strategyId, strategies.id))
    .where(scope)
    .orderBy(strategies.id, tranches.order);
  return rows
    .filter(({ tranche }) => tranche.order === 1)
    .map(({ strategy: { targetCents, ...strategy } }) => ({
      ...strategy,
      targetPriceEurT: toEuros(targetCents),
      tranches: rows
        .filter(({ tranche }) => tranche.strategyId === strategy.id)
        .map(({ tranche }) => toTranche(tranche)),
    }));
}
