import { toEuros, toTonnes } from '@cropprice/core/amounts';
import { monthOf } from '@cropprice/core/dates';
import { idField, instantField, type Page } from '@cropprice/core/fields';
import { offerStatusAt } from '@cropprice/core/offers/rules';
import type { Offer, OffersQuery, OfferStatus } from '@cropprice/core/offers/schemas';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Caller } from '../access/callers';
import { ownedThrough } from '../access/ownership';
import { profiles } from '../accounts/tables';
import { eurosOrNull } from '../bids/bids';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { decodeCursor, toPage } from '../http/cursor';
import { notFound } from '../http/refusal';
import { type OfferRow, offers } from './tables';

const PAGE_SIZE = 50;

export const sentOffers = ownedThrough(offers, offers.farmerId);
export const receivedOffers = ownedThrough(offers, offers.buyerId);

export const pendingAt = (now: Date): SQL =>
  sql`(${offers.status} = 'pending' and ${offers.expiresAt} > ${now.toISOString()})`;
/** Past its expiry, and not yet marked so. */
export const lapsedAt = (now: Date): SQL =>
  sql`(${offers.status} = 'pending' and ${offers.expiresAt} <= ${now.toISOString()})`;

function hasStatus(status: OfferStatus, now: Date): SQL {
  if (status === 'pending') return pendingAt(now);
  const stored = eq(offers.status, status);
  return status === 'expired' ? sql`(${stored} or ${lapsedAt(now)})` : stored;
}

const isPartyTo = ({ id, buyerId }: Caller) =>
  buyerId ? eq(offers.buyerId, buyerId) : eq(offers.farmerId, id);

interface NamedRow {
  offer: OfferRow;
  farmerName: string | null;
  farmerRegion: string | null;
}

const selectOffers = (db: Db, where: SQL | undefined) =>
  db
    .select({ offer: offers, farmerName: profiles.displayName, farmerRegion: profiles.region })
    .from(offers)
    .leftJoin(profiles, eq(profiles.id, offers.farmerId))
    .where(where);

function toOffer({ offer, ...farmer }: NamedRow, now: Date): Offer {
  const { kilograms, priceCents, deductionCents, deliveryStart, deliveryEnd, ...shared } = offer;
  const status = offerStatusAt(offer, now);
  const decidedAt = status === 'expired' ? offer.expiresAt : offer.decidedAt;
  return {
    ...shared,
    ...farmer,
    tonnes: toTonnes(kilograms),
    priceEurT: toEuros(priceCents),
    transportDeductionEurT: eurosOrNull(deductionCents),
    deliveryMonth: monthOf(deliveryStart),
    deliveryPeriod: { start: deliveryStart, end: deliveryEnd },
    status,
    createdAt: offer.createdAt.toISOString(),
    expiresAt: offer.expiresAt.toISOString(),
    decidedAt: decidedAt?.toISOString() ?? null,
  };
}

export async function readOffer({ db, clock }: Context, caller: Caller, id: string) {
  const [row] = await selectOffers(db, and(eq(offers.id, id), isPartyTo(caller)));
  if (!row) throw notFound();
  return toOffer(row, clock());
}

export async function listOffers(
  { db, clock }: Context,
  caller: Caller,
  { cropId, status, cursor }: OffersQuery,
): Promise<Page<Offer>> {
  const now = clock();
  const last = decodeCursor(cursor, z.tuple([instantField, idField]));
  const where = and(
    isPartyTo(caller),
    cropId ? eq(offers.cropId, cropId) : undefined,
    status && hasStatus(status, now),
    last && sql`(${offers.createdAt}, ${offers.id}) < (${last[0]}, ${last[1]})`,
  );
  const rows = await selectOffers(db, where)
    .orderBy(desc(offers.createdAt), desc(offers.id))
    .limit(PAGE_SIZE + 1);
  const listed = rows.map((row) => toOffer(row, now));
  return toPage(listed, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}
