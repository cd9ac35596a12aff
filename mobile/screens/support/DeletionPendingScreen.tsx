export function DeletionPendingScreen() {
  return null;
}
