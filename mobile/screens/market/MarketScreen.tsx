export function MarketScreen() {
  return null;
}
