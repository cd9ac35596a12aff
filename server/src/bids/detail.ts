import { toEuros } from '@cropprice/core/amounts';
import { quoteAsBid } from '@cropprice/core/bids/quotes';
import { BID_HISTORY_LENGTH, type BidDetail } from '@cropprice/core/bids/schemas';
import { desc, eq } from 'drizzle-orm';
import type { Caller } from '../access/callers';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { notFound } from '../http/refusal';
import { eurosOrNull } from './bids';
import { ceilingsFor } from './ceiling';
import { selectListed, toListedBid } from './listed';
import { quoteCollection } from './quotes';
import { bidPrices, bids } from './tables';

async function readHistory(db: Db, bidId: string): Promise<BidDetail['history']> {
  const latestFirst = await db
    .select()
    .from(bidPrices)
    .where(eq(bidPrices.bidId, bidId))
    .orderBy(desc(bidPrices.sequence))
    .limit(BID_HISTORY_LENGTH);
  return latestFirst.reverse().map(({ time, priceCents, deductionCents }) => ({
    time: time.toISOString(),
    priceEurT: toEuros(priceCents),
    transportDeductionEurT: eurosOrNull(deductionCents),
  }));
}

/** A published bid or one of the caller's quotes, open or not. */
export async function readBid(context: Context, caller: Caller, id: string): Promise<BidDetail> {
  const { db } = context;
  const now = context.clock();
  const [row] = await selectListed(db, caller.id, eq(bids.id, id));
  if (row) {
    const ceilingOf = await ceilingsFor(db, context, row.bid.cropType);
    const bid = toListedBid(row, ceilingOf(row.bid.campaign, caller.region), now);
    return { ...bid, history: await readHistory(db, id) };
  }
  const [quote] = await quoteCollection.read(db, caller.id, [id]);
  if (!quote || quote.deleted) throw notFound();
  return { ...quoteAsBid(quote, caller.id, now), history: [] };
}
