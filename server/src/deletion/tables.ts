import { pgTable, text } from 'drizzle-orm/pg-core';

/** Lets a device that still holds an account's records learn that it must erase them. */
export const purgedAccounts = pgTable('purged_accounts', { idHash: text().primaryKey() });
