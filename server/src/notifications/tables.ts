import type { DeviceInput, News } from '@cropprice/core/notifications/schemas';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { buyers, userColumn } from '../accounts/tables';
import { instant } from '../db/columns';

export const notifications = pgTable(
  'notifications',
  {
    userId: userColumn(),
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    news: jsonb().$type<News>().notNull(),
    /** Set when the news names a buyer, so that it is deleted with that buyer. */
    buyerId: uuid().references(() => buyers.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    read: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('notifications_buyer').on(table.buyerId).where(isNotNull(table.buyerId)),
  ],
);

/** Notifications still to be pushed. A row lives for moments, so it needs no foreign key. */
export const outbox = pgTable('outbox', {
  notificationId: bigint({ mode: 'number' }).primaryKey(),
  userId: uuid().notNull(),
});

export const devices = pgTable(
  'devices',
  {
    pushToken: uuid().primaryKey(),
    userId: userColumn(),
    platform: text().$type<DeviceInput['platform']>().notNull(),
    registeredAt: instant().notNull(),
  },
  (table) => [index('devices_user').on(table.userId)],
);
