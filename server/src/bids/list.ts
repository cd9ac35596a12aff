import { matchesFilters } from '@cropprice/core/bids/filters';
import { isSameKind } from '@cropprice/core/bids/list';
import { compareBids } from '@cropprice/core/bids/order';
import type { bidListQuery, ListedBid } from '@cropprice/core/bids/schemas';
import {
  idField,
  instantField,
  MAX_PRICE_EUR_T,
  monthField,
  type Page,
} from '@cropprice/core/fields';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import type { Caller } from '../access/callers';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { decodeCursor, toPage } from '../http/cursor';
import { personalise, toPublicBid } from './listed';
import { type PageRequest, readOutline, readRows } from './page-statements';
import { readScope } from './scope';

const MAX_REMEMBERED_BIDS = 20_000;

const cursorSchema = z.object({
  netPriceEurT: z.number().min(-MAX_PRICE_EUR_T).max(MAX_PRICE_EUR_T),
  deliveryMonth: monthField,
  createdAt: instantField,
  id: idField,
});

const positionOf = ({ netPriceEurT, deliveryMonth, createdAt, id }: ListedBid) => ({
  netPriceEurT,
  deliveryMonth,
  createdAt,
  id,
});

const jsonOfRemembered = new WeakMap<ListedBid, string>();

export function pageAsJson({ items, nextCursor }: Page<ListedBid>): string {
  const bids = items.map((bid) => jsonOfRemembered.get(bid) ?? JSON.stringify(bid));
  return `{"items":[${bids.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

/**
 * Farmers see much the same bids at the top, and turning rows into records costs more than ranking
 * them. So the database ranks on every request, and a bid's public part is reused for as long as
 * the database gives the same version of it. Nothing private is kept, and nothing can be stale.
 */
export function createBidList(context: Context) {
  const remembered = new LRUCache<string, { version: string; bid: ListedBid }>({
    max: MAX_REMEMBERED_BIDS,
  });

  async function readPublished(db: Db, page: PageRequest): Promise<ListedBid[]> {
    const { ceiling, now } = page.scope;
    const reused = (await readOutline(db, page)).map((row) => {
      const known = remembered.get(row.id);
      return known?.version === row.version ? personalise(known.bid, row, ceiling) : undefined;
    });
    if (reused.every((bid) => bid !== undefined)) return reused;

    // All anew: a page pieced together from two moments could put its cursor past unread bids.
    return (await readRows(db, page)).map((row) => {
      const bid = toPublicBid(row, now);
      remembered.set(bid.id, { version: row.version, bid });
      jsonOfRemembered.set(bid, JSON.stringify(bid));
      return personalise(bid, row, ceiling);
    });
  }

  return async (caller: Caller, query: z.output<typeof bidListQuery>): Promise<Page<ListedBid>> => {
    const { limit } = query;
    const last = decodeCursor(query.cursor, cursorSchema);
    const scope = await readScope(context, caller, query);
    const published = await readPublished(context.db, { scope, filters: query, last, limit });
    const quotes = scope.quotes.filter(
      (quote) =>
        isSameKind(quote, scope.viewer) &&
        matchesFilters(quote, query, scope.department) &&
        (!last || compareBids(last, quote) < 0),
    );
    return toPage([...published, ...quotes].sort(compareBids), limit, positionOf);
  };
}
