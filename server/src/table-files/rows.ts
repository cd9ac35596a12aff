import { TableError } from './errors';

export const MAX_COLUMNS = 500;
export const MAX_CELL_LENGTH = 2000;
/** Rows that hold something, counted from the top, among which the header must stand. */
export const HEADER_SEARCH_ROWS = 30;

export interface Row {
  /** As an editor or a spreadsheet numbers it, from 1. */
  line: number;
  /** Trimmed. A row may be shorter than its header. */
  cells: string[];
}

/** How much a row looks like the header, such as its count of known names. 0 is not at all. */
export type HeaderScore = (cells: string[]) => number;

/** Trims the cells in place and adds them as a row, unless they are all empty. */
export function addRow(rows: Row[], line: number, cells: string[]): void {
  let width = 0;
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index]?.trim() ?? '';
    if (cell.length > MAX_CELL_LENGTH) {
      throw new TableError('cell_too_long', { line, limit: MAX_CELL_LENGTH });
    }
    if (cell) width = index + 1;
    cells[index] = cell;
  }
  if (width > MAX_COLUMNS) throw new TableError('too_many_columns', { line, limit: MAX_COLUMNS });
  if (width > 0) rows.push({ line, cells });
}

/** Of several readings of a file, the one with the likeliest header; the earliest on a tie. */
export function findHeader<Reading extends { rows: Row[] }>(
  readings: Reading[],
  scoreOf: HeaderScore,
): { reading: Reading; header: Row } {
  let best: { reading: Reading; header: Row; score: number } | undefined;
  for (const reading of readings) {
    for (const header of reading.rows.slice(0, HEADER_SEARCH_ROWS)) {
      const score = scoreOf(header.cells);
      if (score > (best?.score ?? 0)) best = { reading, header, score };
    }
  }
  if (best) return best;
  throw new TableError(
    readings.some(({ rows }) => rows.length) ? 'header_not_found' : 'file_empty',
  );
}
