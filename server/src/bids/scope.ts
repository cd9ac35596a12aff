import type { Cents } from '@cropprice/core/amounts';
import { type CropKind, quoteAsBid } from '@cropprice/core/bids/quotes';
import type { bidSummaryQuery, ListedBid } from '@cropprice/core/bids/schemas';
import { and, eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Caller } from '../access/callers';
import type { Context } from '../context';
import { crops } from '../farm/tables';
import { notFound } from '../http/refusal';
import { momentOf } from './bids';
import { ceilingsFor } from './ceiling';
import { preparedOnce } from './prepared';
import { isOpenQuote, toQuote } from './quotes';
import { negotiatedQuotes } from './tables';

export const momentPlaceholders = {
  now: sql.placeholder('now'),
  thisMonth: sql.placeholder('thisMonth'),
};

/** What a request for a crop's bids is about. */
export interface Scope {
  viewer: CropKind & { farmerId: string };
  department: string | null;
  now: Date;
  moment: ReturnType<typeof momentOf>;
  ceiling: Cents;
  /** The farmer's open quotes for the crop type, of every campaign and grade. */
  quotes: ListedBid[];
}

const cropWithQuotes = preparedOnce('crop_with_quotes', (db) =>
  db
    .select({
      cropType: crops.cropType,
      campaign: crops.campaign,
      grade: crops.grade,
      quote: negotiatedQuotes,
    })
    .from(crops)
    .leftJoin(
      negotiatedQuotes,
      and(
        eq(negotiatedQuotes.farmerId, crops.farmerId),
        eq(negotiatedQuotes.cropType, crops.cropType),
        isOpenQuote(momentPlaceholders),
      ),
    )
    .where(
      and(eq(crops.id, sql.placeholder('cropId')), eq(crops.farmerId, sql.placeholder('farmerId'))),
    ),
);

export async function readScope(
  context: Context,
  { id: farmerId, region }: Caller,
  query: z.output<typeof bidSummaryQuery>,
): Promise<Scope> {
  const { db } = context;
  const now = context.clock();
  const moment = momentOf(now);
  const values = { ...moment, cropId: query.cropId, farmerId };
  const rows = await cropWithQuotes(db, null).execute(values);
  const [crop] = rows;
  if (!crop) throw notFound();

  const { campaign = crop.campaign, grade = crop.grade } = query;
  const ceilingOf = await ceilingsFor(db, context, crop.cropType);
  return {
    viewer: { farmerId, cropType: crop.cropType, campaign, grade },
    department: region,
    now,
    moment,
    ceiling: ceilingOf(campaign, region),
    quotes: rows.flatMap(({ quote }) => (quote ? quoteAsBid(toQuote(quote), farmerId, now) : [])),
  };
}
