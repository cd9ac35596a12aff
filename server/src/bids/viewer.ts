// One farmer's view of the bids table, as SQL. A farmer is an id, a placeholder or a column.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { isOpen, type Moment } from './bids';
import { bids, follows, hiddenBuyers, type negotiatedQuotes, transportCosts } from './tables';

export type Operand = string | number | SQLWrapper;

/** A list: whose it is and what it is for. The `crops` table fits, inside a lateral join. */
export type Viewer = Record<'farmerId' | 'cropType' | 'campaign' | 'grade', Operand>;

export const isOfKind = (table: typeof bids | typeof negotiatedQuotes, viewer: Viewer): SQL =>
  sql`(${table.cropType} = ${viewer.cropType} and ${table.campaign} = ${viewer.campaign}
    and ${table.grade} = ${viewer.grade})`;

// An array is read once and then tested on each row. As a join, the planner may prefer to hash
// and sort every bid rather than walk the ranking index.
const isMarked = (
  marks: typeof follows | typeof hiddenBuyers,
  farmerId: Operand,
  buyerId: SQLWrapper = bids.buyerId,
): SQL =>
  sql`${buyerId} = any(array(
    select mark.buyer_id from ${marks} mark where mark.farmer_id = ${farmerId}))`;

export const isFollowedBy = (farmerId: Operand, buyerId?: SQLWrapper): SQL =>
  isMarked(follows, farmerId, buyerId);

/** The bid is open, and the farmer has not hidden its buyer. */
export const countsFor = (farmerId: Operand, moment: Moment): SQL =>
  sql`(${isOpen(bids, moment)} and not ${isMarked(hiddenBuyers, farmerId)})`;

/** The bid is not marked "check this price". As an `or`, the planner would split the index scan. */
export const isPlausibleFor = (farmerId: Operand, ceilingCents: Operand): SQL =>
  sql`case when ${bids.priceCents} <= ${ceilingCents} then true else ${isFollowedBy(farmerId)} end`;

/** The condition that left-joins the farmer's transport cost to a bid. */
export const costOfSite = (farmerId: Operand): SQL =>
  sql`${transportCosts.farmerId} = ${farmerId} and ${transportCosts.buyerId} = ${bids.buyerId}
    and ${transportCosts.siteKey} = ${bids.siteKey}`;

/** The farmer's net for a bid, once `costOfSite` is joined. */
export const farmerNetCents = sql<number>`coalesce(
  ${bids.priceCents} - ${transportCosts.costCents}, ${bids.netCents})`;
