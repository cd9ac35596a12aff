import { toEuros } from '../amounts';
import type { Language } from '../language';
import type { History } from './history';
import type { HistoryQuery } from './schemas';

const HEADER = ['date', 'market', 'crop', 'series', 'price', 'kind', 'contract'];

/** The marks that a spreadsheet set to each language expects. */
const marks = { en: { field: ',', decimal: '.' }, fr: { field: ';', decimal: ',' } };

// The apostrophe keeps a spreadsheet from running a place's name as a formula.
function textCell(text: string): string {
  const inert = /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
  return /[",;\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

/** A series as a file to share. The byte order mark makes Excel read its accents. */
export function historyAsCsv(
  { market, cropType, series }: Pick<HistoryQuery, 'market' | 'cropType' | 'series'>,
  { unit, points }: Pick<History, 'unit' | 'points'>,
  language: Language,
): string {
  const { field, decimal } = marks[language];
  const rows = points.map(({ time, day, cents, kind, maturity }) => [
    unit === 'day' ? day : new Date(time).toISOString(),
    market,
    cropType,
    textCell(series),
    toEuros(cents).toFixed(2).replace('.', decimal),
    market === 'futures' ? kind : '',
    maturity ?? '',
  ]);
  return `\ufeff${[HEADER, ...rows].map((row) => `${row.join(field)}\r\n`).join('')}`;
}
