// What the `prices` commands print.
import { type Day, daysBetween } from '@cropprice/core/dates';
import type {
  ImportReport,
  PriceImport,
  SeriesStatus,
} from '@cropprice/core/prices/operator-schemas';
import type { HeldQuote } from '@cropprice/core/prices/schemas';
import type { PriceGrade, SeriesName } from '@cropprice/core/prices/series';

const MAX_SERIES_IN_REPORT = 30;

const count = (value: number) => value.toLocaleString('en');
const euros = (price: number | null) => price?.toFixed(2) ?? '—';
/** `8 Mar 2026`, which shows at once a day and a month that were read the wrong way round. */
const inWords = (day: Day) =>
  new Date(day).toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
const toMinute = (time: string) => `${time.slice(0, 10)} ${time.slice(11, 16)} UTC`;
const nameOf = ({ market, cropType, name, grade }: SeriesName & { grade?: PriceGrade | null }) =>
  `${market} ${cropType} ${name}${grade ? ` (${grade})` : ''}`;

/** Text from a file may hold control characters, which a terminal would obey. */
const printable = (text: string) => text.replace(/\p{Cc}/gu, ' ');

function table(header: string[], rows: string[][]): string {
  const lines = [header, ...rows].map((cells) => cells.map(printable));
  const widths = header.map((_, at) => Math.max(...lines.map((cells) => cells[at]?.length ?? 0)));
  const aligned = (cells: string[]) => cells.map((cell, at) => cell.padEnd(widths[at] ?? 0));
  return lines.map((cells) => `  ${aligned(cells).join('  ').trimEnd()}`).join('\n');
}

export const heldTable = (held: HeldQuote[]): string =>
  table(
    ['Id', 'Series', 'Date', 'Price', 'Before', 'After'],
    held.map((quote) => [
      quote.id,
      nameOf(quote),
      quote.kind === 'trade' ? quote.time : quote.day,
      ...[quote.price, quote.previousPrice, quote.nextPrice].map(euros),
    ]),
  );

export const importsTable = (imports: PriceImport[]): string =>
  table(
    ['Import', 'When', 'File', 'New', 'Corrected', 'Undone'],
    imports.map(({ id, importedAt, fileName, added, corrected, undoneAt }) => [
      String(id),
      toMinute(importedAt),
      fileName,
      count(added),
      count(corrected),
      undoneAt ? toMinute(undoneAt) : '',
    ]),
  );

function gapsText({ gaps }: SeriesStatus): string {
  const length = ({ after, until }: (typeof gaps)[number]) => daysBetween(after, until);
  const [longest] = [...gaps].sort((a, b) => length(b) - length(a));
  return longest ? `${gaps.length}, longest ${longest.after} to ${longest.until}` : 'none';
}

export const statusTable = (all: SeriesStatus[]): string =>
  table(
    ['Series', 'Days', 'From', 'To', 'Latest', 'Age', 'Held', 'Gaps'],
    all.map((series) => [
      nameOf(series),
      count(series.days),
      series.firstDay,
      series.lastDay,
      euros(series.latestPrice),
      series.expired ? 'expired' : `${series.ageDays} d`,
      count(series.held),
      gapsText(series),
    ]),
  );

const andMore = (total: number, shown: number) =>
  total > shown ? `\n  and ${count(total - shown)} more` : '';

function seriesText({ series }: ImportReport): string {
  const rows = series
    .slice(0, MAX_SERIES_IN_REPORT)
    .map((one) => [
      nameOf(one),
      count(one.count),
      inWords(one.firstDay),
      inWords(one.lastDay),
      euros(one.low),
      euros(one.high),
      one.isNew ? 'new series' : '',
    ]);
  const header = ['Series', 'Rows', 'From', 'To', 'Low', 'High', ''];
  return table(header, rows) + andMore(series.length, rows.length);
}

function sourcesText({ priceColumns, unreadColumns, unreadSheets }: ImportReport): string {
  const lists = {
    'Prices read from': priceColumns,
    'Columns not read': unreadColumns,
    'Sheets not read': unreadSheets,
  };
  return Object.entries(lists)
    .filter(([, names]) => names.length > 0)
    .map(([title, names]) => printable(`${title}: ${names.join('; ')}`))
    .join('\n');
}

function outcomeText({ importId }: ImportReport, dryRun: boolean): string {
  if (dryRun) return 'This was a dry run: nothing was stored.';
  if (importId === null) return 'Nothing changed.';
  return `To take this import back: cropprice prices undo ${importId}`;
}

export function importReportText(report: ImportReport, dryRun: boolean): string {
  const { added, corrected, unchanged, leftOut, heldBack, leftOutReasons, spikes } = report;
  const reasons = leftOutReasons.map((one) => [count(one.count), `${one.firstLine}`, one.reason]);
  const held = heldTable(spikes) + andMore(heldBack, spikes.length);
  const howToAccept = dryRun ? '' : '\nIf one is real: cropprice prices accept ID';
  return [
    sourcesText(report),
    seriesText(report),
    leftOut > 0 && `Left out:\n${table(['Rows', 'First line', 'Why'], reasons)}`,
    heldBack > 0 && `Held back as spikes, and not charted:\n${held}${howToAccept}`,
    `${count(added)} added, ${count(corrected)} corrected, ${count(unchanged)} unchanged, ` +
      `${count(leftOut)} left out, ${count(heldBack)} held back.\n${outcomeText(report, dryRun)}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
