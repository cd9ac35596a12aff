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
