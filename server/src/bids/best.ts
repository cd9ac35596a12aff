// The best bid: the top of a crop's unfiltered list, passing over "check this price".
import { plausibleCeiling } from '@cropprice/core/bids/pricing';
import { quoteAsBid } from '@cropprice/core/bids/quotes';
import type { CropBestBid, ListedBid } from '@cropprice/core/bids/schemas';
import { eq, type SQL, sql } from 'drizzle-orm';
import { buyers, profiles } from '../accounts/tables';
import type { Context } from '../context';
import { type Db, queryRows } from '../db/database';
import { crops } from '../farm/tables';
import { isAnyOf, type Moment, momentOf } from './bids';
import { marketsOfCrops, valueByMarket } from './by-market';
import { selectListed, toListedBid } from './listed';
import { isOpenQuote, quoteCollection } from './quotes';
import { RANK_ORDER, rankedBids } from './ranking';
import { bids, negotiatedQuotes as quotes } from './tables';
import { isOfKind, isPlausibleFor, type Operand, type Viewer } from './viewer';

/** At most one row: `id`, `net` (cents), `buyer_name` and `negotiated`. */
export function bestBidFor(viewer: Viewer, moment: Moment, ceilingCents: Operand): SQL {
  const where = isPlausibleFor(viewer.farmerId, ceilingCents);
  return sql`
    select id, net, buyer_name, negotiated from (
      select ranked.id, net, delivery_month, created_at, ${buyers.name} as buyer_name,
        false as negotiated
      from (${rankedBids({ viewer, moment, where, limit: 1 })}) ranked
      join ${buyers} on ${buyers.id} = ranked.buyer_id
      union all
      select ${quotes.id}, ${quotes.priceCents} - ${quotes.deductionCents},
        ${quotes.deliveryMonth}, ${quotes.createdAt}, ${quotes.buyerName}, true
      from ${quotes}
      where ${quotes.farmerId} = ${viewer.farmerId} and ${isOfKind(quotes, viewer)}
        and ${isOpenQuote(moment)}
    ) candidates ${RANK_ORDER} limit 1`;
}

/**
 * A query for the best bid of every crop that meets `chosen`, a condition on the crops table. It
 * gives `crop_id`, `bid_id`, `net_cents`, `buyer_name` and `negotiated`; crops without a bid are out.
 */
export async function bestBidsQuery(db: Db, context: Context, chosen: SQL): Promise<SQL> {
  const markets = await marketsOfCrops(db, context, chosen);
  const ceiling = valueByMarket(markets, ({ price }) => plausibleCeiling(price));
  return sql`
    select ${crops.id} as crop_id, best.id as bid_id, best.net as net_cents, best.buyer_name,
      best.negotiated
    from ${crops} join ${profiles} on ${profiles.id} = ${crops.farmerId},
      lateral (select ${ceiling}::int as cents offset 0) ceiling,
      lateral (${bestBidFor(crops, momentOf(context.clock()), sql`ceiling.cents`)}) best
    where ${chosen}`;
}

export interface BestRow {
  id: string;
  negotiated: boolean;
}

/** These best bids in full, by id. */
export async function readBest({ db, clock }: Context, farmerId: string, rows: BestRow[]) {
  const now = clock();
  const idsOf = (negotiated: boolean) =>
    rows.filter((row) => row.negotiated === negotiated).map(({ id }) => id);
  const published = await selectListed(db, farmerId, isAnyOf(bids.id, idsOf(false)));
  const negotiated = await quoteCollection.read(db, farmerId, idsOf(true));
  const listed: ListedBid[] = [
    ...published.map((row) => toListedBid(row, Infinity, now)),
    ...negotiated.map((quote) => quoteAsBid(quote, farmerId, now)),
  ];
  return new Map(listed.map((bid) => [bid.id, bid]));
}

export async function bestBidOfEachCrop(
  context: Context,
  farmerId: string,
): Promise<CropBestBid[]> {
  const { db } = context;
  const own = eq(crops.farmerId, farmerId);
  const rows = await queryRows<BestRow & { cropId: string }>(
    db,
    sql`select crop_id as "cropId", bid_id as id, negotiated
      from (${await bestBidsQuery(db, context, own)}) best`,
  );
  const listed = await readBest(context, farmerId, rows);
  const byCrop = new Map(rows.map(({ cropId, id }) => [cropId, listed.get(id)]));
  const all = await db.select({ id: crops.id }).from(crops).where(own).orderBy(crops.id);
  return all.map(({ id }) => ({ cropId: id, best: byCrop.get(id) ?? null }));
}
