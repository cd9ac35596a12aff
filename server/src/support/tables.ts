import type { Role } from '@cropprice/core/accounts/schemas';
import type { Language } from '@cropprice/core/language';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userColumn } from '../accounts/tables';
import { instant } from '../db/columns';

/** What agents wrote. A row with the id of a built-in article replaces it, or hides it. */
export const helpArticles = pgTable('help_articles', {
  id: uuid().primaryKey(),
  language: text().$type<Language>().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  tags: text().array().notNull(),
  publishedAt: instant().notNull(),
  deleted: boolean().notNull().default(false),
});

export const supportMessages = pgTable(
  'support_messages',
  {
    id: uuid().primaryKey(),
    sequence: integer().generatedAlwaysAsIdentity(),
    threadUserId: userColumn(),
    fromRole: text().$type<Role>().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('support_messages_thread').on(table.threadUserId, table.sequence)],
);

export const supportThreads = pgTable(
  'support_threads',
  {
    userId: userColumn().primaryKey(),
    lastMessageId: uuid().notNull(),
    answered: boolean().notNull(),
    /** Lowest first: the longest wait among unanswered threads, the latest reply among the rest. */
    rank: integer().notNull(),
  },
  (table) => [index('support_threads_order').on(table.answered, table.rank)],
);
