// The field rules that requests and forms share. Each failure's message is a problem code.
import * as z from 'zod';
import { toKilograms } from './amounts';
import { isCampaign } from './campaign';
import { cropTypes, grades } from './crop-types';
import { isDay, isMonth } from './dates';
import { findDepartment } from './departments';
import { problem, type ProblemCode } from './problems/index';

export const MAX_TONNES = 100_000;
export const MAX_PRICE_EUR_T = 2000;
export const MAX_NAME_LENGTH = 120;

/** Like `problem`, but a missing value is reported as missing. */
export const requiredOr = (code: ProblemCode) => ({
  error: ({ input }: { input: unknown }): ProblemCode =>
    input === undefined || input === null || input === '' ? 'required' : code,
});

export const idField = z.guid(requiredOr('not_an_id')).toLowerCase();
export const idParams = z.object({ id: idField });

export const numberField = z.number(requiredOr('not_a_number'));
export const tonnesField = numberField
  .max(MAX_TONNES, problem('tonnes_range'))
  .refine((tonnes) => toKilograms(tonnes) > 0, problem('tonnes_range'));
export const priceField = numberField
  .min(0, problem('price_range'))
  .max(MAX_PRICE_EUR_T, problem('price_range'));

/** Free text. PostgreSQL cannot store U+0000 or half of a surrogate pair. */
export const textField = (maxLength: number) =>
  z
    .string(requiredOr('not_text'))
    .trim()
    .max(maxLength, problem('too_long'))
    .refine((text) => !/[\0\ud800-\udfff]/u.test(text), problem('not_text'));
export const requiredTextField = (maxLength: number) =>
  textField(maxLength).min(1, problem('required'));
export const nameField = requiredTextField(MAX_NAME_LENGTH);

const textMatching = (test: (text: string) => boolean, code: ProblemCode) =>
  z.string(requiredOr(code)).refine(test, requiredOr(code));
const inOurEra = (text: string) => text >= '1970' && text < '2100';

/** Judged in UTC, the form in which it comes back. No time zone is 15 hours from there. */
const isSoundInstant = (text: string) =>
  inOurEra(new Date(text).toJSON() || '') && !/[+-](1[5-9]|2\d):\d\d$/.test(text);

export const dayField = textMatching((text) => isDay(text) && inOurEra(text), 'not_a_day');
export const monthField = textMatching((text) => isMonth(text) && inOurEra(text), 'not_a_month');
export const instantField = z.iso
  .datetime({ offset: true, ...requiredOr('not_an_instant') })
  .refine(isSoundInstant, problem('not_an_instant'));
export const campaignField = textMatching(isCampaign, 'not_a_campaign');
export const departmentField = textMatching(
  (code) => findDepartment(code) !== undefined,
  'unknown_department',
);
export const cropTypeField = z.enum(cropTypes, requiredOr('unknown_crop'));
export const gradeField = z.enum(grades, requiredOr('unknown_grade'));
export const currencyField = z.literal('EUR', problem('euros_only'));

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
export const pageQuery = z.object({ cursor: z.string().max(500).optional() });
