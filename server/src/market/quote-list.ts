// A history as the specification's MarketQuote records.
import { toEuros } from '@cropprice/core/amounts';
import type { Page } from '@cropprice/core/fields';
import { canonicalPlace, placeKey } from '@cropprice/core/market/places';
import { defaultPlaceOf } from '@cropprice/core/market/reference';
import type { MarketQuote, quotesQuery } from '@cropprice/core/market/schemas';
import { FRONT, quoteKinds } from '@cropprice/core/market/series';
import * as z from 'zod';
import type { Context } from '../context';
import { decodeCursor, toPage } from '../http/cursor';
import { readHistory } from './history';
import type { StoredPoint } from './points';
import { cropPrices } from './reference';

/** Five years of daily prices fit on one page. */
const PAGE_SIZE = 2000;

// A trade and a settlement can share a time.
const positionOf = ({ quotedAt, kind }: StoredPoint) => quotedAt * 2 + quoteKinds.indexOf(kind);

export async function listQuotes(
  context: Context,
  { market, cropType, range, maturity, region, cursor }: z.output<typeof quotesQuery>,
  department: string | null,
): Promise<Page<MarketQuote>> {
  const after = decodeCursor(cursor, z.number()) ?? -1;
  const place =
    market === 'physical'
      ? canonicalPlace(
          region ?? defaultPlaceOf(await cropPrices(context.db, context, cropType), department),
        )
      : null;
  const series = place ?? maturity ?? FRONT;
  const { points } = await readHistory(context, { market, cropType, series, range });
  const page = toPage(
    points.filter((point) => positionOf(point) > after),
    PAGE_SIZE,
    positionOf,
  );
  const id = `${market.slice(0, 3)}-${cropType}-${placeKey(series).replaceAll(' ', '-')}`;
  const items = page.items.map((point): MarketQuote => ({
    id,
    market,
    cropType,
    maturity: point.maturity,
    region: place,
    price: toEuros(point.cents),
    currency: 'EUR',
    time: new Date(point.quotedAt).toISOString().replace('.000Z', 'Z'),
    kind: point.kind,
  }));
  return { ...page, items };
}
