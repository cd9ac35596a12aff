import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { MEGABYTE } from './bytes';
import { TableError } from './errors';
import { addRow, type Row } from './rows';
import { cellText } from './typed-cells';

const MAX_SHEET_ROWS = 2 ** 20;
/** Deflate packs at most a thousand to one, so one step cannot overshoot the limit by much. */
const UNPACK_STEP_BYTES = 2 ** 13;
/** A filled cell takes more XML than this; the reader also builds every empty one around it. */
const BYTES_PER_CELL = 8;

/** Counts what really comes out, since an archive's stated sizes can be wrong. */
function unpack(bytes: Buffer, maxBytes: number): [name: string, xml: string][] {
  const files = new Map<string, Uint8Array[]>();
  let size = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.(xml|rels)$/i.test(entry.name)) return;
    const parts: Uint8Array[] = [];
    files.set(entry.name, parts);
    entry.ondata = (error, part) => {
      if (error) throw error;
      size += part.length;
      parts.push(part);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += UNPACK_STEP_BYTES) {
    const end = at + UNPACK_STEP_BYTES;
    unzip.push(bytes.subarray(at, end), end >= bytes.length);
    if (size > maxBytes) throw new TableError('workbook_too_large');
  }
  return [...files].map(([name, parts]) => [name, Buffer.concat(parts).toString('latin1')]);
}

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The cells of the rectangles that the sheets span: one stray value far out makes millions. */
function spannedCells(xml: string): number {
  let cells = 0;
  for (const sheet of xml.split(/<(?:\w+:)?sheetData\b/)) {
    let [height, width] = [0, 1];
    for (const [, letters, row, end] of sheet.matchAll(/\sr=["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g)) {
      height = Math.max(height, Number(row));
      if (letters && !end) width = Math.max(width, columnNumber(letters));
    }
    cells += height > MAX_SHEET_ROWS ? Infinity : height * width;
  }
  return cells;
}

/** The reader takes a failed formula for an empty cell. As text, `#REF!` is seen and refused. */
const withErrorsAsText = (xml: string) => xml.replaceAll(' t="e"', ' t="str"');

async function readSheets(bytes: Buffer, maxBytes: number) {
  // Loaded on first use: it would slow the start of every command.
  const { default: readXlsxFile } = await import('read-excel-file/node');
  try {
    const files = unpack(bytes, maxBytes);
    if (spannedCells(files.map(([, xml]) => xml).join('')) > maxBytes / BYTES_PER_CELL) {
      throw new TableError('workbook_too_large');
    }
    const checked = files.map(
      ([name, xml]) => [name, Buffer.from(withErrorsAsText(xml), 'latin1')] as const,
    );
    return await readXlsxFile(Buffer.from(zipSync(Object.fromEntries(checked), { level: 0 })));
  } catch (error) {
    throw error instanceof TableError ? error : new TableError('workbook_unreadable');
  }
}

export async function workbookSheets(bytes: Buffer, unpackedMegabytes: number) {
  return (await readSheets(bytes, unpackedMegabytes * MEGABYTE)).map(({ sheet, data }) => {
    const rows: Row[] = [];
    data.forEach((values, index) => addRow(rows, index + 1, values.map(cellText)));
    return { name: sheet, rows };
  });
}
