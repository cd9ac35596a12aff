// Last write wins. Stamps are milliseconds since 1970.

export interface Version {
  stamp: number;
  deleted: boolean;
  /** A digest of the content. */
  fingerprint: string;
}

/** At equal stamps a deletion wins, then the content decides, so order of arrival never does. */
export function beats(edit: Version, stored: Version | undefined): boolean {
  if (!stored) return true;
  if (edit.stamp !== stored.stamp) return edit.stamp > stored.stamp;
  if (edit.deleted !== stored.deleted) return edit.deleted;
  return edit.fingerprint > stored.fingerprint;
}

/** The stamp of an edit made now. It follows the version that it replaces, however slow the clock. */
export const stampAfter = (now: number, replaced: number | undefined): number =>
  replaced === undefined ? now : Math.max(now, replaced + 1);

/**
 * What to add to a device's clock to get the server's. The server read its clock at some time
 * between `sentAt` and `receivedAt`, so the offset moves only as far as that proves it wrong.
 */
export const correctedOffset = (
  offset: number,
  { sentAt, serverTime, receivedAt }: Record<'sentAt' | 'serverTime' | 'receivedAt', number>,
): number => Math.min(Math.max(offset, serverTime - receivedAt), serverTime - sentAt);
