import type { BuyerKind, Role } from '@cropprice/core/accounts/schemas';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  role: text().$type<Role>(),
  displayName: text().notNull().default(''),
  region: text(),
  currency: text().notNull().default('EUR'),
  createdAt: instant().notNull(),
  deletionRequestedAt: instant(),
});

/** A column naming the user that a row belongs to, and goes with. */
export const userColumn = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

export const buyers = pgTable('buyers', {
  id: uuid().primaryKey().defaultRandom(),
  profileId: userColumn().unique('buyers_profile_id_unique'),
  name: text().notNull(),
  kind: text().$type<BuyerKind>().notNull(),
  region: text(),
  verified: boolean().notNull().default(false),
});

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    hash: text().notNull(),
    triesLeft: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('sign_in_codes_email').on(table.email)],
);

/** One per signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userColumn(),
    refreshHash: text().notNull().unique('sessions_refresh_hash_unique'),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const accessTokens = pgTable(
  'access_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index('access_tokens_session').on(table.sessionId)],
);

/** A finished social sign-in, waiting for the app that started it. */
export const socialTickets = pgTable('social_tickets', {
  hash: text().primaryKey(),
  email: text().notNull(),
  challenge: text().notNull(),
  expiresAt: instant().notNull(),
});
