import { type SQL, sql } from 'drizzle-orm';
import type { Moment } from './bids';
import { bids, transportCosts } from './tables';
import { countsFor, isOfKind, type Operand, type Viewer } from './viewer';

/** A place in the order of `compareBids`. */
export type Position = Record<'netCents' | 'deliveryMonth' | 'createdAt' | 'id', Operand>;

export interface Ranking {
  viewer: Viewer;
  moment: Moment;
  limit: number;
  /** A further condition on the bids table. */
  where?: SQL;
  after?: Position;
}

/** The order of `compareBids`, on the columns that `rankedBids` gives. */
export const RANK_ORDER = sql`order by net desc, delivery_month, created_at desc, id`;
const COLUMNS = sql`${bids.id}, ${bids.buyerId}, ${bids}.xmin as bid_xmin, ${bids.deliveryMonth},
  ${bids.createdAt}`;
const TIES = sql`${bids.deliveryMonth}, ${bids.createdAt} desc, ${bids.id}`;

function isAfter(amount: SQL, bound: SQL, { deliveryMonth, createdAt, id }: Position): SQL {
  return sql`and ${amount} <= ${bound} and (${amount} < ${bound}
    or ${bids.deliveryMonth} > ${deliveryMonth} or (${bids.deliveryMonth} = ${deliveryMonth}
      and (${bids.createdAt} < ${createdAt}
        or (${bids.createdAt} = ${createdAt} and ${bids.id} > ${id}))))`;
}

/**
 * The first of a farmer's bids, as rows of `id`, `buyer_id`, `bid_xmin`, `delivery_month`,
 * `created_at`, `net` and `cost_cents`.
 *
 * Private transport costs give every farmer an order of their own, which no index holds. But the
 * bids that keep their published net are in order in one index, and those of each site with a cost
 * in another, so only the head of each is read, and the cost does not grow with the table.
 */
export function rankedBids({ viewer, moment, limit, where, after }: Ranking): SQL {
  const { farmerId } = viewer;
  // Written out, so that a prepared statement's one plan knows how few rows are wanted.
  const size = sql.raw(String(limit));
  const listed = sql`${isOfKind(bids, viewer)} and ${countsFor(farmerId, moment)}
    and ${where ?? sql`true`}`;
  const afterNet = after && isAfter(sql`${bids.netCents}`, sql`${after.netCents}`, after);
  const afterPrice =
    after && isAfter(sql`${bids.priceCents}`, sql`${after.netCents} + cost.cost_cents`, after);

  return sql`
    with published as (
      select ${COLUMNS}, ${bids.netCents} as net, null::int as cost_cents
      from ${bids}
      where ${listed} ${afterNet} and (${bids.buyerId}, ${bids.siteKey}) not in (
        select cost.buyer_id, cost.site_key from ${transportCosts} cost
        where cost.farmer_id = ${farmerId})
      order by ${bids.netCents} desc, ${TIES} limit ${size}
    ),
    to_beat as materialized (select case when count(*) = ${size} then min(net) end as net from published)
    select * from published
    union all
    select at_site.* from to_beat, ${transportCosts} cost, lateral (
      select ${COLUMNS}, ${bids.priceCents} - cost.cost_cents, cost.cost_cents
      from ${bids}
      where ${listed} ${afterPrice}
        and ${bids.buyerId} = cost.buyer_id and ${bids.siteKey} = cost.site_key
        and ${bids.priceCents} >= coalesce(to_beat.net + cost.cost_cents, 0)
      order by ${bids.priceCents} desc, ${TIES} limit ${size}
    ) at_site
    where cost.farmer_id = ${farmerId}
    ${RANK_ORDER} limit ${size}`;
}
