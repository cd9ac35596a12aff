// Spikes, daily prices and latest prices depend only on which quotes are stored. They are worked
// out again from just before the earliest change, so the order of arrival cannot matter.
import { judgeSpikes, SPIKE_PERCENT, type Suspect } from '@cropprice/core/prices/spikes';
import { sql } from 'drizzle-orm';
import { type Db, queryRows } from '../../db/database';
import type { MarketAnnouncements } from '../announcements';
import { notHeld } from '../tables';
import { fromMs, inMs, intArray, keysAsRows, type QuoteKey, type SeriesChange } from './quote-sql';

/**
 * Where each series' work starts. The quote before a change has a new neighbour, so the last sound
 * one before that is the first whose standing is sure.
 */
const starts = (changes: SeriesChange[]) => sql`(
  select c."seriesId" as series_id, coalesce(sound.time, '-infinity') as time,
    coalesce(sound.kind, 'trade') as kind, coalesce(sound.day, '-infinity') as day
  from json_to_recordset(${JSON.stringify(changes)}::text::json) as c("seriesId" int, since float8)
  left join lateral (
    select time, kind, day from quotes
    where series_id = c."seriesId" and not spike and time < (
      select max(time) from quotes
      where series_id = c."seriesId" and time < ${fromMs(sql`c.since`)})
    order by time desc, kind desc limit 1
  ) sound on true)`;

type SuspectRow = Suspect & QuoteKey & { spike: boolean };

/** Gives the quotes that have just become spikes. */
async function markSpikes(tx: Db, changes: SeriesChange[]): Promise<QuoteKey[]> {
  const suspects = await queryRows<SuspectRow>(
    tx,
    sql`
      select start.series_id as "seriesId", ${inMs(sql`q.time`)} as time, q.kind, q.spike,
        q.price_cents as "priceCents", q.next_cents as "nextCents",
        (select json_build_object('time', ${inMs(sql`time`)}, 'priceCents', price_cents) from quotes
          where series_id = start.series_id and (time, kind) < (q.time, q.kind) and q.position > 1
          order by time desc, kind desc limit 1) as previous,
        q.position - 1 = lag(q.position, 1, -1::int8) over series as "followsSuspect"
      from ${starts(changes)} start, lateral (
        select time, kind, spike, price_cents,
          lead(price_cents) over in_time as next_cents, row_number() over in_time as position
        from quotes where series_id = start.series_id and (time, kind) >= (start.time, start.kind)
        window in_time as (order by time, kind rows current row)
      ) q
      where q.spike or q.next_cents is null
        or abs(q.price_cents - q.next_cents) * 100 > ${SPIKE_PERCENT} * q.next_cents
      window series as (partition by start.series_id order by q.position)
      order by start.series_id, q.position`,
  );
  const verdicts = judgeSpikes(suspects);
  const turned = suspects.filter(({ spike }, index) => spike !== verdicts[index]);
  if (turned.length > 0) {
    await tx.execute(sql`
      update quotes set spike = not spike where (series_id, time, kind) in ${keysAsRows(turned)}`);
  }
  return turned.filter(({ spike }) => !spike);
}

async function rewriteDailyPrices(tx: Db, changes: SeriesChange[]): Promise<void> {
  await tx.execute(sql`
    delete from daily_prices where ctid = any(array(
      select d.ctid from ${starts(changes)} start, lateral (
        select ctid from daily_prices where series_id = start.series_id and day >= start.day offset 0
      ) d))`);
  // The bound on time is there for the index: no day is longer than 25 hours.
  await tx.execute(sql`
    insert into daily_prices (series_id, day, time, kind, price_cents)
    select start.series_id, q.* from ${starts(changes)} start, lateral (
      select distinct on (day) day, time, kind, price_cents from quotes
      where series_id = start.series_id and time > start.time - interval '25 hours'
        and day >= start.day and ${notHeld}
      order by day, kind desc, time desc
    ) q`);
}

type Arrival = MarketAnnouncements['quotesArrived']['quotes'][number];
export type LatestRow = Omit<Arrival, 'time'> & { time: number; isNews: boolean };

const updateLatest = (tx: Db, changes: SeriesChange[]) =>
  queryRows<LatestRow>(
    tx,
    sql`
      update price_series series
      set latest_cents = q.price_cents, latest_time = q.time, latest_kind = q.kind
      from price_series was left join lateral (
        select time, kind, price_cents from quotes where series_id = was.id and ${notHeld}
        order by time desc, kind desc limit 1
      ) q on true
      where was.id = series.id
        and was.id = any(${intArray(changes.map(({ seriesId }) => seriesId))})
      returning series.market, series.crop_type as "cropType", series.name as series,
        q.price_cents as "priceCents", ${inMs(sql`q.time`)} as time,
        coalesce((q.time, q.kind) > (was.latest_time, was.latest_kind)
          or (q.time, q.kind) = (was.latest_time, was.latest_kind)
            and q.price_cents <> was.latest_cents, q.time is not null) as "isNews"`,
  );

/** Brings everything that follows from the quotes up to date. */
export async function derive(tx: Db, changes: SeriesChange[]) {
  if (changes.length === 0) return { newSpikes: [], latest: [] };
  const newSpikes = await markSpikes(tx, changes);
  await rewriteDailyPrices(tx, changes);
  return { newSpikes, latest: await updateLatest(tx, changes) };
}
