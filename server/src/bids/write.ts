import { MAX_OPEN_BIDS } from '@cropprice/core/bids/schemas';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { buyers } from '../accounts/tables';
import type { Context } from '../context';
import { type Db, takeTurn } from '../db/database';
import { Refusal } from '../http/refusal';
import { isAnyOf, openAt } from './bids';
import { bidsChanged } from './cache';
import { type BidToSave, type Revision, revise } from './revision';
import { bidPrices, type BidRow, bids } from './tables';

export interface BidWrites {
  /** Checked with `bidFaults`. An unknown id is created; a known one is updated, and reopened. */
  save?: BidToSave[];
  close?: string[] | 'all';
}

/** Held until the transaction ends. Take it before reading bids in order to change them. */
export const lockDesk = (tx: Db, buyerId: string) => takeTurn(tx, `bids of ${buyerId}`);

const fields = Object.keys(getTableColumns(bids)) as (keyof BidRow)[];
const columns = fields.map((field) => ({ field, name: toSnakeCase(field) }));
const overwrite = sql.raw(columns.map(({ name }) => `${name} = excluded.${name}`).join(', '));

// The rows travel as one JSON parameter, so a sheet of any length is one statement.
async function upsert(tx: Db, rows: BidRow[]): Promise<void> {
  const records = rows.map((row) =>
    Object.fromEntries(columns.map(({ field, name }) => [name, row[field]] as const)),
  );
  await tx.execute(sql`
    insert into ${bids}
    select * from json_populate_recordset(null::${bids}, ${JSON.stringify(records)}::text::json)
    on conflict (id) do update set ${overwrite} where ${bids.buyerId} = excluded.buyer_id`);
}

const idsOf = (revisions: Revision[], flag: Exclude<keyof Revision, 'row'>) =>
  revisions.filter((revision) => revision[flag]).map(({ row }) => row.id);

async function store(tx: Db, changes: Revision[]): Promise<void> {
  await upsert(
    tx,
    changes.map(({ row }) => row),
  );
  const repurposed = idsOf(changes, 'repurposed');
  if (repurposed.length > 0) await tx.delete(bidPrices).where(isAnyOf(bidPrices.bidId, repurposed));
  await tx.execute(sql`
    insert into ${bidPrices} (bid_id, time, price_cents, deduction_cents)
    select id, priced_at, price_cents, deduction_cents from ${bids}
    where ${isAnyOf(bids.id, idsOf(changes, 'repriced'))}`);
}

function closeBids(tx: Db, buyerId: string, ids: string[] | 'all'): Promise<BidRow[]> {
  const chosen = ids === 'all' ? eq(bids.status, 'open') : isAnyOf(bids.id, ids);
  return tx
    .update(bids)
    .set({ status: 'closed' })
    .where(and(eq(bids.buyerId, buyerId), ne(bids.status, 'closed'), chosen))
    .returning();
}

/**
 * The one way to create, update and close a buyer's bids, in a fixed number of statements. A save
 * that changes nothing writes and announces nothing. `saved` is in the order given.
 */
export async function writeBids(
  tx: Db,
  context: Context,
  buyerId: string,
  { save = [], close }: BidWrites,
): Promise<{ saved: BidRow[]; closed: BidRow[] }> {
  const now = context.clock();
  await lockDesk(tx, buyerId);
  const ids = save.map(({ id }) => id);
  const stored = await tx.select().from(bids).where(isAnyOf(bids.id, ids));
  if (stored.some((row) => row.buyerId !== buyerId)) throw new Refusal(409, 'id_taken');

  const storedById = new Map(stored.map((row) => [row.id, row]));
  const revisions = save.map((values) => revise(buyerId, values, storedById.get(values.id), now));
  const changes = revisions.filter(({ changed }) => changed);
  const closed = close ? await closeBids(tx, buyerId, close) : [];
  if (changes.length > 0) await store(tx, changes);

  const retimed = [...idsOf(changes, 'retimed'), ...closed.map(({ id }) => id)];
  if (retimed.length > 0) await context.announce(tx, 'bidsRetimed', { bidIds: retimed });
  const published = idsOf(changes, 'published');
  if (published.length > 0) {
    if ((await tx.$count(bids, and(eq(bids.buyerId, buyerId), openAt(now)))) > MAX_OPEN_BIDS) {
      throw new Refusal(409, 'too_many_open_bids', { limit: MAX_OPEN_BIDS });
    }
    await context.announce(tx, 'bidsPublished', { buyerId, bidIds: published });
  }

  const saved = revisions.map(({ row }) => row);
  if (changes.length + closed.length > 0) {
    await tellApps(tx, context, buyerId, [...stored, ...saved, ...closed]);
  }
  return { saved, closed };
}

async function tellApps(tx: Db, context: Context, buyerId: string, touched: BidRow[]) {
  const owners = await tx.select().from(buyers).where(eq(buyers.id, buyerId));
  const userIds = owners.map(({ profileId }) => profileId);
  await context.live.send(tx, { userIds }, { topic: 'desk' });
  const cropTypes = touched.map(({ cropType }) => cropType);
  await bidsChanged(tx, context, cropTypes);
}
