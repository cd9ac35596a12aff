/** Tonnes sold by crop id, unsent sales included. */
export function useSoldTonnes(): Record<string, number> {
  return {};
}
