/** Chromium does not break after a slash, and a joiner would end up in text that is copied. */
export const WORD_JOINER = '';
