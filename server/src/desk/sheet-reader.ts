import { type BidFields, bidFields, type BidValues, toBidValues } from '@cropprice/core/bids/input';
import {
  MAX_SHEET_MEGABYTES,
  MAX_SHEET_PRICES,
  MAX_UNPACKED_SHEET_MEGABYTES,
  type SheetReport,
} from '@cropprice/core/desk/schemas';
import { isProblemCode } from '@cropprice/core/problems/index';
import { findCrop } from '../table-files/crop-cells';
import { findMonthFirstDate, holdsNumericDate } from '../table-files/day-order';
import { TableError } from '../table-files/errors';
import type { Row } from '../table-files/rows';
import { openTable, type Table } from '../table-files/table';
import { findLayout, sheetHeaderScore, type SheetLayout } from './sheet-columns';
import { type Draft, draftReader } from './sheet-rows';

export interface SheetEntry extends Omit<Draft, 'fields'> {
  values: BidValues;
}

/** A sheet as read, which has not yet been held against the date or the stored bids. */
export interface Sheet {
  entries: SheetEntry[];
  faults: TableError[];
  hasTransport: boolean;
  ignored: SheetReport['ignored'];
}

const tooLong = () => new TableError('sheet_too_long', { limit: MAX_SHEET_PRICES });

async function allRows({ batches }: Table): Promise<Row[]> {
  let rows: Row[] = [];
  for await (const batch of batches) {
    rows = rows.concat(batch);
    if (rows.length > MAX_SHEET_PRICES) throw tooLong();
  }
  return rows;
}

/** Refused whole: a buyer who corrected only `10/31/2029` would publish `11/03/2029` as March. */
function requireDayFirst({ above, header }: Table, rows: Row[], { positions }: SheetLayout): void {
  const dateColumns = [...positions.month, ...positions.expiry];
  const dependsOnOrder = rows.some(({ cells }) =>
    dateColumns.some((at) => holdsNumericDate(cells[at] ?? '')),
  );
  const evidence = dependsOnOrder && findMonthFirstDate([...above, header, ...rows]);
  if (evidence) throw new TableError('sheet_month_first', evidence);
}

/** A footnote, a heading or a row of units: it names no crop, and has one cell or no figure. */
function isRemark({ cells }: Row): boolean {
  const filled = cells.filter(Boolean);
  const text = filled.join(' ');
  return (filled.length === 1 || !/\d/.test(text)) && !findCrop(text);
}

function addEntry(sheet: Sheet, { fields, ...entry }: Draft, defaultExpiry: string | undefined) {
  const checked = bidFields.safeParse({ ...fields, expiresAt: fields.expiresAt ?? defaultExpiry });
  if (checked.success) sheet.entries.push({ ...entry, values: toBidValues(checked.data) });
  for (const { path, message } of checked.error?.issues ?? []) {
    const field = path[0] as keyof BidFields;
    const code = isProblemCode(message) ? message : 'invalid';
    const lacksExpiry = field === 'expiresAt' && code === 'required';
    sheet.faults.push(entry.faultAt(field, lacksExpiry ? 'sheet_expiry_missing' : code));
  }
}

/** Collects the faults of every row. A fault of the file as a whole is thrown. */
export async function readSheet(bytes: Uint8Array, defaultExpiry?: string): Promise<Sheet> {
  const table = await openTable(bytes, {
    headerScore: sheetHeaderScore,
    maxMegabytes: MAX_SHEET_MEGABYTES,
    maxInMemoryMegabytes: MAX_UNPACKED_SHEET_MEGABYTES,
  });
  const layout = findLayout(table);
  if (layout.positions.expiry.length === 0 && !defaultExpiry) {
    throw new TableError('sheet_expiry_missing');
  }
  const rows = await allRows(table);
  requireDayFirst(table, rows, layout);

  const sheet: Sheet = {
    entries: [],
    faults: [],
    hasTransport: layout.positions.transport.length > 0,
    ignored: { columns: layout.unknownColumns, lines: [], sheets: table.otherSheets },
  };
  const draftsOf = draftReader(table, layout, sheet.faults);
  for (const row of rows) {
    if (isRemark(row)) sheet.ignored.lines.push(row.line);
    else for (const draft of draftsOf(row)) addEntry(sheet, draft, defaultExpiry);
    // A grid's row gives many prices, or as many faults.
    if (Math.max(sheet.entries.length, sheet.faults.length / 10) > MAX_SHEET_PRICES)
      throw tooLong();
  }
  if (sheet.entries.length + sheet.faults.length === 0) throw new TableError('sheet_no_prices');
  return sheet;
}
