import {
  type CropKind,
  defaultDeliveryMonth,
  defaultLastValidDay,
  editedQuote,
  type NegotiatedQuote,
  newQuote,
  quoteFaults,
  quoteFields,
} from '@cropprice/core/bids/quotes';
import { campaignStart } from '@cropprice/core/campaign';
import { addMonths, type Month, monthOf, parisDay, parisMonth } from '@cropprice/core/dates';
import { idField, priceField, tonnesField } from '@cropprice/core/fields';
import type { Language } from '@cropprice/core/language';
import { numberAsTyped, optionalTypedNumber, typedNumber } from '@cropprice/core/typed-number';
import { randomUUID } from 'expo-crypto';
import type * as z from 'zod';

/** Turns what was typed into the record to store: a new quote for the crop, or `stored` edited. */
export const quoteFormSchema = (language: Language, crop: CropKind, stored?: NegotiatedQuote) =>
  quoteFields
    .extend({
      id: idField,
      priceEurT: typedNumber(priceField, language),
      transportDeductionEurT: optionalTypedNumber(priceField, language),
      tonnes: typedNumber(tonnesField, language),
    })
    .transform(({ id, ...fields }, context) => {
      const now = new Date();
      const quote = stored ? editedQuote(stored, fields, now) : newQuote(id, crop, fields, now);
      for (const { path, message } of quoteFaults(quote, now)) {
        context.addIssue({ code: 'custom', path: [path], message });
      }
      return quote;
    });
export type QuoteValues = z.input<ReturnType<typeof quoteFormSchema>>;

export function quoteValues(
  language: Language,
  crop: CropKind,
  stored?: NegotiatedQuote,
): QuoteValues {
  const now = new Date();
  return {
    id: stored?.id ?? randomUUID(),
    buyerName: stored?.buyerName ?? '',
    priceEurT: numberAsTyped(stored?.priceEurT, language),
    tonnes: numberAsTyped(stored?.tonnes, language),
    date: stored?.date ?? parisDay(now),
    deliveryMonth: stored?.deliveryMonth ?? defaultDeliveryMonth(crop, now),
    transportDeductionEurT: numberAsTyped(stored?.transportDeductionEurT || null, language),
    site: stored?.site ?? '',
    expiresAt: stored ? parisDay(new Date(stored.expiresAt)) : defaultLastValidDay(now),
  };
}

const MONTHS_OFFERED = 15;

/** From the first month in which this campaign can still be delivered, and `stored` if outside. */
export function deliveryMonths({ campaign }: CropKind, stored?: Month): Month[] {
  const [thisMonth, start] = [parisMonth(new Date()), monthOf(campaignStart(campaign))];
  const first = start > thisMonth ? start : thisMonth;
  const months = Array.from({ length: MONTHS_OFFERED }, (_, ahead) => addMonths(first, ahead));
  return [...new Set(stored ? [stored, ...months] : months)].sort();
}
