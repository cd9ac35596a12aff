import { priceField } from '@cropprice/core/fields';
import { type DecimalMark, readNumber } from '@cropprice/core/numbers';
import type { CellReader } from './columns';
import { TableError } from './errors';
import type { Row } from './rows';

const EUROS_BEFORE = /^(?:€|eur)\s*/i;
const EUROS_AFTER = /(?:€|euros?|eur)?\s?(?:ht)?\s?(?:\/\s?(?:tonnes?|t))?\s?(?:ht)?$/i;
const SCIENTIFIC = /^\d(?:[.,]\d+)?e[+-]\d\d$/i;
const OTHER_CURRENCY = /[$£¥]|\b(?:usd|gbp|chf|cad|pln)\b/i;

const digitsOf = (text: string) =>
  text
    .replace(/^'/, '')
    .replace(EUROS_BEFORE, '')
    .replace(EUROS_AFTER, '')
    .replace(/(?<=\d)['’](?=\d{3})/g, ' ')
    .trim();

/** The decimal mark on which every telling cell agrees. */
function decimalMarkOf(texts: Iterable<string>): DecimalMark | undefined {
  const marks = new Set<DecimalMark>();
  for (const text of texts) {
    const digits = digitsOf(text);
    const [value, other] = readNumber(digits);
    const last = /([.,])\d*$/.exec(digits)?.[1] as DecimalMark | undefined;
    const isOnlyOne = last && digits.indexOf(last) === digits.lastIndexOf(last);
    if (isOnlyOne && value !== undefined && other === undefined) marks.add(last);
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

/**
 * Reads the amounts in €/t of these columns. Whether `1.250` holds decimals or thousands is settled
 * by the columns' other cells, or by the larger reading breaking the field's rule; else it is refused.
 */
export function amountReader(
  sample: Row[],
  positions: number[],
  rule = priceField,
): CellReader<number> {
  const texts = sample.flatMap(({ cells }) => positions.map((position) => cells[position] ?? ''));
  const mark = decimalMarkOf(new Set(texts));

  return (text) => {
    if (SCIENTIFIC.test(text)) return Number(text.replace(',', '.'));
    const digits = digitsOf(text);
    const [asDecimals, asThousands] = readNumber(digits, mark);
    if (asDecimals === undefined) {
      throw new TableError(OTHER_CURRENCY.test(text) ? 'euros_only' : 'cell_not_a_number');
    }
    if (asThousands === undefined) return asDecimals;
    if (!rule.safeParse(asThousands).success) return asDecimals;
    if (mark) return asThousands;
    throw new TableError('cell_ambiguous_number');
  };
}
