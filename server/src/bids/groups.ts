// A crop type's open bids, counted by buyer, campaign, grade and delivery month.
import { type Cents, toCents } from '@cropprice/core/amounts';
import { isSameKind } from '@cropprice/core/bids/list';
import type { CropKind } from '@cropprice/core/bids/quotes';
import { MAX_PRICE_EUR_T } from '@cropprice/core/fields';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { type Db, onlyRow, queryRows } from '../db/database';
import { isAnyOf } from './bids';
import { remember } from './cache';
import type { Scope } from './scope';
import { bids, hiddenBuyers, transportCosts } from './tables';
import { costOfSite, countsFor, farmerNetCents, isPlausibleFor } from './viewer';

export interface Group extends CropKind {
  buyerId: string;
  deliveryMonth: string;
  count: number;
  /** Null when every bid says "check this price". */
  bestNet: Cents | null;
  topPrice: Cents;
  firstExpiryMs: number;
}

type Seen = Pick<Scope, 'viewer' | 'moment' | 'ceiling'>;

async function readGroups(db: Db, { viewer, moment, ceiling }: Seen, only?: SQL): Promise<Group[]> {
  const { farmerId, cropType } = viewer;
  const query = sql`
    select coalesce(json_agg(groups), '[]') as groups from (
      select ${bids.buyerId} as "buyerId", crop_type as "cropType", campaign, grade,
        delivery_month as "deliveryMonth", count(*),
        max(${farmerNetCents}) filter (where ${isPlausibleFor(farmerId, ceiling)}) as "bestNet",
        max(price_cents) as "topPrice", extract(epoch from min(expires_at)) * 1000 as "firstExpiryMs"
      from ${bids} left join ${transportCosts} on ${costOfSite(farmerId)}
      where ${and(eq(bids.cropType, cropType), countsFor(farmerId, moment), only)}
      group by 1, 2, 3, 4, 5 order by 5
    ) groups`;
  return onlyRow(await queryRows<{ groups: Group[] }>(db, query)).groups;
}

const NOBODY = '00000000-0000-0000-0000-000000000000';

/** As a farmer sees them who has set nothing and doubts no price. */
function sharedGroups(context: Context, { viewer, moment }: Scope): Promise<Group[]> {
  const seen = {
    viewer: { ...viewer, farmerId: NOBODY },
    moment,
    ceiling: toCents(MAX_PRICE_EUR_T),
  };
  const key = `groups ${moment.thisMonth}`;
  return remember(context, viewer.cropType, key, () => readGroups(context.db, seen));
}

async function buyersWithSettings(db: Db, farmerId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`select buyer_id as id from ${hiddenBuyers} where farmer_id = ${farmerId}
      union select buyer_id from ${transportCosts} where farmer_id = ${farmerId}`,
  );
  return rows.map(({ id }) => id);
}

/**
 * Each buyer's months come in order. Most buyers look the same to every farmer, so those are
 * counted once for each change, and only the few others at each request.
 */
export async function groupsFor(context: Context, scope: Scope): Promise<Group[]> {
  const { viewer, ceiling, now } = scope;
  const shared = await sharedGroups(context, scope);
  const mayDiffer = (group: Group) =>
    group.firstExpiryMs <= now.getTime() || (group.topPrice > ceiling && isSameKind(group, viewer));
  const apart = new Set([
    ...shared.filter(mayDiffer).map(({ buyerId }) => buyerId),
    ...(await buyersWithSettings(context.db, viewer.farmerId)),
  ]);
  if (apart.size === 0) return shared;
  const own = await readGroups(context.db, scope, isAnyOf(bids.buyerId, [...apart]));
  return [...shared.filter(({ buyerId }) => !apart.has(buyerId)), ...own];
}
