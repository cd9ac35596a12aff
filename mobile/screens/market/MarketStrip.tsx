export function MarketStrip() {
  return null;
}
