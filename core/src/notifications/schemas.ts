// A notification holds facts, which the app words in its user's language. It never holds the id,
// name or words of a farmer other than its recipient, so deleting a farmer leaves no trace in it.
import * as z from 'zod';
import { cropTypeField, idField, pageOf } from '../fields';

export const NOTIFICATIONS_PER_PAGE = 50;
export const NOTIFICATION_KEPT_DAYS = 365;
export const MAX_DEVICES = 20;

/** A market price with its series: a maturity, `front` or a place. */
const quoted = {
  market: z.enum(['futures', 'physical']),
  series: z.string(),
  priceEurT: z.number(),
};

const priceNews = z.object({
  type: z.enum(['priceAbove', 'priceBelow']),
  cropType: cropTypeField,
  thresholdEurT: z.number(),
  ...quoted,
});

const bidNews = z.object({
  type: z.literal('buyerBid'),
  cropType: cropTypeField,
  /** Null for a farmer who grows no such crop. */
  cropId: z.string().nullable(),
  bidId: z.string(),
  buyerName: z.string(),
  site: z.string(),
  deliveryMonth: z.string(),
  netPriceEurT: z.number(),
  /** How many bids came together. The other fields describe the best of them. */
  bidCount: z.number(),
});

const trancheNews = z.object({
  type: z.literal('trancheTriggered'),
  cropType: cropTypeField,
  cropId: z.string(),
  /** The tranches that are now to be sold, and their volume together. */
  orders: z.array(z.number()),
  tonnes: z.number(),
  priceEurT: z.number(),
});

const waitNews = z.object({
  type: z.literal('wait'),
  cropType: cropTypeField,
  cropId: z.string(),
  targetPriceEurT: z.number(),
  ...quoted,
});

const offerNews = z.object({
  type: z.enum([
    'offerReceived',
    'offerAccepted',
    'offerRejected',
    'offerExpired',
    'offerWithdrawn',
  ]),
  offerId: z.string(),
  cropType: cropTypeField,
  tonnes: z.number(),
  priceEurT: z.number(),
});

const plainNews = z.object({ type: z.enum(['supportReply', 'test']) });

export type News = z.infer<
  | typeof priceNews
  | typeof bidNews
  | typeof trancheNews
  | typeof waitNews
  | typeof offerNews
  | typeof plainNews
>;

const envelope = { id: z.string(), createdAt: z.string(), read: z.boolean() };
const notificationSchema = z.discriminatedUnion('type', [
  priceNews.extend(envelope),
  bidNews.extend(envelope),
  trancheNews.extend(envelope),
  waitNews.extend(envelope),
  offerNews.extend(envelope),
  plainNews.extend(envelope),
]);
export type AppNotification = z.infer<typeof notificationSchema>;

export const notificationPage = pageOf(notificationSchema).extend({ unreadCount: z.number() });
export type NotificationPage = z.infer<typeof notificationPage>;

/** Without `ids`, all of them. */
export const readInput = z.object({
  ids: z
    .array(z.string().regex(/^\d{1,15}$/))
    .max(NOTIFICATIONS_PER_PAGE)
    .optional(),
});

/** The token is a random id that the app makes for itself: no vendor issues it. */
export const deviceInput = z.object({
  pushToken: idField,
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceInput = z.infer<typeof deviceInput>;
export const deviceSchema = deviceInput.extend({ userId: z.string() });
