// The one way in for prices: the live feed, files and the demo all come through here.
import { toEuros } from '@cropprice/core/amounts';
import { MAX_LISTED_SPIKES, type StoreReport } from '@cropprice/core/prices/schemas';
import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Copy, type Db, onlyRow, queryRows } from '../../db/database';
import { priceImports } from '../tables';
import { derive } from './derive';
import { isHeld, listHeld } from './held';
import {
  addNew,
  type Clash,
  compare,
  correct,
  dropRepeats,
  firstClash,
  mayRepeat,
  sameKey,
  stagedSeries,
} from './merge';
import { publish } from './publish';
import { intArray, keysAsRows, type QuoteKey, takePricesTurn } from './quote-sql';
import { type QuoteBatches, stage } from './staging';
import { findTargets, type Target } from './targets';

export interface StoreOptions {
  /** Records the change as an import, which can be undone. */
  fileName?: string;
  /** Makes the refusal for two prices with one key. Without it, the later corrects the earlier. */
  refuseClash?: (clash: Clash) => Error;
  /** The caller will roll the transaction back. */
  preview?: boolean;
}

const sum = <Item>(items: Item[], count: (item: Item) => number) =>
  items.reduce((total, item) => total + count(item), 0);

function summarise({ id, sources, ...series }: Target): StoreReport['series'][number] {
  const days = sources.flatMap(({ firstDay, lastDay }) => [firstDay, lastDay]).sort();
  return {
    ...series,
    count: sum(sources, ({ count }) => count),
    firstDay: days[0] ?? '',
    lastDay: days.at(-1) ?? '',
    low: toEuros(Math.min(...sources.map(({ lowCents }) => lowCents))),
    high: toEuros(Math.max(...sources.map(({ highCents }) => highCents))),
  };
}

/** The incoming quotes that are held, and the stored ones that they have shown to be spikes. */
async function findHeld(tx: Db, series: SQL, targets: Target[], newSpikes: QuoteKey[]) {
  const inTargets = sql`q.series_id = any(${intArray(targets.map(({ id }) => id))})`;
  const anyHeld = await queryRows(
    tx,
    sql`select from quotes q where ${isHeld} and ${inTargets} limit 1`,
  );
  if (anyHeld.length === 0) return { incoming: [], count: 0, listed: [] };

  const incoming = await queryRows<QuoteKey & { added: boolean; corrected: boolean }>(
    tx,
    sql`
      select q.series_id as "seriesId", s.ms::float8 as time, q.kind,
        s.stored_cents is null as added, s.stored_cents <> s.price_cents as corrected
      from quotes q join staged_quotes s on ${sameKey(series)} where ${isHeld} and ${inTargets}`,
  );
  const keys = [...incoming, ...newSpikes];
  const count = new Set(keys.map(({ seriesId, time, kind }) => `${seriesId} ${time} ${kind}`)).size;
  const among = sql`(q.series_id, q.time, q.kind) in ${keysAsRows(keys)}`;
  return { incoming, count, listed: await listHeld(tx, among, MAX_LISTED_SPIKES) };
}

export async function storeBatches(
  tx: Db,
  copy: Copy,
  context: Context,
  batches: QuoteBatches,
  { fileName, refuseClash, preview = false }: StoreOptions = {},
): Promise<StoreReport & { importId: number | null }> {
  const sources = await stage(tx, copy, batches);
  await takePricesTurn(tx);
  const { targets, leftOut, gradedSeries } = await findTargets(tx, sources);
  const series = stagedSeries(targets);
  if (mayRepeat(targets)) {
    const clash = refuseClash && (await firstClash(tx, series));
    if (clash) throw refuseClash(clash);
    await dropRepeats(tx, series);
  }

  const anyStored = targets.some(({ isNew }) => !isNew);
  const differences = await compare(tx, series, anyStored);
  const added = sum(differences, (difference) => difference.added);
  const corrected = sum(differences, (difference) => difference.corrected);
  let importId = null;
  if (fileName !== undefined && !preview && differences.length > 0) {
    const record = { fileName, importedAt: context.clock(), added, corrected, gradedSeries };
    importId = onlyRow(await tx.insert(priceImports).values(record).returning()).id;
  }
  if (added > 0) await addNew(tx, series, importId);
  if (corrected > 0) await correct(tx, series, importId);
  const { newSpikes, latest } = await derive(tx, differences);
  if (!preview) await publish(tx, context, latest);

  const held = await findHeld(tx, series, targets, newSpikes);
  const summaries = targets.map(summarise);
  const kept = {
    added: added - held.incoming.filter((quote) => quote.added).length,
    corrected: corrected - held.incoming.filter((quote) => quote.corrected).length,
  };
  return {
    importId,
    ...kept,
    unchanged:
      sum(summaries, ({ count }) => count) - kept.added - kept.corrected - held.incoming.length,
    leftOut: sum(leftOut, ({ count }) => count),
    heldBack: held.count,
    leftOutReasons: leftOut,
    spikes: held.listed,
    series: summaries,
  };
}
