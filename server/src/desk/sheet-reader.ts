import { type BidFields, bidFields, type BidValues, toBidValues } from '@cropprice/core/bids/input';
import {
  MAX_SHEET_MEGABYTES,
  MAX_SHEET_PRICES,
  MAX_UNPACKED_SHEET_MEGABYTES,
  type SheetReport,
} from '@cropprice/core/desk/schemas';
import { isProblemCode } from '@cropprice/core/problems/index';
import { findCrop } from '../table-files/crop-cells';
import { TableError } from '../table-files/errors';
import type { Row } from '../table-files/rows';
import { openTable } from '../table-files/table';
import { findLayout, sheetHeaderScore } from './sheet-columns';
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
  const sheet: Sheet = {
    entries: [],
    faults: [],
    hasTransport: layout.positions.transport.length > 0,
    ignored: { columns: layout.unknownColumns, lines: [], sheets: table.otherSheets },
  };
  const draftsOf = draftReader(table, layout, sheet.faults);

  let rowCount = 0;
  for await (const rows of table.batches) {
    for (const row of rows) {
      if (isRemark(row)) sheet.ignored.lines.push(row.line);
      else for (const draft of draftsOf(row)) addEntry(sheet, draft, defaultExpiry);
      // Each row can have several faults, so a sheet that is all wrong is cut short too.
      if (Math.max(++rowCount, sheet.entries.length, sheet.faults.length / 10) > MAX_SHEET_PRICES) {
        throw new TableError('sheet_too_long', { limit: MAX_SHEET_PRICES });
      }
    }
  }
  if (sheet.entries.length + sheet.faults.length === 0) throw new TableError('sheet_no_prices');
  return sheet;
}
