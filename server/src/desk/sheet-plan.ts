// What applying a sheet would do to a buyer's bids. The preview and the real thing share it.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { type Cents, toEuros } from '@cropprice/core/amounts';
import { isOpenAt } from '@cropprice/core/bids/expiry';
import { bidKey } from '@cropprice/core/bids/identity';
import { bidFaults, type BidValues } from '@cropprice/core/bids/input';
import {
  PREVIEW_LENGTH,
  sheetChanges,
  type SheetReport,
  type SheetRow,
} from '@cropprice/core/desk/schemas';
import { findUnusual } from '@cropprice/core/desk/unusual';
import { toBid } from '../bids/bids';
import { type BidToSave, revise } from '../bids/revision';
import type { BidRow } from '../bids/tables';
import { TableError } from '../table-files/errors';
import type { Sheet, SheetEntry } from './sheet-reader';

export interface Desk {
  buyerId: string;
  /** The buyer's bids that are open, or that a row could bring back. */
  stored: BidRow[];
  marketPriceOf: (bid: BidValues) => Cents | null;
  now: Date;
}

export interface SheetPlan {
  save: BidToSave[];
  missingIds: string[];
  report: SheetReport;
}

/** The bids under each key, the likeliest to be meant first: open before ended, then the newest. */
function candidatesByKey({ stored, now }: Desk): Map<string, BidRow[]> {
  const byKey = new Map<string, BidRow[]>();
  const ranked = stored.toSorted(
    (a, b) =>
      +isOpenAt(b, now) - +isOpenAt(a, now) ||
      +b.createdAt - +a.createdAt ||
      a.id.localeCompare(b.id),
  );
  for (const row of ranked) {
    const key = bidKey(row);
    const rows = byKey.get(key) ?? [];
    byKey.set(key, rows);
    rows.push(row);
  }
  return byKey;
}

/** Each bid once. Saying the same thing twice is harmless; saying two things is a fault. */
function distinctEntries(entries: SheetEntry[], faults: TableError[]): Map<string, SheetEntry> {
  const byKey = new Map<string, SheetEntry>();
  for (const entry of entries) {
    const key = bidKey(entry.values);
    const first = byKey.get(key);
    if (!first) byKey.set(key, entry);
    else if (!isDeepStrictEqual({ ...first.values, site: '' }, { ...entry.values, site: '' })) {
      faults.push(
        new TableError('sheet_bid_repeated', { line: entry.line, otherLine: first.line }),
      );
    }
  }
  return byKey;
}

function toRow(line: number, values: BidToSave, former: BidRow | undefined, desk: Desk): SheetRow {
  const { row, changed } = revise(desk.buyerId, values, former, desk.now);
  const wasOpen = former !== undefined && isOpenAt(former, desk.now);
  return {
    line,
    change: !wasOpen ? 'new' : changed ? 'changed' : 'unchanged',
    bid: toBid(row, desk.now),
    formerNetEurT: former ? toEuros(former.netCents) : null,
    unusual: findUnusual(values, former?.priceCents ?? null, desk.marketPriceOf(values)),
  };
}

function toReport(rows: SheetRow[], faults: TableError[], missing: number, { ignored }: Sheet) {
  const count = (test: (row: SheetRow) => unknown) => rows.filter(test).length;
  const rank = (row: SheetRow) => (row.unusual ? -1 : sheetChanges.indexOf(row.change));
  return {
    counts: {
      new: count(({ change }) => change === 'new'),
      changed: count(({ change }) => change === 'changed'),
      unchanged: count(({ change }) => change === 'unchanged'),
      unusual: count(({ unusual }) => unusual),
      faults: faults.length,
      missing,
    },
    rows: rows.toSorted((a, b) => rank(a) - rank(b)).slice(0, PREVIEW_LENGTH),
    faults: faults
      .toSorted((a, b) => Number(a.values?.line) - Number(b.values?.line))
      .slice(0, PREVIEW_LENGTH)
      .map(({ code, values = {}, message }) => ({ code, values, message })),
    ignored: { ...ignored, lines: ignored.lines.slice(0, PREVIEW_LENGTH) },
  };
}

export function planSheet(sheet: Sheet, desk: Desk): SheetPlan {
  const faults = [...sheet.faults];
  const candidates = candidatesByKey(desk);
  const save: BidToSave[] = [];
  const rows: SheetRow[] = [];

  for (const [key, { line, values, faultAt }] of distinctEntries(sheet.entries, faults)) {
    const former = candidates.get(key)?.shift();
    const bid = { ...values, id: former?.id ?? randomUUID() };
    // A sheet of prices alone must not wipe the deductions, which would raise every net.
    if (former && !sheet.hasTransport) bid.deductionCents = former.deductionCents;
    const broken = bidFaults(bid, desk.now);
    faults.push(...broken.map(({ path, message }) => faultAt(path, message)));
    if (broken.length > 0) continue;
    save.push(bid);
    rows.push(toRow(line, bid, former, desk));
  }

  const missingIds = [...candidates.values()]
    .flat()
    .filter((row) => isOpenAt(row, desk.now))
    .map(({ id }) => id);
  return { save, missingIds, report: toReport(rows, faults, missingIds.length, sheet) };
}
