import { type BidFields, incrementField } from '@cropprice/core/bids/input';
import { gradesOf } from '@cropprice/core/crop-types';
import type { ProblemCode } from '@cropprice/core/problems/index';
import { type CellReader, columnReader, placeOf } from '../table-files/columns';
import { readCrop, readGrade } from '../table-files/crop-cells';
import { findMonth, readMonth } from '../table-files/date-cells';
import { TableError } from '../table-files/errors';
import { amountReader } from '../table-files/number-cells';
import type { Row } from '../table-files/rows';
import type { Table } from '../table-files/table';
import {
  readBaseJuillet,
  readCampaign,
  readCurrency,
  readExpiry,
  readSite,
  readTerms,
} from './sheet-cells';
import type { SheetColumn, SheetLayout } from './sheet-columns';

/** One price of a sheet, before any rule has been checked. */
export interface Draft {
  line: number;
  fields: Partial<Record<keyof BidFields, unknown>>;
  /** A broken rule, placed at the cell that gave this field. */
  faultAt: (field: keyof BidFields, code: ProblemCode) => TableError;
}

const columnOfField: Record<keyof BidFields, SheetColumn> = {
  cropType: 'crop',
  grade: 'grade',
  campaign: 'campaign',
  deliveryMonth: 'month',
  site: 'site',
  terms: 'terms',
  priceEurT: 'price',
  baseJuillet: 'baseJuillet',
  incrementEurT: 'increment',
  transportDeductionEurT: 'transport',
  expiresAt: 'expiry',
};

/** Gives a row's prices: one, or in a grid one per filled month. Unreadable cells go to `faults`. */
export function draftReader(
  { header, sample }: Table,
  { positions, priceColumns, isGrid, implied }: SheetLayout,
  faults: TableError[],
): (row: Row) => Draft[] {
  function column<Value>(at: number[], read: CellReader<Value>) {
    const valueOf = columnReader(header, at, read);
    return (row: Row): Value | undefined => {
      try {
        return valueOf(row) ?? undefined;
      } catch (error) {
        if (!(error instanceof TableError)) throw error;
        faults.push(error);
        return undefined;
      }
    };
  }

  const crop = column(positions.crop, readCrop);
  const grade = column(positions.grade, readGrade);
  const campaign = column(positions.campaign, readCampaign);
  const month = column(positions.month, readMonth);
  const terms = column(positions.terms, readTerms);
  const baseJuillet = column(positions.baseJuillet, readBaseJuillet);
  const increment = column(
    positions.increment,
    amountReader(sample, positions.increment, incrementField),
  );
  const transport = column(positions.transport, amountReader(sample, positions.transport));
  const expiry = column(positions.expiry, readExpiry);
  const currency = column(positions.currency, readCurrency);
  const readPrice = amountReader(sample, priceColumns);
  const prices = priceColumns.map((at) => ({
    at,
    read: column([at], readPrice),
    gridMonth: findMonth(header.cells[at] ?? ''),
  }));

  const otherColumns = Object.values(positions)
    .flat()
    .filter((at) => !priceColumns.includes(at));

  function fault(row: Row, at: number | undefined, code: ProblemCode) {
    return new TableError(code, at === undefined ? { line: row.line } : placeOf(header, row, at));
  }

  /** The grade has its own column, or is part of the crop's name. */
  function cropOf(row: Row) {
    const [named, stated] = [crop(row), grade(row)];
    if (!named) return {};
    const special = named.grade === 'standard' ? null : named.grade;
    const chosen = stated ?? special ?? 'standard';
    if ((special && special !== chosen) || !gradesOf(named.cropType).includes(chosen)) {
      const [at] = stated ? positions.grade : positions.crop;
      faults.push(fault(row, at, 'grade_mismatch'));
    }
    return { cropType: named.cropType, grade: chosen };
  }

  return (row) => {
    const faultsBefore = faults.length;
    currency(row);
    // A failed lookup is not a blank: it would publish a net without its deduction.
    for (const at of otherColumns) {
      if (row.cells[at] === '#N/A') faults.push(fault(row, at, 'sheet_formula_failed'));
    }
    const shared = {
      ...cropOf(row),
      campaign: campaign(row),
      deliveryMonth: month(row),
      // Not through a column reader, for which a site named "NC" would be a blank.
      site: positions.site.map((at) => readSite(row.cells[at] ?? ''))[0],
      terms: terms(row) ?? implied.terms,
      baseJuillet: baseJuillet(row) ?? implied.baseJuillet,
      incrementEurT: increment(row),
      transportDeductionEurT: transport(row),
      expiresAt: expiry(row),
    };
    const drafts = prices.flatMap(({ at, read, gridMonth }): Draft[] => {
      const priceEurT = read(row);
      if (isGrid && priceEurT === undefined) return [];
      const fields = { ...shared, priceEurT, deliveryMonth: gridMonth ?? shared.deliveryMonth };
      const cellOf = (field: keyof BidFields) =>
        field === 'priceEurT' || (isGrid && field === 'deliveryMonth')
          ? at
          : positions[columnOfField[field]][0];
      return [
        { line: row.line, fields, faultAt: (field, code) => fault(row, cellOf(field), code) },
      ];
    });
    return faults.length > faultsBefore ? [] : drafts;
  };
}
