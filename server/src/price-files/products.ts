// The series of each price, from its column's name, its row's other cells and the options.
import { FRONT, type Market } from '@cropprice/core/market/series';
import type { ImportOptions } from '@cropprice/core/prices/operator-schemas';
import { fold } from '@cropprice/core/text';
import type { Product } from '../market/ingest/staging';
import { type CellReader, columnReader } from '../table-files/columns';
import { TableError } from '../table-files/errors';
import type { Row } from '../table-files/rows';
import type { Field } from './column-names';
import {
  contractLabel,
  countryLabel,
  cropLabel,
  gradeLabel,
  type Label,
  marketLabel,
  seriesLabel,
  termedPlaceLabel,
} from './labels';
import { type Layout, OTHER_UNIT } from './layout';

const MAX_REMEMBERED_ROWS = 20_000;

function currencyLabel(text: string): Label {
  if (!/^(?:€|eur)/i.test(text)) throw new TableError('euros_only');
  return {};
}

function unitLabel(text: string): Label {
  if (OTHER_UNIT.test(text)) throw new TableError('price_unit');
  return {};
}

/** The first label's word stands, except that two crops for one price are a fault. */
function combine(first: Label, second: Label, line: number): Label {
  if (first.cropType && second.cropType && first.cropType !== second.cropType) {
    const values = { line, first: first.cropType, second: second.cropType };
    throw new TableError('crop_contradicted', values);
  }
  const stated = Object.entries(first).filter(([, value]) => value !== undefined);
  return { ...second, ...Object.fromEntries(stated) };
}

/** Reads what a row's cells say of its series. Rows that say the same share one label. */
export function rowLabels(header: Row, { columns }: Layout, { stage, market }: ImportOptions) {
  const stageLabel = (text: string): Label =>
    !stage || fold(text).includes(fold(stage)) ? {} : { leftOut: `another stage (${text})` };
  // Reading stops at the first reason to leave a row out: a Polish row may well be in złoty.
  const readers: [Field, (text: string, soFar: Label) => Label][] = [
    ['country', countryLabel],
    ['stage', stageLabel],
    ['crop', cropLabel],
    ['grade', gradeLabel],
    ['market', marketLabel],
    ['contract', contractLabel],
    ['maturity', contractLabel],
    ['place', termedPlaceLabel],
    ['series', (text, soFar) => seriesLabel(text, soFar.market ?? market)],
    ['currency', currencyLabel],
    ['unit', unitLabel],
  ];
  function readAnew(row: Row): Label {
    let label: Label = {};
    for (const [field, read] of readers) {
      const readCell: CellReader<Label> = (text) => read(text, label);
      label = combine(label, columnReader(header, columns[field], readCell)(row) ?? {}, row.line);
      if (label.leftOut) break;
    }
    return label;
  }

  const positions = readers.flatMap(([field]) => columns[field]);
  const known = new Map<string, Label>();
  let last: { cells: string[]; label: Label } | undefined;
  return (row: Row): Label => {
    const { cells } = row;
    if (last && positions.every((at) => cells[at] === last?.cells[at])) return last.label;
    let key = '';
    for (const at of positions) key += `${cells[at] ?? ''}\0`;
    let label = known.get(key);
    if (!label) {
      if (known.size >= MAX_REMEMBERED_ROWS) known.clear();
      known.set(key, (label = readAnew(row)));
    }
    last = { cells, label };
    return label;
  };
}

function impliedMarket({ maturityIn, place }: Label): Market | undefined {
  if (!maturityIn === !place) return undefined;
  return place ? 'physical' : 'futures';
}

/** The options supply only what the file lacks. */
function toProduct(stated: Label, given: Label, year: number, line: number): Product {
  const cropType = stated.cropType ?? given.cropType;
  if (!cropType) throw new TableError('crop_not_stated', { line });
  const grade = stated.grade ?? (given.cropType === cropType ? given.grade : null) ?? null;
  const maturity = (stated.maturityIn ?? given.maturityIn)?.(year);
  const place = stated.place ?? given.place;

  const implied = impliedMarket(stated);
  const market = stated.market ?? given.market ?? implied ?? impliedMarket(given);
  if (!market) throw new TableError('market_not_stated', { line });
  if (!stated.market && implied && implied !== market) {
    const name = stated.place ?? `the maturity ${maturity}`;
    throw new TableError('market_contradicted', { line, name, market });
  }
  if (market === 'futures') return { market, cropType, grade, name: maturity ?? FRONT };
  if (!place) throw new TableError('place_not_stated', { line });
  return { market, cropType, grade, name: place };
}

/** Gives the series of a price in this column. The year tells which decade `EBMZ6` means. */
export function columnProducts(column: Label, given: Label) {
  const known = new WeakMap<Label, Map<number, Product>>();
  return (row: Label, year: number, line: number): Product => {
    let byYear = known.get(row);
    if (!byYear) known.set(row, (byYear = new Map<number, Product>()));
    let product = byYear.get(year);
    if (!product) {
      byYear.set(year, (product = toProduct(combine(column, row, line), given, year, line)));
    }
    return product;
  };
}
