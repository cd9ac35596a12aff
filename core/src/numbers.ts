export type DecimalMark = ',' | '.';

const SPACED_THOUSANDS = /^[+-]?\d{1,3}(?:\s\d{3})+(?:[.,]\d*)?$/;
const PLAIN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
const ONE_GROUP_OF_THREE = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const DOTTED_THOUSANDS = /^[+-]?[1-9]\d{0,2}(?:\.\d{3})+(?:,\d*)?$/;
const COMMA_THOUSANDS = /^[+-]?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/;

const asDecimal = (text: string) => Number(text.replace(',', '.'));

/**
 * Every value that a typed number can stand for: none when it is no number, and two, the decimal
 * reading first, for a form such as `1.250` unless its mark is known to be the decimal one.
 */
export function readNumber(typed: string, decimalMark?: DecimalMark): number[] {
  const text = typed.trim().replace('−', '-');
  const mark = ONE_GROUP_OF_THREE.exec(text)?.[1];
  if (mark && mark !== decimalMark) return [asDecimal(text), Number(text.replace(mark, ''))];
  if (PLAIN.test(text)) return [asDecimal(text)];
  if (SPACED_THOUSANDS.test(text)) return [asDecimal(text.replace(/\s/g, ''))];
  if (DOTTED_THOUSANDS.test(text)) return [asDecimal(text.replaceAll('.', ''))];
  if (COMMA_THOUSANDS.test(text)) return [Number(text.replaceAll(',', ''))];
  return [];
}
