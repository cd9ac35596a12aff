// Which column holds what. A long file has one column of prices; a wide one has a column for each
// maturity or place. In both, other columns can say more about each row's series.
import type { ImportOptions } from '@cropprice/core/prices/operator-schemas';
import { fold } from '@cropprice/core/text';
import { columnReader, findColumns, headerKey, knownNames, placeOf } from '../table-files/columns';
import { readMonth } from '../table-files/date-cells';
import { TableError } from '../table-files/errors';
import type { HeaderScore, Row } from '../table-files/rows';
import type { Table } from '../table-files/table';
import { describe, type Label } from './labels';

const names = (list: string) => list.split(', ');

/** Where a file has several of a field's columns, the name listed first wins. */
const COLUMN_NAMES = {
  date: names(
    'end date, week end, week ending, date fin, date de fin, fin de semaine, price date, trade date, trading date, date de cotation, date cotation, date de séance, date, dates, jour, day, séance, datetime, date time, date heure, date et heure, timestamp, horodatage, time',
  ),
  clock: names('heure, time, hour'),
  settlement: names(
    'settlement, settlement price, settle, settl, compensation, cours de compensation, prix de compensation, close, closing price, clôture, cours de clôture',
  ),
  price: names(
    'price, prix, cours, cotation, last, last price, dernier, dernier cours, value, valeur',
  ),
  crop: names(
    'crop, crop type, culture, product name, product, produit, céréale, espèce, commodity',
  ),
  grade: names('grade, qualité, quality'),
  contract: names('contract code, contract, contrat, code contrat, symbol, symbole, ticker'),
  maturity: names('maturity, échéance, maturité, contract month, delivery month, delivery'),
  market: names('market, marché, market name'),
  place: names('place, place de cotation, lieu, lieu de cotation, port, location, site, region'),
  series: names('series, série'),
  stage: names('stage, stage name, market stage, stade'),
  country: names('member state code, country code, country, pays, member state name'),
  currency: names('currency, devise, monnaie'),
  unit: names('unit, unité'),
  kind: names('kind'),
};
export type Field = keyof typeof COLUMN_NAMES;

export const OTHER_UNIT = /[$£]|\b(?:usd|gbp|kg|100 ?kg|quintal|quintaux|bu|bushels?)\b|\/ ?q/i;

export interface PriceColumn {
  position: number;
  label: Label;
}

export interface Layout {
  columns: Record<Field, number[]>;
  datePosition: number;
  priceColumns: PriceColumn[];
  isLong: boolean;
  /** The prices are called settlements or closes, so a time beside them does not make trades. */
  holdsSettlements: boolean;
  /** The line under the header, when it gives the columns' units. */
  unitsLine?: number;
  unread: string[];
}

const givenNames = (options: ImportOptions): Partial<Record<Field, string>> => ({
  date: options.dateColumn,
  price: options.priceColumn,
  crop: options.cropColumn,
  maturity: options.maturityColumn,
  place: options.placeColumn,
});

/** A column named by an option stands for that field alone, and is the field's only column. */
function columnNames(options: ImportOptions): Record<Field, string[]> {
  const given = givenNames(options);
  const taken = Object.values(given).map((name) => name && headerKey(name));
  const entries = Object.entries(COLUMN_NAMES).map(([field, usual]) => {
    const name = given[field as Field];
    return [field, name ? [name] : usual.filter((other) => !taken.includes(headerKey(other)))];
  });
  const all = Object.fromEntries(entries) as Record<Field, string[]>;
  return options.priceColumn ? { ...all, settlement: [] } : all;
}

/** A header names the dates, or leaves the corner above them blank. */
export function headerScore(options: ImportOptions): HeaderScore {
  const fields = columnNames(options);
  const [countFields, namesDate] = [knownNames(fields), knownNames({ date: fields.date })];
  return (cells) => {
    const isDated = namesDate(cells) > 0;
    if (!isDated && cells[0]) return 0;
    const score = countFields(cells) + cells.filter((cell) => cell && describe(cell)).length;
    return isDated ? 2 * score : Math.min(score, 1);
  };
}

const listOf = ({ cells }: Row) => cells.filter(Boolean).join(', ');

function findFields(header: Row, options: ImportOptions): Record<Field, number[]> {
  const columns = findColumns(header, columnNames(options));
  for (const [field, name] of Object.entries(givenNames(options))) {
    if (!name || columns[field as Field].length > 0) continue;
    const values = { line: header.line, name, columns: listOf(header) };
    throw new TableError('named_column_missing', values);
  }
  const [date = 0] = columns.date;
  return { ...columns, date: [date], clock: columns.clock.filter((position) => position !== date) };
}

function widePriceColumns(header: Row, used: number[], options: ImportOptions): PriceColumn[] {
  const expectsPlace = ({ cropType, market = options.market }: Label) =>
    !options.place && (market ? market === 'physical' : cropType !== undefined);
  return header.cells.flatMap((name, position) => {
    if (!name || used.includes(position)) return [];
    if (options.stage && !fold(name).includes(fold(options.stage))) return [];
    const label = describe(name, expectsPlace);
    // A maturity that a spreadsheet has turned into some day must not go unnoticed.
    if (!label && /^\d+\W\d+\W\d+$/.test(name)) columnReader(header, [position], readMonth)(header);
    return label ? [{ position, label }] : [];
  });
}

export function findLayout({ header, sample: [second] }: Table, options: ImportOptions): Layout {
  const columns = findFields(header, options);
  const { settlement, price, ...describing } = columns;
  const [longPrice] = [...settlement, ...price];
  const used = Object.values(describing).flat();
  const [datePosition = 0] = columns.date;
  const isLong = longPrice !== undefined;
  const candidates = isLong
    ? [{ position: longPrice, label: describe(header.cells[longPrice] ?? '') ?? {} }]
    : widePriceColumns(header, used, options);

  const isUnits = candidates.every(({ position }) => !/^\W*\d/.test(second?.cells[position] ?? ''));
  const units = isUnits && !/\d/.test(second?.cells[datePosition] ?? '') ? second : undefined;
  const priceColumns = candidates.filter(({ position }) => {
    const unit = `${header.cells[position]} ${units?.cells[position] ?? ''}`;
    if (!OTHER_UNIT.test(unit)) return true;
    if (!isLong) return false;
    throw new TableError('price_unit', placeOf(header, units ?? header, position));
  });
  if (priceColumns.length === 0) {
    throw new TableError('price_column_missing', { line: header.line, columns: listOf(header) });
  }

  const read = [...used, ...priceColumns.map(({ position }) => position)];
  return {
    columns,
    datePosition,
    priceColumns,
    isLong,
    holdsSettlements: settlement.length > 0,
    unitsLine: units?.line,
    unread: header.cells.filter((name, position) => name && !read.includes(position)),
  };
}
