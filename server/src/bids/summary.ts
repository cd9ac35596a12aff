import { bidGroups, monthSummaries } from '@cropprice/core/bids/filters';
import { isSameKind } from '@cropprice/core/bids/list';
import type { CropKind } from '@cropprice/core/bids/quotes';
import type { BidSummary, MonthSummary } from '@cropprice/core/bids/schemas';
import { grades } from '@cropprice/core/crop-types';
import { fold } from '@cropprice/core/text';
import { buyers } from '../accounts/tables';
import type { Context } from '../context';
import { type Db, queryRows } from '../db/database';
import { bestBidFor, type BestRow, readBest } from './best';
import { eurosOrNull, isAnyOf } from './bids';
import { type Group, groupsFor } from './groups';
import type { Scope } from './scope';
import { isFollowedBy } from './viewer';

async function buyersOf(db: Db, farmerId: string, groups: Group[]): Promise<BidSummary['buyers']> {
  const months = new Map<string, MonthSummary[]>();
  for (const { buyerId, deliveryMonth, count, bestNet } of groups) {
    const month = { deliveryMonth, count, bestNetPriceEurT: eurosOrNull(bestNet) };
    months.set(buyerId, [...(months.get(buyerId) ?? []), month]);
  }
  const { id, name, kind, region, verified } = buyers;
  const followed = isFollowedBy(farmerId, id).mapWith(Boolean);
  const rows = await db
    .select({ id, name, kind, region, verified, followed })
    .from(buyers)
    .where(isAnyOf(id, [...months.keys()]));
  return rows
    .map((buyer) => ({ buyer, order: fold(buyer.name) }))
    .sort((a, b) => a.order.localeCompare(b.order))
    .map(({ buyer }) => ({ ...buyer, months: months.get(buyer.id) ?? [] }));
}

/** By campaign, and the standard grade first. */
function countByKind(entries: (CropKind & { count?: number })[]): BidSummary['others'] {
  const kinds = new Map<string, BidSummary['others'][number]>();
  for (const { campaign, grade, count = 1 } of entries) {
    const key = `${campaign} ${grades.indexOf(grade)}`;
    kinds.set(key, { campaign, grade, count: count + (kinds.get(key)?.count ?? 0) });
  }
  return [...kinds].sort(([a], [b]) => a.localeCompare(b)).map(([, kind]) => kind);
}

export async function summarize(context: Context, scope: Scope): Promise<BidSummary> {
  const { db } = context;
  const { viewer, quotes } = scope;
  const isListed = (entry: CropKind) => isSameKind(entry, viewer);
  const [groups, bestRows] = await Promise.all([
    groupsFor(context, scope),
    queryRows<BestRow>(db, bestBidFor(viewer, scope.moment, scope.ceiling)),
  ]);
  const present = await buyersOf(db, viewer.farmerId, groups.filter(isListed));
  const others = countByKind([...groups, ...quotes].filter((entry) => !isListed(entry)));
  const [best = null] = (await readBest(context, viewer.farmerId, bestRows)).values();
  return {
    best,
    months: monthSummaries(bidGroups(present, quotes.filter(isListed))),
    buyers: present,
    otherCount: others.reduce((sum, other) => sum + other.count, 0),
    others,
  };
}
