import { toCents } from '@cropprice/core/amounts';
import { type FilterName, filterNames, matchesFilters } from '@cropprice/core/bids/filters';
import { isSameKind } from '@cropprice/core/bids/list';
import { compareBids } from '@cropprice/core/bids/order';
import {
  type bidListQuery,
  BIDS_PAGE_SIZE,
  type ListedBid,
  MAX_BIDS_PAGE_SIZE,
} from '@cropprice/core/bids/schemas';
import { departmentsOfRegion } from '@cropprice/core/departments';
import {
  idField,
  instantField,
  MAX_PRICE_EUR_T,
  monthField,
  type Page,
} from '@cropprice/core/fields';
import { and, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Caller } from '../access/callers';
import { buyers } from '../accounts/tables';
import type { Context } from '../context';
import { decodeCursor, toPage } from '../http/cursor';
import { momentOf } from './bids';
import { selectListed, toListedBid } from './listed';
import { preparedOnce } from './prepared';
import { rankedBids } from './ranking';
import { momentPlaceholders, readScope } from './scope';
import { bids } from './tables';
import { isFollowedBy } from './viewer';

const cursorSchema = z.object({
  netPriceEurT: z.number().min(-MAX_PRICE_EUR_T).max(MAX_PRICE_EUR_T),
  deliveryMonth: monthField,
  createdAt: instantField,
  id: idField,
});

const slot = (name: string) => sql.placeholder(name);
const farmerId = slot('farmerId');
const viewer = {
  farmerId,
  cropType: slot('cropType'),
  campaign: slot('campaign'),
  grade: slot('grade'),
};
const position = {
  netCents: slot('lastNet'),
  deliveryMonth: slot('lastMonth'),
  createdAt: slot('lastCreatedAt'),
  id: slot('lastId'),
};
const conditions: Record<FilterName, SQL> = {
  buyerId: sql`${bids.buyerId} = ${slot('buyerId')}`,
  deliveryMonth: sql`${bids.deliveryMonth} = ${slot('deliveryMonth')}`,
  followed: isFollowedBy(farmerId),
  myRegion: sql`${bids.buyerId} in (select near.id from ${buyers} near
    where near.region = any(string_to_array(${slot('departments')}, ',')))`,
};

interface Shape {
  filters: FilterName[];
  continued: boolean;
  limit: number;
}

const pageOfBids = preparedOnce('page_of_bids', (db, { filters, continued, limit }: Shape) => {
  const ranked = rankedBids({
    viewer,
    moment: momentPlaceholders,
    limit,
    where: and(...filters.map((name) => conditions[name])),
    after: continued ? position : undefined,
  });
  return selectListed(
    db,
    farmerId,
    sql`${bids.id} = any(array(select id from (${ranked}) ranked))`,
  );
});

export async function listBids(
  context: Context,
  caller: Caller,
  query: z.output<typeof bidListQuery>,
): Promise<Page<ListedBid>> {
  const last = decodeCursor(query.cursor, cursorSchema);
  const scope = await readScope(context, caller, query);
  const rows = await pageOfBids(context.db, {
    filters: filterNames.filter((name) => query[name]),
    continued: last !== undefined,
    // Two sizes serve every limit, which keeps the prepared statements few.
    limit: (query.limit > BIDS_PAGE_SIZE ? MAX_BIDS_PAGE_SIZE : BIDS_PAGE_SIZE) + 1,
  }).execute({
    ...scope.viewer,
    ...momentOf(scope.now),
    buyerId: query.buyerId,
    deliveryMonth: query.deliveryMonth,
    departments: query.myRegion && departmentsOfRegion(caller.region ?? '').join(','),
    lastNet: last && toCents(last.netPriceEurT),
    lastMonth: last?.deliveryMonth,
    lastCreatedAt: last?.createdAt,
    lastId: last?.id,
  });

  const quotes = scope.quotes.filter(
    (quote) =>
      isSameKind(quote, scope.viewer) &&
      matchesFilters(quote, query, caller.region) &&
      (!last || compareBids(last, quote) < 0),
  );
  const merged = [...rows.map((row) => toListedBid(row, scope.ceiling, scope.now)), ...quotes];
  return toPage(merged.sort(compareBids), query.limit, (bid) => cursorSchema.parse(bid));
}
