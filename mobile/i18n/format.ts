import {
  type Day,
  firstDayOf,
  HOUR_MS,
  MINUTE_MS,
  type Month,
  monthNumberOf,
  parisDay,
  parisMinutes,
  yearOf,
} from '@cropprice/core/dates';
import type { Language } from '@cropprice/core/language';
import { format as formatDate } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { i18n, useLanguage } from './i18n';

/** Stands for a missing figure, which is never shown as zero. */
export const MISSING = '—';

type Amount = number | null | undefined;
type Instant = Date | string | number;

/** The same day on the device's calendar, for libraries that want a `Date`. */
export const dayAsLocalDate = (day: Day) =>
  new Date(yearOf(day), monthNumberOf(day) - 1, Number(day.slice(8)), 12);
export const localDateAsDay = (date: Date): Day => formatDate(date, 'yyyy-MM-dd');

const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
const twoDigits = (value: number) => String(value).padStart(2, '0');

function numberFormats(language: Language) {
  function decimals(minimumFractionDigits: number, maximumFractionDigits: number, unit = '') {
    const formatter = new Intl.NumberFormat(language, {
      minimumFractionDigits,
      maximumFractionDigits,
    });
    // The narrow space that French puts between thousands is too thin to see in sunlight.
    const digits = (value: number) =>
      formatter.format(value).replace('-', '−').replaceAll('\u202f', '\u00a0');
    return (value: Amount) =>
      value === null || value === undefined ? MISSING : digits(value || 0) + unit;
  }
  const price = decimals(2, 2);
  const pricePerTonne = decimals(2, 2, '\u00a0€/t');
  const wholePerTonne = decimals(0, 0, '\u00a0€/t');
  return {
    /** 215,00 */
    price,
    /** 215,00 €/t */
    pricePerTonne,
    /** 212 €/t, with decimals only when it has some. */
    averagePrice: (value: Amount) =>
      (Number.isInteger(value) ? wholePerTonne : pricePerTonne)(value),
    /** +1,50 or −17,00 */
    signed: (value: Amount) => (value && value > 0 ? '+' : '') + price(value),
    /** 1 250,5 */
    number: decimals(0, 3),
    /** 1 250,5 t */
    tonnes: decimals(0, 3, '\u00a0t'),
    /** 6 360,00 € */
    euros: decimals(2, 2, '\u00a0€'),
    /** 6 360 € */
    wholeEuros: decimals(0, 0, '\u00a0€'),
    /** 50 % */
    percent: decimals(0, 2, language === 'fr' ? '\u00a0%' : '%'),
  };
}

function dateFormats(language: Language) {
  const locale = language === 'fr' ? fr : enGB;
  const t = i18n.getFixedT(language);
  /** Any date-fns pattern. */
  const dayAs = (day: Day, pattern: string) => formatDate(dayAsLocalDate(day), pattern, { locale });
  /** 6 janv., with the year when it is not this one. */
  const shortDay = (day: Day) =>
    dayAs(day, yearOf(day) === yearOf(parisDay(new Date())) ? 'd MMM' : 'd MMM yyyy');

  /** 14:05, in Paris. */
  function time(instant: Instant): string {
    const minutes = parisMinutes(new Date(instant));
    return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
  }

  return {
    dayAs,
    shortDay,
    time,
    /** 6 janv. 2027 */
    day: (day: Day) => dayAs(day, 'd MMM yyyy'),
    /** Déc. 2026 */
    month: (month: Month) => capitalise(dayAs(firstDayOf(month), 'MMM yyyy')),
    /** Décembre, for 12. */
    monthName: (monthNumber: number) =>
      capitalise(dayAs(`2001-${twoDigits(monthNumber)}-01`, 'MMMM')),
    /** The time, after its date when that is not today's. */
    moment(instant: Instant): string {
      const day = parisDay(new Date(instant));
      return day === parisDay(new Date()) ? time(instant) : `${shortDay(day)}, ${time(instant)}`;
    },
    /** 5 min, 3 h or 2 j. */
    duration(milliseconds: number): string {
      const hours = Math.floor(milliseconds / HOUR_MS);
      if (hours >= 48) return t('duration.days', { count: Math.floor(hours / 24) });
      if (hours >= 1) return t('duration.hours', { count: hours });
      return t('duration.minutes', { count: Math.max(1, Math.floor(milliseconds / MINUTE_MS)) });
    },
  };
}

const createFormat = (language: Language) => ({
  ...numberFormats(language),
  ...dateFormats(language),
});
export type Format = ReturnType<typeof createFormat>;

export const formats: Record<Language, Format> = { fr: createFormat('fr'), en: createFormat('en') };
export const useFormat = (): Format => formats[useLanguage()];
