import type { BidValues } from '@cropprice/core/bids/input';
import { parisMonth } from '@cropprice/core/dates';
import type { SheetOptions, SheetReport } from '@cropprice/core/desk/schemas';
import { and, eq, gte } from 'drizzle-orm';
import { buyers } from '../accounts/tables';
import { bids } from '../bids/tables';
import { lockDesk, writeBids } from '../bids/write';
import type { Context } from '../context';
import { type Db, onlyRow } from '../db/database';
import { Refusal } from '../http/refusal';
import { marketReference } from '../market/reference';
import { planSheet } from './sheet-plan';
import { readSheet, type Sheet } from './sheet-reader';

const harvestOf = ({ cropType, campaign }: BidValues) => `${cropType} ${campaign}`;

async function marketPrices(db: Db, context: Context, buyerId: string, { entries }: Sheet) {
  const { region: department } = onlyRow(
    await db.select().from(buyers).where(eq(buyers.id, buyerId)),
  );
  const prices = new Map<string, number | null>();
  for (const { values } of entries) {
    if (prices.has(harvestOf(values))) continue;
    const { cropType, campaign } = values;
    const { nearest } = await marketReference(db, context, { cropType, campaign, department });
    prices.set(harvestOf(values), nearest && !nearest.stale ? nearest.cents : null);
  }
  return (bid: BidValues) => prices.get(harvestOf(bid)) ?? null;
}

async function plan(db: Db, context: Context, buyerId: string, sheet: Sheet) {
  const now = context.clock();
  const stored = await db
    .select()
    .from(bids)
    .where(and(eq(bids.buyerId, buyerId), gte(bids.deliveryMonth, parisMonth(now))));
  const marketPriceOf = await marketPrices(db, context, buyerId, sheet);
  return planSheet(sheet, { buyerId, stored, marketPriceOf, now });
}

export async function previewSheet(
  context: Context,
  buyerId: string,
  bytes: Uint8Array,
  options: SheetOptions,
): Promise<SheetReport> {
  const sheet = await readSheet(bytes, options.expiresAt);
  return (await plan(context.db, context, buyerId, sheet)).report;
}

function requireClean({ counts, faults, rows }: SheetReport, { acceptUnusual }: SheetOptions) {
  if (faults[0]) {
    throw new Refusal(400, 'sheet_faulty', { count: counts.faults, first: faults[0].message });
  }
  if (rows[0]?.unusual && !acceptUnusual) {
    throw new Refusal(409, 'sheet_unusual', { count: counts.unusual, firstLine: rows[0].line });
  }
}

/** All or nothing. It is planned anew under the lock, so two copies sent at once make one set. */
export async function applySheet(
  context: Context,
  buyerId: string,
  bytes: Uint8Array,
  options: SheetOptions,
): Promise<SheetReport> {
  const sheet = await readSheet(bytes, options.expiresAt);
  return context.db.transaction(async (tx) => {
    await lockDesk(tx, buyerId);
    const { save, missingIds, report } = await plan(tx, context, buyerId, sheet);
    requireClean(report, options);
    const close = options.closeMissing ? missingIds : undefined;
    await writeBids(tx, context, buyerId, { save, close });
    return report;
  });
}
