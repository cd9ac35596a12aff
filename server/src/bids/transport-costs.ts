import { toCents, toEuros } from '@cropprice/core/amounts';
import { siteKey } from '@cropprice/core/bids/identity';
import {
  MAX_TRANSPORT_COSTS,
  type TransportCost,
  type TransportCostInput,
} from '@cropprice/core/bids/schemas';
import { and, eq } from 'drizzle-orm';
import { buyers } from '../accounts/tables';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { requireBuyer } from './directory';
import { announceOwnChange } from './own-change';
import { transportCosts as costs } from './tables';

export async function listTransportCosts(db: Db, farmerId: string): Promise<TransportCost[]> {
  const rows = await db
    .select({
      buyerId: buyers.id,
      buyerName: buyers.name,
      site: costs.site,
      cents: costs.costCents,
    })
    .from(costs)
    .innerJoin(buyers, eq(buyers.id, costs.buyerId))
    .where(eq(costs.farmerId, farmerId))
    .orderBy(buyers.name, costs.siteKey);
  return rows.map(({ cents, ...cost }) => ({ ...cost, costEurT: toEuros(cents) }));
}

export async function setTransportCost(
  tx: Db,
  context: Context,
  farmerId: string,
  { buyerId, site, costEurT }: TransportCostInput,
): Promise<void> {
  const own = eq(costs.farmerId, farmerId);
  const key = siteKey(site);
  if (costEurT === null) {
    await tx.delete(costs).where(and(own, eq(costs.buyerId, buyerId), eq(costs.siteKey, key)));
  } else {
    await requireBuyer(tx, buyerId);
    const set = { site, costCents: toCents(costEurT) };
    await tx
      .insert(costs)
      .values({ ...set, farmerId, buyerId, siteKey: key })
      .onConflictDoUpdate({ target: [costs.farmerId, costs.buyerId, costs.siteKey], set });
    if ((await tx.$count(costs, own)) > MAX_TRANSPORT_COSTS) {
      throw new Refusal(409, 'too_many_transport_costs', { limit: MAX_TRANSPORT_COSTS });
    }
  }
  await announceOwnChange(tx, context, farmerId);
}
