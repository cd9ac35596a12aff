import { bidGroups, monthSummaries } from '@cropprice/core/bids/filters';
import { isSameKind } from '@cropprice/core/bids/list';
import type { BidSummary, MonthSummary } from '@cropprice/core/bids/schemas';
import { fold } from '@cropprice/core/text';
import { and, count, eq, not, sql } from 'drizzle-orm';
import { buyers } from '../accounts/tables';
import type { Context } from '../context';
import { type Db, queryRows } from '../db/database';
import { bestBidFor, type BestRow, readBest } from './best';
import { eurosOrNull } from './bids';
import type { Scope } from './scope';
import { bids, follows, transportCosts } from './tables';
import { costOfSite, countsFor, farmerNetCents, isOfKind, isPlausibleFor } from './viewer';

async function buyersPresent(db: Db, { viewer, moment, ceiling }: Scope) {
  const { farmerId } = viewer;
  const groups = db
    .select({
      buyerId: bids.buyerId,
      deliveryMonth: bids.deliveryMonth,
      count: count().as('count'),
      bestNet: sql<number | null>`max(${farmerNetCents})
        filter (where ${isPlausibleFor(farmerId, ceiling)})`.as('best_net'),
    })
    .from(bids)
    .leftJoin(transportCosts, costOfSite(farmerId))
    .where(and(isOfKind(bids, viewer), countsFor(farmerId, moment)))
    .groupBy(bids.buyerId, bids.deliveryMonth)
    .as('groups');
  const rows = await db
    .select()
    .from(groups)
    .innerJoin(buyers, eq(buyers.id, groups.buyerId))
    .leftJoin(follows, and(eq(follows.farmerId, farmerId), eq(follows.buyerId, buyers.id)))
    .orderBy(groups.deliveryMonth);

  const present = new Map<string, BidSummary['buyers'][number]>();
  for (const row of rows) {
    const { profileId, ...buyer } = row.buyers;
    const { deliveryMonth, count, bestNet } = row.groups;
    const months: MonthSummary[] = present.get(buyer.id)?.months ?? [];
    months.push({ deliveryMonth, count, bestNetPriceEurT: eurosOrNull(bestNet) });
    present.set(buyer.id, { ...buyer, followed: row.follows !== null, months });
  }
  return [...present.values()].sort((a, b) => fold(a.name).localeCompare(fold(b.name)));
}

async function otherKinds(
  db: Db,
  { viewer, moment, quotes }: Scope,
): Promise<BidSummary['others']> {
  const others = await db
    .select({ campaign: bids.campaign, grade: bids.grade, count: count() })
    .from(bids)
    .where(
      and(
        eq(bids.cropType, viewer.cropType),
        not(isOfKind(bids, viewer)),
        countsFor(viewer.farmerId, moment),
      ),
    )
    .groupBy(bids.campaign, bids.grade);
  for (const { campaign, grade } of quotes.filter((quote) => !isSameKind(quote, viewer))) {
    const known = others.find((other) => other.campaign === campaign && other.grade === grade);
    if (known) known.count += 1;
    else others.push({ campaign, grade, count: 1 });
  }
  return others.sort((a, b) => (a.campaign + a.grade).localeCompare(b.campaign + b.grade));
}

export async function summarize(context: Context, scope: Scope): Promise<BidSummary> {
  const { db } = context;
  const { viewer } = scope;
  const [present, others, bestRows] = await Promise.all([
    buyersPresent(db, scope),
    otherKinds(db, scope),
    queryRows<BestRow>(db, bestBidFor(viewer, scope.moment, scope.ceiling)),
  ]);
  const [best = null] = (await readBest(context, viewer.farmerId, bestRows)).values();
  const quotes = scope.quotes.filter((quote) => isSameKind(quote, viewer));
  return {
    best,
    months: monthSummaries(bidGroups(present, quotes)),
    buyers: present,
    otherCount: others.reduce((sum, other) => sum + other.count, 0),
    others,
  };
}
