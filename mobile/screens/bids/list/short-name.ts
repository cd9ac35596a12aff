const LONGEST_NAME = 18;

/** A buyer's name, cut to fit a chip or a button. */
export function shortName(name: string): string {
  const letters = [...name];
  return letters.length > LONGEST_NAME ? `${letters.slice(0, LONGEST_NAME).join('')}…` : name;
}
