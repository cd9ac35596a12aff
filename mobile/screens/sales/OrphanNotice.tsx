export function OrphanNotice() {
  return null;
}
