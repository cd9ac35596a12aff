import type { Cents } from '@cropprice/core/amounts';
import { withTransportCost } from '@cropprice/core/bids/list';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { eq, type SQL } from 'drizzle-orm';
import { buyers } from '../accounts/tables';
import type { Db } from '../db/database';
import { eurosOrNull, toBid } from './bids';
import { bids, transportCosts } from './tables';
import { costOfSite, isFollowedBy, type Operand } from './viewer';

/** The chosen bids, in no order, with their buyers and what this farmer has set. */
export const selectListed = (db: Db, farmerId: Operand, chosen: SQL) =>
  db
    .select({
      bid: bids,
      buyerName: buyers.name,
      buyerRegion: buyers.region,
      buyerVerified: buyers.verified,
      followed: isFollowedBy(farmerId).mapWith(Boolean),
      costCents: transportCosts.costCents,
    })
    .from(bids)
    .innerJoin(buyers, eq(buyers.id, bids.buyerId))
    .leftJoin(transportCosts, costOfSite(farmerId))
    .where(chosen);

export type ListedRow = Awaited<ReturnType<typeof selectListed>>[number];

export function toListedBid(row: ListedRow, ceiling: Cents, now: Date): ListedBid {
  const bid = toBid(row.bid, now);
  const listed = Object.assign(bid, {
    buyerName: row.buyerName,
    buyerRegion: row.buyerRegion,
    buyerVerified: row.buyerVerified,
    followed: row.followed,
    ownTransport: false,
    publishedDeductionEurT: bid.transportDeductionEurT,
    checkPrice: !row.followed && row.bid.priceCents > ceiling,
    date: null,
    tonnes: null,
  });
  return withTransportCost(listed, eurosOrNull(row.costCents));
}
