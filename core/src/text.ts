/** Lower case, no accents, single spaces: the form in which names are compared and searched. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/\s+/g, ' ')
    .trim();
}

/** True when every word of the query stands somewhere in the text, whatever its accents and case. */
export function matchesQuery(text: string, query: string): boolean {
  const folded = fold(text);
  return fold(query)
    .split(/[ '’-]/)
    .every((word) => folded.includes(word));
}
