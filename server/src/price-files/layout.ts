// Which column holds what. A long file has one column of prices; a wide one has a column for each
// maturity or place. In both, other columns can say more about each row's series.
import type { ImportOptions } from '@cropprice/core/prices/operator-schemas';
import { fold } from '@cropprice/core/text';
import { columnReader, findColumns, knownNames, placeOf } from '../table-files/columns';
import { readMonth } from '../table-files/date-cells';
import { TableError } from '../table-files/errors';
import type { HeaderScore, Row } from '../table-files/rows';
import type { Table } from '../table-files/table';
import { columnNames, type Field, givenNames } from './column-names';
import { findLabel, type Label } from './labels';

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

/** A header names the dates, or leaves the corner above them blank. */
export function headerScore(options: ImportOptions): HeaderScore {
  const fields = columnNames(options);
  const [countFields, namesDate] = [knownNames(fields), knownNames({ date: fields.date })];
  return (cells) => {
    const isDated = namesDate(cells) > 0;
    if (!isDated && cells[0]) return 0;
    const score = countFields(cells) + cells.filter((cell) => cell && findLabel(cell)).length;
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
    const label = findLabel(name, expectsPlace);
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
    ? [{ position: longPrice, label: findLabel(header.cells[longPrice] ?? '') ?? {} }]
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
