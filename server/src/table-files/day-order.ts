// `03/08/2026` is read day first, unless the file itself shows that it was written the other way.
import type { Row } from './rows';

/** Three numbers that are not part of a longer run, such as a phone number. */
const NUMERIC_DATE = /(?<!\d[/.-]?)(\d\d?)([/.-])(\d\d?)\2(?:\d\d){1,2}(?![/.-]?\d)/;

/** True when the text holds a date that gives its day and its month as numbers, then its year. */
export const holdsNumericDate = (text: string): boolean => NUMERIC_DATE.test(text);

/** The first date in any cell that can only be month first, such as `08/25/2026`. */
export function findMonthFirstDate(rows: Row[]): { line: number; date: string } | undefined {
  for (const { line, cells } of rows) {
    for (const cell of cells) {
      const [date, month, , day] = NUMERIC_DATE.exec(cell) ?? [];
      if (date && Number(month) <= 12 && Number(day) > 12 && Number(day) <= 31) {
        return { line, date };
      }
    }
  }
  return undefined;
}
