import { inSameRegion } from '@cropprice/core/bids/filters';
import type { DirectoryBuyer, directoryQuery } from '@cropprice/core/bids/schemas';
import { findDepartment } from '@cropprice/core/departments';
import type { Page } from '@cropprice/core/fields';
import { fold, matchesQuery } from '@cropprice/core/text';
import { and, count, eq, isNull, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Caller } from '../access/callers';
import { buyers, profiles } from '../accounts/tables';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { decodeCursor, toPage } from '../http/cursor';
import { notFound } from '../http/refusal';
import { isAnyOf, openAt } from './bids';
import { bids, follows, hiddenBuyers } from './tables';

const PAGE_SIZE = 100;

const isListed = and(eq(profiles.id, buyers.profileId), isNull(profiles.deletionRequestedAt));

/** Refuses with 404 unless the buyer is in the directory, and keeps it there until the commit. */
export async function requireBuyer(tx: Db, buyerId: string): Promise<void> {
  const found = await tx
    .select({ id: buyers.id })
    .from(buyers)
    .innerJoin(profiles, isListed)
    .where(eq(buyers.id, buyerId))
    .for('key share', { of: buyers });
  if (found.length === 0) throw notFound();
}

function selectBuyers(db: Db, farmerId: string) {
  const markOf = (marks: typeof follows | typeof hiddenBuyers) =>
    and(eq(marks.farmerId, farmerId), eq(marks.buyerId, buyers.id));
  return db
    .select({
      id: buyers.id,
      name: buyers.name,
      kind: buyers.kind,
      region: buyers.region,
      verified: buyers.verified,
      followed: sql<boolean>`${follows.buyerId} is not null`,
      hidden: sql<boolean>`${hiddenBuyers.buyerId} is not null`,
    })
    .from(buyers)
    .innerJoin(profiles, isListed)
    .leftJoin(follows, markOf(follows))
    .leftJoin(hiddenBuyers, markOf(hiddenBuyers));
}

async function countOpenBids({ db, clock }: Context, buyerIds: string[]) {
  const rows = await db
    .select({ buyerId: bids.buyerId, count: count() })
    .from(bids)
    .where(and(isAnyOf(bids.buyerId, buyerIds), openAt(clock())))
    .groupBy(bids.buyerId);
  return new Map(rows.map((row) => [row.buyerId, row.count]));
}

const searchedText = ({ name, region }: Pick<DirectoryBuyer, 'name' | 'region'>) =>
  [name, region, findDepartment(region ?? '')?.name].join(' ');

/**
 * The farmer's region first, then by name. France has a few thousand grain buyers at most, so
 * they are searched here, by the same rule as on the phone.
 */
export async function listBuyers(
  context: Context,
  caller: Caller,
  { q, only, cursor }: z.output<typeof directoryQuery>,
): Promise<Page<DirectoryBuyer>> {
  const last = decodeCursor(cursor, z.string()) ?? '';
  const ranked = (await selectBuyers(context.db, caller.id))
    .filter((buyer) => (!only || buyer[only]) && matchesQuery(searchedText(buyer), q))
    .map((buyer) => {
      const inMyRegion = inSameRegion(caller.region, buyer.region);
      const rank = [inMyRegion ? 0 : 1, fold(buyer.name).slice(0, 40), buyer.id].join('\t');
      return { ...buyer, inMyRegion, rank };
    })
    .filter(({ rank }) => rank > last)
    .sort((a, b) => (a.rank < b.rank ? -1 : 1));

  const { items, nextCursor } = toPage(ranked, PAGE_SIZE, ({ rank }) => rank);
  const openBids = await countOpenBids(
    context,
    items.map(({ id }) => id),
  );
  return {
    items: items.map(({ rank, ...buyer }) => ({ ...buyer, openBids: openBids.get(buyer.id) ?? 0 })),
    nextCursor,
  };
}
