import {
  findColumns,
  headerKey,
  knownNames,
  columnReader,
  repeatedColumn,
} from '../table-files/columns';
import { findMonth, readMonth } from '../table-files/date-cells';
import { TableError } from '../table-files/errors';
import type { Row } from '../table-files/rows';
import type { Table } from '../table-files/table';

/** The first name is the French export's, and the second the English one's. */
export const columnNames = {
  crop: [
    'Culture',
    'Crop',
    'crop type',
    'produit',
    'product',
    'espèce',
    'céréale',
    'marchandise',
    'commodity',
  ],
  grade: ['Qualité', 'Grade', 'quality'],
  campaign: ['Campagne', 'Campaign', 'récolte', 'harvest', 'crop year'],
  month: [
    'Livraison',
    'Delivery',
    'delivery month',
    'mois',
    'month',
    'mois de livraison',
    'période',
    'période de livraison',
    'échéance',
  ],
  site: [
    'Site',
    'Site',
    'silo',
    'lieu',
    'lieu de livraison',
    'site de livraison',
    'dépôt',
    'location',
    'place',
  ],
  terms: ['Conditions', 'Terms', 'condition', 'départ/rendu', 'parité', 'modalité'],
  price: [
    'Prix €/t',
    'Price €/t',
    'prix ht',
    "prix d'achat",
    'cours',
    'bid',
    'prix départ',
    'prix rendu',
    'prix base juillet',
    'prix départ base juillet',
    'prix rendu base juillet',
    'price base juillet',
  ],
  baseJuillet: ['Base juillet', 'Base juillet', 'base'],
  increment: [
    'Majoration',
    'Increment',
    'majorations',
    'majoration bimensuelle',
    'storage increment',
  ],
  transport: [
    'Transport',
    'Transport',
    'transport deduction',
    'frais de transport',
    'déduction',
    'déduction transport',
    'fret',
    'freight',
  ],
  expiry: [
    'Validité',
    'Valid until',
    "valable jusqu'au",
    'date de validité',
    'fin de validité',
    'expiration',
    'expiry',
    'expires',
    'expires at',
  ],
  currency: ['Devise', 'Currency'],
} as const;
export type SheetColumn = keyof typeof columnNames;

export const sheetHeaderScore = knownNames(columnNames);

export interface SheetLayout {
  positions: Record<SheetColumn, number[]>;
  /** The price column or, in a grid, one for each delivery month. */
  priceColumns: number[];
  isGrid: boolean;
  /** What the price column's name says of every row. */
  implied: { terms?: 'rendu'; baseJuillet?: true };
  unknownColumns: string[];
}

/** A month that a spreadsheet has turned into some day is refused, not left out as unknown. */
function findMonthColumns(header: Row): number[] {
  return header.cells.flatMap((name, at) => {
    const looksLikeDate = /^\d+[/.-]\w/.test(name);
    const month = looksLikeDate ? columnReader(header, [at], readMonth)(header) : findMonth(name);
    return month ? [at] : [];
  });
}

export function findLayout({ header, above }: Table): SheetLayout {
  const positions = findColumns(header, columnNames);
  for (const [first, second] of Object.values(positions)) {
    if (first !== undefined && second !== undefined) throw repeatedColumn(header, first, second);
  }

  const mayBeGrid = positions.month.length + positions.price.length === 0;
  const monthColumns = mayBeGrid ? findMonthColumns(header) : [];
  const isGrid = monthColumns.length > 0;
  const needed: SheetColumn[] = isGrid ? ['crop', 'site'] : ['crop', 'month', 'site', 'price'];
  for (const column of needed) {
    if (positions[column].length > 0) continue;
    const [french, english] = columnNames[column];
    throw new TableError('sheet_column_missing', { line: header.line, french, english });
  }

  const priceName = positions.price.map((at) => headerKey(header.cells[at] ?? '')).join();
  const baseJuillet = priceName.includes('base juillet') || undefined;
  // Taken as all-in, such prices would be published several euros too low.
  const title = above.find(({ cells }) => headerKey(cells.join(' ')).includes('base juillet'));
  if (title && !baseJuillet && positions.baseJuillet.length === 0) {
    throw new TableError('sheet_base_in_title', { line: title.line });
  }

  const priceColumns = isGrid ? monthColumns : positions.price;
  const known = new Set([...Object.values(positions).flat(), ...priceColumns]);
  return {
    positions,
    priceColumns,
    isGrid,
    implied: { terms: priceName.includes('rendu') ? 'rendu' : undefined, baseJuillet },
    unknownColumns: header.cells.filter((name, at) => name && !known.has(at)),
  };
}
