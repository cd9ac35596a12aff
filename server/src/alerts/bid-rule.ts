import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { BidAnnouncements } from '../bids/announcements';
import { isAnyOf, momentOf } from '../bids/bids';
import { bids } from '../bids/tables';
import { costOfSite, countsFor, farmerNetCents } from '../bids/viewer';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { tellAlertsChanged } from './alerts';
import { fireAlerts, keepingAlerts } from './fire';
import { alerts } from './tables';

/** Following a buyer adds its alert. Unfollowing removes every alert that names it. */
export async function mirrorFollow(
  tx: Db,
  { farmerId: userId, buyerId, following }: BidAnnouncements['followChanged'],
  context: Context,
): Promise<void> {
  if (following) {
    const createdAt = context.clock();
    await tx.insert(alerts).values({ userId, type: 'buyerBid', buyerId, createdAt });
  } else {
    await tx.delete(alerts).where(and(eq(alerts.userId, userId), eq(alerts.buyerId, buyerId)));
  }
  await tellAlertsChanged(tx, context, userId);
}

const leadersBy = (amount: SQL) => sql`
  select distinct on (crop_type, grade, site_key) * from published
  order by crop_type, grade, site_key, ${amount} desc, delivery_month, id`;

/**
 * Ranking a whole sheet for each follower would cost their product. A follower's best bid either
 * has the top price of a site with a private cost, or the top net of the best site without one.
 */
const shortlists = (buyerId: string, bidIds: string[]) => sql`
  published as materialized (select * from ${bids} where ${isAnyOf(bids.id, bidIds)}),
  counts as materialized (select crop_type, count(*) from published group by crop_type),
  top_prices as materialized (
    select jsonb_object_agg(site_key, ids) as ids_by_site from (
      select site_key, jsonb_agg(id) as ids from (${leadersBy(sql`price_cents`)}) leaders
      group by site_key) sites),
  top_nets as materialized (
    select * from published where id in (
      select id from (
        select id, row_number() over (
          partition by crop_type, grade order by net_cents desc, delivery_month, id) as place
        from (${leadersBy(sql`net_cents`)}) leaders
      ) placed
      where place <= 1 + (
        select coalesce(max(count), 0) from (
          select count(*) from transport_costs where buyer_id = ${buyerId} group by farmer_id
        ) of_each_farmer)))`;

const candidates = sql`
  select * from top_nets union all
  select * from ${bids} where id = any(array(
    select jsonb_array_elements_text(ids_by_site -> site_key)::uuid from top_prices, transport_costs
    where farmer_id = alerts.user_id and buyer_id = follows.buyer_id))`;

const isWanted = sql`
  coalesce(bids.crop_type = alerts.crop_type, bids.crop_type = any(grown.types), true)`;

const bidCount = sql`case when alerts.threshold_cents is null
  then (select sum(count) from counts as bids where ${isWanted})
  else (
    select count(*) from published as bids left join transport_costs on ${costOfSite(alerts.userId)}
    where ${isWanted} and ${farmerNetCents} >= alerts.threshold_cents) end`;

/** Tells each follower once, of the published bid that nets them most. */
export function fireBidAlerts(
  tx: Db,
  { buyerId, bidIds }: BidAnnouncements['bidsPublished'],
  context: Context,
): Promise<void> {
  const moment = momentOf(context.clock());
  // A premium grade always nets more, so the grades that the farmer grows come first.
  const bestForAlert = sql`
    select bids.id, bids.crop_type, bids.campaign, bids.grade, bids.site, bids.delivery_month,
      ${farmerNetCents} as net,
      coalesce(bids.crop_type || bids.grade = any(grown.grades), false) as is_grown_grade
    from (${candidates}) bids left join transport_costs on ${costOfSite(alerts.userId)}
    where ${countsFor(alerts.userId, moment)} and ${isWanted}
      and ${farmerNetCents} >= coalesce(alerts.threshold_cents, 0)
    order by is_grown_grade desc, net desc, bids.delivery_month, bids.id limit 1`;

  const cropToOpen = sql`
    select id from crops where farmer_id = alerts.user_id and crop_type = best.crop_type
    order by campaign = best.campaign desc, grade = best.grade desc, campaign desc, id limit 1`;

  return fireAlerts(tx, context, 'buyerBid', (isArmed) => ({
    due: sql`
      with ${shortlists(buyerId, bidIds)}
      select alerts.id, alerts.user_id, follows.buyer_id, best.net, best.is_grown_grade,
        jsonb_build_object(
          'type', alerts.type, 'cropType', best.crop_type, 'cropId', (${cropToOpen}),
          'bidId', best.id, 'buyerName', buyers.name, 'site', best.site,
          'deliveryMonth', best.delivery_month, 'netPriceEurT', best.net * 0.01,
          'bidCount', ${bidCount}) as news
      from follows
      join buyers on buyers.id = follows.buyer_id
      join alerts on alerts.user_id = follows.farmer_id
        and (alerts.buyer_id is null or alerts.buyer_id = follows.buyer_id),
      lateral (
        select array_agg(crop_type) as types, array_agg(crop_type || grade) as grades
        from crops where farmer_id = alerts.user_id
      ) grown,
      lateral (${bestForAlert}) best
      where follows.buyer_id = ${buyerId} and ${isArmed} ${keepingAlerts}`,
    fresh: sql`
      select distinct on (user_id) * from fired order by user_id, is_grown_grade desc, net desc`,
  }));
}
