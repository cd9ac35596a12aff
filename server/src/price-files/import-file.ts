import { toEuros } from '@cropprice/core/amounts';
import type { ImportOptions, ImportReport } from '@cropprice/core/prices/operator-schemas';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Clash } from '../market/ingest/merge';
import { storeBatches } from '../market/ingest/store';
import type { TableSource } from '../table-files/bytes';
import { TableError } from '../table-files/errors';
import { readPriceFile } from './read-file';

const refuseClash = ({ firstLine, firstCents, line, priceCents }: Clash) =>
  new TableError('prices_clash', {
    first: firstLine,
    second: line,
    firstPrice: toEuros(firstCents),
    secondPrice: toEuros(priceCents),
  });

/** Stores a whole file or nothing. A dry run does all the same work, and then takes it back. */
export async function importFile(
  context: Context,
  source: TableSource,
  options: ImportOptions,
): Promise<ImportReport> {
  const { fileName, dryRun } = options;
  const { batches, leftOut, ...columns } = await readPriceFile(source, options, context.clock());

  return context.database.withCopy(async (tx, copy) => {
    if (dryRun) await tx.execute(sql`savepoint dry_run`);
    const storeOptions = { fileName, refuseClash, preview: dryRun };
    const stored = await storeBatches(tx, copy, context, batches, storeOptions);
    if (dryRun) await tx.execute(sql`rollback to savepoint dry_run`);

    const leftOutReasons = [...leftOut.values(), ...stored.leftOutReasons];
    if (stored.series.length === 0) {
      const reasons = leftOutReasons.map(
        ({ reason, firstLine }) => `\n  line ${firstLine}: ${reason}`,
      );
      throw new TableError('prices_none', { reasons: reasons.join('') });
    }
    const count = leftOutReasons.reduce((sum, reason) => sum + reason.count, 0);
    return { ...stored, ...columns, leftOutReasons, leftOut: count };
  });
}
