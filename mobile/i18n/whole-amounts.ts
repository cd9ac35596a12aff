import { WORD_JOINER } from './word-joiner';

/** After a digit: before its thousands, or before its unit. */
const BREAKABLE_SPACE = /(\d) (?=\d{3}\b|[€%]|t(?![\wÀ-ÿ’]))/g;

/** Lets no line end inside "2 000 €/t", "30 t" or "50 %", whoever wrote the sentence. */
export const keepAmountsWhole = (text: string) =>
  text.replace(BREAKABLE_SPACE, '$1\u00a0').replaceAll('€/t', `€/${WORD_JOINER}t`);
