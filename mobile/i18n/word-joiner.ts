/** Unseen, and forbids a line break. A phone would otherwise end a line on the slash of "€/t". */
export const WORD_JOINER = '\u2060';
