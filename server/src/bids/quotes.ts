import { randomUUID } from 'node:crypto';
import { toCents, toEuros, toKilograms, toTonnes } from '@cropprice/core/amounts';
import {
  type NegotiatedQuote,
  quoteEdit,
  newQuote,
  quoteFaults,
  type quoteInput,
} from '@cropprice/core/bids/quotes';
import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { ownedCrops } from '../farm/crops';
import { invalidFields } from '../http/refusal';
import type { Collection } from '../sync/collection';
import { lockFeed } from '../sync/feed';
import { saveRecord } from '../sync/merge';
import { incomingValues } from '../sync/upsert';
import { isOpen, type Moment } from './bids';
import { announceOwnChange } from './own-change';
import { negotiatedQuotes, type QuoteRow } from './tables';

export const toQuote = (row: QuoteRow): NegotiatedQuote => ({
  id: row.id,
  buyerName: row.buyerName,
  buyerId: row.buyerId,
  cropType: row.cropType,
  campaign: row.campaign,
  grade: row.grade,
  priceEurT: toEuros(row.priceCents),
  transportDeductionEurT: toEuros(row.deductionCents),
  date: row.date,
  tonnes: toTonnes(row.kilograms),
  deliveryMonth: row.deliveryMonth,
  site: row.site,
  status: row.status,
  expiresAt: row.expiresAt.toISOString(),
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
  deleted: row.deleted,
});

function toRow(farmerId: string, quote: NegotiatedQuote): QuoteRow {
  const { priceEurT, transportDeductionEurT, tonnes, ...shared } = quote;
  return {
    ...shared,
    farmerId,
    priceCents: toCents(priceEurT),
    deductionCents: toCents(transportDeductionEurT),
    kilograms: toKilograms(tonnes),
    expiresAt: new Date(quote.expiresAt),
    createdAt: new Date(quote.createdAt),
    updatedAt: new Date(quote.updatedAt),
  };
}

export const isOpenQuote = (moment: Moment): SQL =>
  sql`(not ${negotiatedQuotes.deleted} and ${isOpen(negotiatedQuotes, moment)})`;

export const quoteCollection: Collection<NegotiatedQuote, NegotiatedQuote> = {
  name: 'negotiatedQuotes',
  editSchema: quoteEdit,
  async read(db, farmerId, ids) {
    const own = and(eq(negotiatedQuotes.farmerId, farmerId), inArray(negotiatedQuotes.id, ids));
    return (await db.select().from(negotiatedQuotes).where(own)).map(toQuote);
  },
  async store(tx, context, farmerId, edits) {
    const rows = edits.map((quote) => toRow(farmerId, quote));
    await tx
      .insert(negotiatedQuotes)
      .values(rows)
      .onConflictDoUpdate({
        target: [negotiatedQuotes.farmerId, negotiatedQuotes.id],
        set: incomingValues(...Object.keys(getTableColumns(negotiatedQuotes))),
      });
    await announceOwnChange(tx, context, farmerId);
    return new Map();
  },
};

/** Stores a quote just as a phone's queue would. A retry gives the stored one, edits included. */
export async function addQuote(
  tx: Db,
  context: Context,
  farmerId: string,
  { id = randomUUID(), cropId, ...fields }: z.output<typeof quoteInput>,
): Promise<NegotiatedQuote> {
  await lockFeed(tx, farmerId);
  const [earlier] = await quoteCollection.read(tx, farmerId, [id]);
  if (earlier) return earlier;

  const now = context.clock();
  const quote = newQuote(id, await ownedCrops.require(tx, cropId, farmerId), fields, now);
  const faults = quoteFaults(quote, now);
  if (faults.length > 0) throw invalidFields(faults);
  return saveRecord(tx, context, farmerId, quoteCollection, quote);
}
