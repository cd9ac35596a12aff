import { type Cents, toEuros } from '@cropprice/core/amounts';
import { withTransportCost } from '@cropprice/core/bids/list';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { eq, type SQL, sql } from 'drizzle-orm';
import { buyers } from '../accounts/tables';
import type { Db } from '../db/database';
import { eurosOrNull, toBid } from './bids';
import { bids, transportCosts } from './tables';
import { costOfSite, isFollowedBy, type Operand } from './viewer';

/** Changes with the bid's row or its buyer's: `xmin` names the transaction that wrote a row. */
export const versionOf = (bidXmin: SQL) => sql<string>`concat(${bidXmin}, ' ', ${buyers}.xmin)`;

/** The chosen bids, in no order, with their buyers and what this farmer has set. */
export const selectListed = (db: Db, farmerId: Operand, chosen: SQL) =>
  db
    .select({
      bid: bids,
      version: versionOf(sql`${bids}.xmin`),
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

/** The bid as it looks to a farmer who has set nothing. */
export function toPublicBid(row: ListedRow, now: Date): ListedBid {
  const bid = toBid(row.bid, now);
  // A spread that adds keys is many times slower, and this runs for every row.
  return Object.assign(bid, {
    buyerName: row.buyerName,
    buyerRegion: row.buyerRegion,
    buyerVerified: row.buyerVerified,
    followed: false,
    ownTransport: false,
    publishedDeductionEurT: bid.transportDeductionEurT,
    checkPrice: false,
    date: null,
    tonnes: null,
  });
}

export type OwnSettings = Pick<ListedRow, 'followed' | 'costCents'>;

/** Gives the same object when nothing about it differs for this farmer. */
export function personalise(bid: ListedBid, own: OwnSettings, ceiling: Cents): ListedBid {
  const { followed } = own;
  const checkPrice = !followed && bid.priceEurT > toEuros(ceiling);
  const marked = followed || checkPrice ? { ...bid, followed, checkPrice } : bid;
  return withTransportCost(marked, eurosOrNull(own.costCents));
}

export const toListedBid = (row: ListedRow, ceiling: Cents, now: Date): ListedBid =>
  personalise(toPublicBid(row, now), row, ceiling);
