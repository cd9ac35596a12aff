// The prepared statements that read one page of a farmer's ranking.
import { toCents } from '@cropprice/core/amounts';
import { type FilterName, filterNames } from '@cropprice/core/bids/filters';
import type { Ranked } from '@cropprice/core/bids/order';
import { type BidFilters, BIDS_PAGE_SIZE, MAX_BIDS_PAGE_SIZE } from '@cropprice/core/bids/schemas';
import { departmentsOfRegion } from '@cropprice/core/departments';
import { and, type SQL, sql } from 'drizzle-orm';
import { buyers } from '../accounts/tables';
import { type Db, onlyRow } from '../db/database';
import { type ListedRow, type OwnSettings, selectListed, versionOf } from './listed';
import { preparedOnce } from './prepared';
import { rankedBids } from './ranking';
import { momentPlaceholders, type Scope } from './scope';
import { bids } from './tables';
import { isFollowedBy } from './viewer';

export interface PageRequest {
  scope: Scope;
  filters: BidFilters;
  /** The last bid of the page before. */
  last: Ranked | undefined;
  /** More bids than this are read, where there are more. */
  limit: number;
}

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
  myRegion: sql`${bids.buyerId} = any(array(select near.id from ${buyers} near
    where near.region = any(string_to_array(${slot('departments')}, ','))))`,
};

const valuesOf = ({ scope, filters, last }: PageRequest) => ({
  ...scope.viewer,
  ...scope.moment,
  buyerId: filters.buyerId,
  deliveryMonth: filters.deliveryMonth,
  departments: filters.myRegion && departmentsOfRegion(scope.department ?? '').join(','),
  lastNet: last && toCents(last.netPriceEurT),
  lastMonth: last?.deliveryMonth,
  lastCreatedAt: last?.createdAt,
  lastId: last?.id,
});

const shapeOf = ({ filters, last, limit }: PageRequest) => ({
  filters: filterNames.filter((name) => filters[name]),
  continued: last !== undefined,
  // Two sizes serve every limit, which keeps the statements few.
  limit: (limit > BIDS_PAGE_SIZE ? MAX_BIDS_PAGE_SIZE : BIDS_PAGE_SIZE) + 1,
});
type Shape = ReturnType<typeof shapeOf>;

const ranked = ({ filters, continued, limit }: Shape) =>
  sql`(${rankedBids({
    viewer,
    moment: momentPlaceholders,
    limit,
    where: and(...filters.map((name) => conditions[name])),
    after: continued ? position : undefined,
  })}) ranked`;

export type OutlineRow = OwnSettings & { id: string; version: string };

const outlineStatement = preparedOnce('bids_outline', (db, shape: Shape) =>
  db
    .select({
      // One value, since the drivers' work per row and column costs more than the query.
      rows: sql<OutlineRow[]>`coalesce(json_agg(outline), '[]')`,
    })
    .from(
      sql`(
        select ranked.id, ${versionOf(sql`ranked.bid_xmin`)} as version,
          ${isFollowedBy(farmerId, buyers.id)} as followed, ranked.cost_cents as "costCents"
        from ${ranked(shape)} join ${buyers} on ${buyers.id} = ranked.buyer_id
      ) outline`,
    ),
);

const rowsStatement = preparedOnce('bids_page', (db, shape: Shape) =>
  selectListed(db, farmerId, sql`${bids.id} = any(array(select id from ${ranked(shape)}))`),
);

/** Which bids the page holds, and what the farmer has set for each. */
export const readOutline = async (db: Db, page: PageRequest): Promise<OutlineRow[]> =>
  onlyRow(await outlineStatement(db, shapeOf(page)).execute(valuesOf(page))).rows;

export const readRows = (db: Db, page: PageRequest): Promise<ListedRow[]> =>
  rowsStatement(db, shapeOf(page)).execute(valuesOf(page));
