// Number fields of forms: text as people type it, checked by the same rule as the request.
import * as z from 'zod';
import type { Language } from './language';
import { type DecimalMark, readNumber } from './numbers';
import type { ProblemCode } from './problems/index';

// French never puts a comma between thousands. A dot is doubtful in both languages.
const certainDecimalMark = (language: Language): DecimalMark | undefined =>
  language === 'fr' ? ',' : undefined;

function read(text: string, rule: z.ZodNumber, language: Language): number | ProblemCode {
  if (text.trim() === '') return 'required';
  const readings = readNumber(text, certainDecimalMark(language));
  const allowed = readings.filter((value) => rule.safeParse(value).success);
  if (allowed.length > 1) return 'ambiguous_number';
  return allowed[0] ?? readings[0] ?? 'not_a_number';
}

export const typedNumber = (rule: z.ZodNumber, language: Language) =>
  z
    .string()
    .transform((text, context) => {
      const value = read(text, rule, language);
      if (typeof value === 'number') return value;
      context.addIssue({ code: 'custom', message: value });
      return z.NEVER;
    })
    .pipe(rule);

/** A blank field gives null. */
export const optionalTypedNumber = (rule: z.ZodNumber, language: Language) =>
  z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(typedNumber(rule, language).nullable());

/** A stored number as the text of a field, which `typedNumber` reads back as the same value. */
export function numberAsTyped(value: number | null | undefined, language: Language): string {
  if (value === null || value === undefined) return '';
  const text = language === 'fr' ? String(value).replace('.', ',') : String(value);
  return readNumber(text, certainDecimalMark(language)).length > 1 ? `${text}0` : text;
}
