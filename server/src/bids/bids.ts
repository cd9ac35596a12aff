import { type Cents, toEuros } from '@cropprice/core/amounts';
import { bidStatusAt } from '@cropprice/core/bids/expiry';
import type { Bid } from '@cropprice/core/bids/schemas';
import { parisMonth } from '@cropprice/core/dates';
import { type Column, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { ownedThrough } from '../access/ownership';
import { type BidRow, bids, type negotiatedQuotes } from './tables';

/** The owner is a buyer's id, from `buyerIdOf`. */
export const ownedBids = ownedThrough(bids, bids.buyerId);

/** One parameter, however many ids there are. */
export const isAnyOf = (column: Column, ids: readonly string[]): SQL =>
  sql`${column} = any(${`{${ids.join(',')}}`}::uuid[])`;

/** The present, as values or as the placeholders of a prepared statement. */
export type Moment = Record<'now' | 'thisMonth', string | Placeholder>;
export const momentOf = (now: Date) => ({ now: now.toISOString(), thisMonth: parisMonth(now) });

/** `isOpenAt` as a condition. */
export const isOpen = (table: typeof bids | typeof negotiatedQuotes, moment: Moment): SQL =>
  sql`(${table.status} = 'open' and ${table.expiresAt} > ${moment.now}
    and ${table.deliveryMonth} >= ${moment.thisMonth})`;

export const openAt = (now: Date): SQL => isOpen(bids, momentOf(now));

export const eurosOrNull = (cents: Cents | null) => (cents === null ? null : toEuros(cents));

export const toBid = (row: BidRow, now: Date): Bid => ({
  id: row.id,
  buyerId: row.buyerId,
  ownerFarmerId: null,
  cropType: row.cropType,
  campaign: row.campaign,
  grade: row.grade,
  deliveryMonth: row.deliveryMonth,
  site: row.site,
  terms: row.terms,
  priceEurT: toEuros(row.priceCents),
  transportDeductionEurT: eurosOrNull(row.deductionCents),
  netPriceEurT: toEuros(row.netCents),
  basePriceEurT: eurosOrNull(row.basePriceCents),
  incrementEurT: row.incrementMills === null ? null : row.incrementMills / 1000,
  previousPriceEurT: eurosOrNull(row.previousPriceCents),
  pricedAt: row.pricedAt.toISOString(),
  createdAt: row.createdAt.toISOString(),
  expiresAt: row.expiresAt.toISOString(),
  status: bidStatusAt(row, now),
});
