import { DAY_MS } from '@cropprice/core/dates';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { marketChanged } from '../cache';
import type { LatestRow } from './derive';

const FIRES_ALERTS_FOR_MS = 10 * DAY_MS;

/** Fires alerts for the latest prices that are news, and tells readers of the change. */
export async function publish(tx: Db, context: Context, latest: LatestRow[]): Promise<void> {
  const oldest = context.clock().getTime() - FIRES_ALERTS_FOR_MS;
  const quotes = latest
    .filter(({ isNews, time }) => isNews && time > oldest)
    .map(({ isNews, time, ...quote }) => ({ ...quote, time: new Date(time) }));
  if (quotes.length > 0) await context.announce(tx, 'quotesArrived', { quotes });

  await marketChanged(
    tx,
    context,
    latest.map(({ cropType }) => cropType),
  );
}
