import { type Cents, toCents } from '@cropprice/core/amounts';
import { MAX_PRICE_EUR_T } from '@cropprice/core/fields';
import { futureTest } from '@cropprice/core/prices/moments';
import { type ImportOptions, MAX_FILE_MEGABYTES } from '@cropprice/core/prices/operator-schemas';
import type { LeftOut } from '@cropprice/core/prices/schemas';
import type { NewQuote } from '../market/ingest/staging';
import type { TableSource } from '../table-files/bytes';
import { columnReader, placeOf, repeatedColumn } from '../table-files/columns';
import { TableError } from '../table-files/errors';
import { amountReader } from '../table-files/number-cells';
import type { Row } from '../table-files/rows';
import { openTable, type Table } from '../table-files/table';
import { findLayout, headerScore, type Layout } from './layout';
import { rowDates } from './moments';
import { optionsLabel } from './options';
import { columnProducts, rowLabels } from './products';

const MAX_PRICES_PER_FILE = 3_000_000;
const MAX_IN_MEMORY_MEGABYTES = 40;
const MAX_REASONS = 30;
const TOTALS = /^(?:total|moyenne|average|mean|min|max)/i;

function openPriceTable(source: TableSource, options: ImportOptions): Promise<Table> {
  return openTable(source, {
    headerScore: headerScore(options),
    maxMegabytes: MAX_FILE_MEGABYTES,
    maxInMemoryMegabytes: MAX_IN_MEMORY_MEGABYTES,
  }).catch((error: unknown) => {
    const lacksHeader = error instanceof TableError && error.code === 'header_not_found';
    throw lacksHeader ? new TableError('date_column_missing') : error;
  });
}

function centsReader({ header, sample }: Table, { priceColumns }: Layout) {
  const positions = priceColumns.map(({ position }) => position);
  const readAmount = amountReader(sample, positions);
  function readCents(text: string): Cents {
    const euros = readAmount(text);
    if (euros < 0 || euros > MAX_PRICE_EUR_T) throw new TableError('price_range');
    return toCents(euros);
  }
  return (position: number) => columnReader(header, [position], readCents);
}

/** "Blé rendu Rouen" and "Blé FOB Rouen" would overwrite each other. */
function requireDistinct(header: Row, { priceColumns }: Layout, year: number): void {
  const seen = new Map<string, number>();
  for (const { position, label } of priceColumns) {
    const identity = JSON.stringify({ ...label, maturityIn: label.maturityIn?.(year) });
    const first = seen.get(identity);
    if (first !== undefined) throw repeatedColumn(header, first, position);
    seen.set(identity, position);
  }
}

/** Opens a file of prices. `leftOut` fills as `batches` is read, and any fault is thrown then. */
export async function readPriceFile(source: TableSource, options: ImportOptions, now: Date) {
  const given = optionsLabel(options);
  const table = await openPriceTable(source, options);
  const { header } = table;
  const layout = findLayout(table, options);
  requireDistinct(header, layout, now.getUTCFullYear());

  const labelOf = rowLabels(header, layout, options);
  const dateOf = rowDates(table, layout, options);
  const isInFuture = futureTest(now);
  const centsAt = centsReader(table, layout);
  const columns = layout.priceColumns.map(({ position, label }) => ({
    position,
    centsOf: centsAt(position),
    productOf: columnProducts(label, given),
  }));

  const leftOut = new Map<string, LeftOut>();
  function leaveOut(why: string, { line }: Row): void {
    const reason = leftOut.has(why) || leftOut.size < MAX_REASONS ? why : 'other reasons';
    const entry = leftOut.get(reason) ?? { reason, count: 0, firstLine: line };
    entry.count += 1;
    leftOut.set(reason, entry);
  }

  function addQuotes(quotes: NewQuote[], row: Row): void {
    const { line, cells } = row;
    // Notes under the table end here, whatever their other cells hold.
    if (layout.isLong && !columns.some(({ position }) => cells[position]))
      return leaveOut('no price', row);
    if (!/\d/.test(cells[layout.datePosition] ?? '') && cells.some((cell) => TOTALS.test(cell))) {
      return leaveOut('a row of totals', row);
    }
    const label = labelOf(row);
    if (label.leftOut) return leaveOut(label.leftOut, row);
    for (const { centsOf, productOf } of columns) {
      const priceCents = centsOf(row);
      if (!priceCents) {
        // Blanks are normal in a wide file. Sources also write 0 where there was no price.
        if (priceCents === 0) leaveOut('a price of 0', row);
        else if (layout.isLong) leaveOut('no price', row);
        continue;
      }
      const date = dateOf(row);
      const product = productOf(label, date.year, line);
      const moment = date.on(product.market);
      if (isInFuture(product.market, moment)) {
        throw new TableError('quote_in_future', placeOf(header, row, layout.datePosition));
      }
      quotes.push({ product, moment, priceCents, line });
    }
  }

  async function* batches() {
    let count = 0;
    for await (const rows of table.batches) {
      const quotes: NewQuote[] = [];
      for (const row of rows) if (row.line !== layout.unitsLine) addQuotes(quotes, row);
      count += quotes.length;
      if (count > MAX_PRICES_PER_FILE) {
        throw new TableError('prices_too_many', { limit: MAX_PRICES_PER_FILE });
      }
      yield quotes;
    }
  }

  return {
    batches: batches(),
    leftOut,
    priceColumns: layout.priceColumns.map(({ position }) => header.cells[position] ?? ''),
    unreadColumns: layout.unread,
    unreadSheets: table.otherSheets,
  };
}
