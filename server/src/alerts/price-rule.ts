import { toEuros } from '@cropprice/core/amounts';
import { type Day, parisDay } from '@cropprice/core/dates';
import { departments } from '@cropprice/core/departments';
import { defaultPlaceOf, frontPrice } from '@cropprice/core/market/reference';
import type { CropPrices } from '@cropprice/core/market/schemas';
import { FRONT } from '@cropprice/core/market/series';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { MarketAnnouncements } from '../market/announcements';
import { cropPrices } from '../market/reference';
import { recordsOf } from '../notifications/notify';
import { fireAlerts, keepingAlerts } from './fire';

type Quote = MarketAnnouncements['quotesArrived']['quotes'][number];

/** Stands for "no maturity" and "no department", as it does in the index. */
const NONE = '';
const everyDepartment = [NONE, ...departments.map(({ code }) => code)];

/** The alerts that follow a quote's series: those of a maturity and, for a place, of its area. */
function audiencesOf({ market, series }: Quote, prices: CropPrices, today: Day) {
  const front = frontPrice(prices, today);
  if (market === 'futures') {
    const maturities = [series === FRONT ? [] : [series], series === front?.series ? [NONE] : []];
    return maturities.flat().map((maturity) => ({ maturity, area: null }));
  }
  if (front) return [];
  const area = everyDepartment.filter((code) => defaultPlaceOf(prices, code) === series);
  return [{ maturity: NONE, area }];
}

async function watchesOf(tx: Db, context: Context, quotes: Quote[]) {
  const today = parisDay(context.clock());
  const watches = [];
  for (const cropType of new Set(quotes.map((quote) => quote.cropType))) {
    const prices = await cropPrices(tx, context, cropType);
    for (const quote of quotes.filter((other) => other.cropType === cropType)) {
      const { market, series, priceCents: cents } = quote;
      const news = { cropType, market, series, priceEurT: toEuros(cents) };
      for (const audience of audiencesOf(quote, prices, today)) {
        watches.push({ ...audience, crop_type: cropType, cents, news });
      }
    }
  }
  return watches;
}

const passes = {
  priceAbove: sql`alerts.threshold_cents <= watch.cents`,
  priceBelow: sql`alerts.threshold_cents >= watch.cents`,
};

export async function firePriceAlerts(tx: Db, context: Context, quotes: Quote[]): Promise<void> {
  const watches = await watchesOf(tx, context, quotes);
  if (watches.length === 0) return;
  for (const type of ['priceAbove', 'priceBelow'] as const) {
    // Lateral, so that each watch is one range of the index however many alerts there are.
    await fireAlerts(tx, context, type, (isArmed) => ({
      due: sql`
        select hit.id, hit.user_id, null::uuid as buyer_id, watch.news || jsonb_build_object(
          'type', ${type}::text, 'thresholdEurT', hit.threshold_cents * 0.01) as news
        from ${recordsOf(watches)}
          as watch(crop_type text, maturity text, area text[], cents int, news jsonb),
        lateral (
          select id, user_id, threshold_cents from alerts
          where ${isArmed} and alerts.crop_type = watch.crop_type
            and coalesce(alerts.maturity, '') = watch.maturity and ${passes[type]}
            and (watch.area is null or (
              select coalesce(region, '') from profiles where id = alerts.user_id
            ) = any(watch.area))
          ${keepingAlerts}
        ) hit`,
    }));
  }
}
