import type { UndoReport } from '@cropprice/core/prices/operator-schemas';
import { eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { Refusal } from '../../http/refusal';
import { marketChanged } from '../cache';
import { priceImports, priceSeries, replacedQuotes } from '../tables';
import { derive } from './derive';
import { changesIn, takePricesTurn } from './quote-sql';

/** Joins a row `q` that holds one of the import's prices to `was`, what that price replaced. */
const replacedBy = (id: number) => sql`
  q.import_id = ${id} and was.replaced_by = ${id}
  and (was.series_id, was.time, was.kind) = (q.series_id, q.time, q.kind)`;
const asItWas = sql`price_cents = was.price_cents, import_id = was.import_id, accepted = was.accepted`;

/** Undoing a later import must not bring this one's prices back. */
async function forgetInLaterImports(tx: Db, id: number): Promise<void> {
  await tx.execute(sql`
    update replaced_quotes q set ${asItWas} from replaced_quotes was where ${replacedBy(id)}`);
  await tx.delete(replacedQuotes).where(eq(replacedQuotes.importId, id));
}

/** Removes what an import added and restores what it corrected, but for prices corrected since. */
export async function undoImport(tx: Db, context: Context, id: number): Promise<UndoReport> {
  await takePricesTurn(tx);
  const [record] = await tx.select().from(priceImports).where(eq(priceImports.id, id));
  if (!record) throw new Refusal(404, 'import_unknown', { id });
  if (record.undoneAt) throw new Refusal(409, 'import_undone', { id });

  await forgetInLaterImports(tx, id);
  const restored = await changesIn(
    tx,
    sql`
      update quotes q set ${asItWas} from replaced_quotes was where ${replacedBy(id)}
      returning q.series_id, q.time`,
  );
  const removed = await changesIn(
    tx,
    sql`delete from quotes where import_id = ${id} returning series_id, time`,
  );
  await tx.delete(replacedQuotes).where(eq(replacedQuotes.replacedBy, id));
  await tx.update(priceImports).set({ undoneAt: context.clock() }).where(eq(priceImports.id, id));

  const latestFirst = [...restored, ...removed].sort((a, b) => b.since - a.since);
  const earliestOfSeries = new Map(latestFirst.map((change) => [change.seriesId, change]));
  const { latest } = await derive(tx, [...earliestOfSeries.values()]);
  await tx.delete(priceSeries).where(isNull(priceSeries.latestTime));
  const ungraded = await tx
    .update(priceSeries)
    .set({ grade: null })
    .where(inArray(priceSeries.id, record.gradedSeries))
    .returning();

  // A price that comes back is no news, so no alert fires.
  const cropTypes = [...latest, ...ungraded].map(({ cropType }) => cropType);
  await marketChanged(tx, context, cropTypes);
  const total = (changes: typeof removed) => changes.reduce((sum, { count }) => sum + count, 0);
  return { removed: total(removed), restored: total(restored) };
}
