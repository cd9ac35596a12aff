// Incoming quotes are first copied to a temporary table, so that the rest is a few statements
// however many there are, and no other writer waits while a file is read.
import { Readable } from 'node:stream';
import type { Cents } from '@cropprice/core/amounts';
import type { Day } from '@cropprice/core/dates';
import type { Moment } from '@cropprice/core/prices/moments';
import { type PriceGrade, seriesIdentity, type SeriesName } from '@cropprice/core/prices/series';
import { sql } from 'drizzle-orm';
import type { Copy, Db } from '../../db/database';
import { Refusal } from '../../http/refusal';

export const MAX_SERIES_AT_ONCE = 5000;
/** The embedded database takes each COPY whole, in memory. */
const ROWS_PER_COPY = 50_000;
const COPY_TARGET = 'staged_quotes (ms, source, kind, day, price_cents, line)';
/** From this many rows on, the planner needs to know what the table holds. */
const ANALYZED_FROM = 2000;

export interface Product extends SeriesName {
  grade: PriceGrade | null;
}

export interface NewQuote {
  /** Sharing one object among a series' quotes saves looking it up again. */
  product: Product;
  moment: Moment;
  priceCents: Cents;
  /** Where it stands in its file or request. */
  line: number;
}
export type QuoteBatches = Iterable<NewQuote[]> | AsyncIterable<NewQuote[]>;

/** All the incoming quotes of one series and grade. */
export interface Source extends Product {
  number: number;
  firstLine: number;
  count: number;
  firstDay: Day;
  lastDay: Day;
  lowCents: Cents;
  highCents: Cents;
  earliest: number;
  latest: number;
  /** False while each quote has come before or after all the others, so that no key repeats. */
  mayRepeat: boolean;
}

function newSource({ product, moment, priceCents, line }: NewQuote, number: number): Source {
  if (number >= MAX_SERIES_AT_ONCE) {
    throw new Refusal(400, 'series_too_many', { limit: MAX_SERIES_AT_ONCE });
  }
  return {
    ...product,
    number,
    firstLine: line,
    count: 0,
    firstDay: moment.day,
    lastDay: moment.day,
    lowCents: priceCents,
    highCents: priceCents,
    earliest: Infinity,
    latest: -Infinity,
    mayRepeat: false,
  };
}

function include(source: Source, { moment: { time, day }, priceCents }: NewQuote): void {
  source.count += 1;
  source.lowCents = Math.min(source.lowCents, priceCents);
  source.highCents = Math.max(source.highCents, priceCents);
  if (time >= source.earliest && time <= source.latest) source.mayRepeat = true;
  if (time < source.earliest) [source.earliest, source.firstDay] = [time, day];
  if (time > source.latest) [source.latest, source.lastDay] = [time, day];
}

/** The time of the staged quote `s`. Milliseconds are copied because they are the fastest to write. */
export const stagedTime = sql`to_timestamp(s.ms / 1000.0::float8)::timestamptz(3)`;

/** Fills `staged_quotes`, and gives its sources in the order in which they first appeared. */
export async function stage(tx: Db, copy: Copy, batches: QuoteBatches): Promise<Source[]> {
  await tx.execute(sql`
    create temp table if not exists staged_quotes (
      ms int8, source int, kind quote_kind, day date, price_cents int, line int, stored_cents int
    ) on commit delete rows`);

  const sources = new Map<string, Source>();
  const known = new WeakMap<Product, Source>();
  function sourceOf(quote: NewQuote): Source {
    const identity = `${seriesIdentity(quote.product)} ${quote.product.grade}`;
    const source = sources.get(identity) ?? newSource(quote, sources.size);
    sources.set(identity, source);
    known.set(quote.product, source);
    return source;
  }
  function asCopyText(quote: NewQuote): string {
    const source = known.get(quote.product) ?? sourceOf(quote);
    include(source, quote);
    const { time, kind, day } = quote.moment;
    return `${time}\t${source.number}\t${kind}\t${day}\t${quote.priceCents}\t${quote.line}\n`;
  }

  let chunks: Buffer[] = [];
  let [total, copied] = [0, 0];
  // The database takes in one lot while the next is read.
  let copying = Promise.resolve();
  async function flush() {
    await copying;
    copying = copy(COPY_TARGET, Readable.from(chunks));
    copying.catch(() => undefined);
    [chunks, copied] = [[], total];
  }
  try {
    for await (const batch of batches) {
      chunks.push(Buffer.from(batch.map(asCopyText).join('')));
      total += batch.length;
      if (total - copied >= ROWS_PER_COPY) await flush();
    }
    if (total > copied) await flush();
  } finally {
    await copying;
  }
  if (total >= ANALYZED_FROM) await tx.execute(sql`analyze staged_quotes (source, ms, kind)`);
  return [...sources.values()];
}
