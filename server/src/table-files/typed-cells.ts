import { numberAsTyped } from '@cropprice/core/typed-number';

/** A workbook's or a JSON record's value as text that the cell readers take back without doubt. */
export function cellText(value: unknown): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return numberAsTyped(Number(value.toPrecision(15)), 'en');
  if (value instanceof Date) {
    // A spreadsheet's date has no time zone, and its time is a fraction that falls just short.
    const seconds = Math.round(value.getTime() / 1000);
    return new Date(seconds * 1000).toJSON()?.replace(/(T00:00:00)?\.000Z$/, '') ?? '#DATE';
  }
  return value === null || value === undefined ? '' : JSON.stringify(value);
}
