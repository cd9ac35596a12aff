// What saving a buyer's values does to one bid, worked out before anything is written.
import { isOpenAt } from '@cropprice/core/bids/expiry';
import { bidKey, siteKey } from '@cropprice/core/bids/identity';
import type { BidValues } from '@cropprice/core/bids/input';
import { netCents } from '@cropprice/core/bids/pricing';
import type { BidRow } from './tables';

export type BidToSave = BidValues & { id: string };

export interface Revision {
  row: BidRow;
  changed: boolean;
  /** Its price history gains an entry. */
  repriced: boolean;
  /** It is now for another crop, month or site, so its earlier prices no longer compare. */
  repurposed: boolean;
  /** It is new to farmers, or pays them more. */
  published: boolean;
  retimed: boolean;
}

const sameRow = (a: BidRow, b: BidRow) =>
  (Object.keys(a) as (keyof BidRow)[]).every((name) => a[name]?.valueOf() === b[name]?.valueOf());

export function revise(
  buyerId: string,
  values: BidToSave,
  stored: BidRow | undefined,
  now: Date,
): Revision {
  const earlier = stored && bidKey(stored) === bidKey(values) ? stored : undefined;
  const samePrice =
    earlier?.priceCents === values.priceCents && earlier.deductionCents === values.deductionCents;
  const row: BidRow = {
    ...values,
    buyerId,
    siteKey: siteKey(values.site),
    netCents: netCents(values.priceCents, values.deductionCents),
    previousPriceCents: samePrice ? earlier.previousPriceCents : (earlier?.priceCents ?? null),
    status: 'open',
    pricedAt: samePrice ? earlier.pricedAt : now,
    createdAt: stored?.createdAt ?? now,
  };
  return {
    row,
    changed: !stored || !sameRow(stored, row),
    repriced: !samePrice,
    repurposed: stored !== undefined && !earlier,
    published: !earlier || !isOpenAt(earlier, now) || row.netCents > earlier.netCents,
    retimed: stored !== undefined && stored.expiresAt.getTime() !== row.expiresAt.getTime(),
  };
}
