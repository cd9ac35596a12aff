// The one way in for tables: CSV, TSV, pasted cells, xlsx and JSON records, told apart by content.
import { buffer, text } from 'node:stream/consumers';
import { atMost, decode, evenChunks, MEGABYTE, peek, type TableSource } from './bytes';
import { delimitedRows } from './delimited';
import { TableError } from './errors';
import { jsonRows } from './json-records';
import { findHeader, HEADER_SEARCH_ROWS, type HeaderScore, type Row } from './rows';
import { workbookSheets } from './workbook';

const SAMPLE_ROWS = 10_000;
const ZIP_SIGNATURE = 'PK\x03\x04';
const JSON_START = /^[^ -~]{0,3}[\s\0]*(?:\{[\s\0]*["}]|\[[\s\0]*[{\]])/;

export interface TableOptions {
  headerScore: HeaderScore;
  /** The file's size. */
  maxMegabytes: number;
  /** JSON and an unpacked workbook are held in memory whole, so they have a limit of their own. */
  maxInMemoryMegabytes: number;
}

export interface Table {
  /** Titles and notes above the header. */
  above: Row[];
  header: Row;
  /** The first rows below the header, from which to settle how a column is written. */
  sample: Row[];
  /** Every row below the header that holds something, the sample included. Read it once. */
  batches: AsyncIterable<Row[]>;
  /** A workbook's other sheets that also hold a table. They are not read. */
  otherSheets: string[];
}

function isSameRow({ cells }: Row, header: Row): boolean {
  return cells[0] === header.cells[0] && header.cells.every((name, at) => name === cells[at]);
}

/** The rows below the header, without the header's repeats that joined files have. */
function bodyOf(rows: Row[], header: Row): Row[] {
  const width = header.cells.length;
  return rows.filter((row) => {
    if (row.line <= header.line || isSameRow(row, header)) return false;
    // An unquoted decimal comma in a comma-separated file would shift every cell after it.
    if (row.cells.length > width && row.cells.slice(width).some(Boolean)) {
      throw new TableError('more_cells_than_columns', { line: row.line });
    }
    return true;
  });
}

function toTable(
  top: Row[],
  all: AsyncIterable<Row[]> | Row[][],
  { headerScore }: TableOptions,
): Table {
  const { header } = findHeader([{ rows: top }], headerScore);
  async function* batches() {
    for await (const rows of all) yield bodyOf(rows, header);
  }
  return {
    above: top.slice(0, top.indexOf(header)),
    header,
    sample: bodyOf(top.slice(0, SAMPLE_ROWS), header),
    batches: batches(),
    otherSheets: [],
  };
}

async function openWorkbook(bytes: Buffer, options: TableOptions): Promise<Table> {
  const sheets = await workbookSheets(bytes, options.maxInMemoryMegabytes);
  const { reading } = findHeader(sheets, options.headerScore);
  const holdsTable = ({ rows }: { rows: Row[] }) =>
    rows.slice(0, HEADER_SEARCH_ROWS).some(({ cells }) => options.headerScore(cells) > 1);
  return {
    ...toTable(reading.rows, [reading.rows], options),
    otherSheets: sheets
      .filter((sheet) => sheet !== reading && holdsTable(sheet))
      .map(({ name }) => name),
  };
}

/** Finds the header and reads the top of the table. Faults, now or later, are `TableError`s. */
export async function openTable(source: TableSource, options: TableOptions): Promise<Table> {
  const bytes = await peek(
    atMost(options.maxMegabytes, evenChunks(source)),
    (chunks) => chunks.reduce((size, { length }) => size + length, 0) >= MEGABYTE,
  );
  const top = Buffer.concat(bytes.top);
  const start = top.toString('latin1', 0, 1000);
  const whole = () => atMost(options.maxInMemoryMegabytes, bytes.all);

  if (start.startsWith(ZIP_SIGNATURE)) return openWorkbook(await buffer(whole()), options);
  if (JSON_START.test(start)) {
    const rows = jsonRows(await text(decode(top, whole())));
    return toTable(rows.slice(0, SAMPLE_ROWS), [rows], {
      ...options,
      headerScore: (cells) => (cells === rows[0]?.cells ? options.headerScore(cells) : 0),
    });
  }
  const rows = await peek(
    delimitedRows(decode(top, bytes.all), options.headerScore),
    (batches) => batches.reduce((count, { length }) => count + length, 0) >= SAMPLE_ROWS,
  );
  return toTable(rows.top.flat(), rows.all, options);
}
