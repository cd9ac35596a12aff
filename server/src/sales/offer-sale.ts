import { randomUUID } from 'node:crypto';
import { type Cents, type Kilograms, toEuros, toTonnes } from '@cropprice/core/amounts';
import { parisDay } from '@cropprice/core/dates';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockFeed } from '../sync/feed';
import { saveRecord } from '../sync/merge';
import { saleCollection } from './sales';
import { sales } from './tables';

export interface AcceptedOffer {
  offerId: string;
  farmerId: string;
  cropId: string;
  buyerName: string;
  kilograms: Kilograms;
  /** Before the deduction. */
  priceCents: Cents;
  deductionCents: Cents | null;
}

/** Records the offer's one Sale and gives its id. A repeat leaves the farmer's edits to it alone. */
export async function recordOfferSale(
  tx: Db,
  context: Context,
  { offerId, farmerId, deductionCents, ...offer }: AcceptedOffer,
): Promise<string> {
  await lockFeed(tx, farmerId);
  const [earlier] = await tx.select({ id: sales.id }).from(sales).where(eq(sales.offerId, offerId));
  if (earlier) return earlier.id;

  const now = context.clock();
  const { id } = await saveRecord(tx, context, farmerId, saleCollection, {
    id: randomUUID(),
    cropId: offer.cropId,
    buyerName: offer.buyerName,
    date: parisDay(now),
    tonnes: toTonnes(offer.kilograms),
    priceEurT: toEuros(offer.priceCents),
    channel: 'app',
    updatedAt: now.toISOString(),
    deleted: false,
  });
  await tx
    .update(sales)
    .set({ offerId, deductionCents })
    .where(and(eq(sales.farmerId, farmerId), eq(sales.id, id)));
  return id;
}
