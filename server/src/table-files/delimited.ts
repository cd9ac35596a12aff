// CSV, TSV and pasted cells, read block by block so that memory stays flat.
import { CsvError, parse } from 'csv-parse/sync';
import { TableError } from './errors';
import { addRow, findHeader, type HeaderScore, MAX_CELL_LENGTH, type Row } from './rows';

const SEPARATORS = [';', '\t', ',', '|'];
const DECLARED_SEPARATOR = /^"?sep=(.)"?\W*\n/i;
const HEADER_SEARCH_LINES = 200;
const MAX_ROW_LENGTH = 2 ** 17;

const countLineBreaks = (text: string) => (text.includes('\n') ? text.split('\n').length - 1 : 0);

/** Refuses binary content, and bytes that were not in the file's encoding. */
function requireText(text: string, firstLine: number): void {
  const at = text.search(/[\0\ufffd]/);
  if (at < 0) return;
  throw new TableError('file_not_text', { line: firstLine + countLineBreaks(text.slice(0, at)) });
}

/** The records up to the first faulty quotation mark, and the parser's word for that fault. */
function parseQuoted(text: string, delimiter: string): { records: string[][]; fault?: string } {
  const options = {
    delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
  };
  try {
    return { records: parse(text, options) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const to = Number(error.records);
    return { records: to > 0 ? parse(text, { ...options, to }) : [], fault: error.code };
  }
}

/** Turns blocks of whole lines into rows. A quoted cell may run on into the next block. */
class RowSplitter {
  private line = 1;
  private unfinished = '';

  constructor(private readonly separator: string) {}

  take(block: string): Row[] {
    const text = this.unfinished + block;
    requireText(text, this.line);
    const rows: Row[] = [];
    if (text.includes('"')) this.addQuoted(rows, text);
    else this.addPlain(rows, text);
    return rows;
  }

  finish(): void {
    if (this.unfinished) throw new TableError('quote_mark_unclosed', { line: this.line });
  }

  // Without quotation marks there is nothing to parse, and splitting is five times faster.
  private addPlain(rows: Row[], text: string) {
    for (const line of text.slice(0, -1).split('\n')) {
      addRow(rows, this.line++, line.split(this.separator));
    }
  }

  private addQuoted(rows: Row[], text: string) {
    const firstLine = this.line;
    const { records, fault } = parseQuoted(text, this.separator);
    for (const cells of records) {
      const { line } = this;
      this.line += cells.reduce((lines, cell) => lines + countLineBreaks(cell), 1);
      addRow(rows, line, cells);
    }
    const unread = fault ? text.split('\n').slice(this.line - firstLine) : [];
    this.unfinished = unread.join('\n');
    if (fault !== 'CSV_QUOTE_NOT_CLOSED' || this.unfinished.length > MAX_ROW_LENGTH) this.finish();
  }
}

/** Regroups text into blocks of whole lines, each line ending in `\n`. */
async function* wholeLines(texts: AsyncIterable<string>): AsyncGenerator<string> {
  const withPlainEnds = (text: string) => text.replace(/\r\n?/g, '\n');
  let rest = '';
  for await (const chunk of texts) {
    const text = rest + chunk;
    // A carriage return at the very end may be the first half of a pair.
    const end = Math.max(text.lastIndexOf('\n'), text.slice(0, -1).lastIndexOf('\r')) + 1;
    rest = text.slice(end);
    if (end > 0) yield withPlainEnds(text.slice(0, end));
    if (rest.length > MAX_ROW_LENGTH) {
      throw new TableError('cell_too_long', { limit: MAX_CELL_LENGTH });
    }
  }
  if (rest) yield withPlainEnds(`${rest}\n`);
}

/** The separator is the one that reveals the header, so decimal commas and titles cannot mislead. */
function findSeparator(top: string, scoreOf: HeaderScore): string {
  requireText(top, 1);
  const declared = DECLARED_SEPARATOR.exec(top)?.[1];
  if (declared) return declared;
  const lines = top
    .replaceAll('"', '')
    .split('\n', HEADER_SEARCH_LINES)
    .filter((line) => /[^\s;,|]/.test(line));
  const readings = SEPARATORS.map((separator) => ({
    separator,
    rows: lines.map((line) => ({
      line: 0,
      cells: line.split(separator).map((cell) => cell.trim()),
    })),
  }));
  // Of separators that score alike, as when a wrong one leaves the line whole, the busiest wins.
  const scoreWithWidth: HeaderScore = (cells) => {
    const score = scoreOf(cells);
    return score && score + cells.length / 1e6;
  };
  return findHeader(readings, scoreWithWidth).reading.separator;
}

export async function* delimitedRows(
  texts: AsyncIterable<string>,
  scoreOf: HeaderScore,
): AsyncGenerator<Row[]> {
  let splitter;
  for await (const block of wholeLines(texts)) {
    splitter ??= new RowSplitter(findSeparator(block, scoreOf));
    yield splitter.take(block);
  }
  splitter?.finish();
}
