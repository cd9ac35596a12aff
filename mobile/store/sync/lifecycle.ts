/** Mounted once while a farmer is signed in. */
export function useSyncEngine(_accountId: string): void {}

export function useUnsentCount(): number {
  return 0;
}
