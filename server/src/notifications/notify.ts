import type { News } from '@cropprice/core/notifications/schemas';
import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { type Db, onlyRow, queryRows } from '../db/database';
import { wakeOutbox } from './outbox';
import { notifications, outbox } from './tables';

/** Any number of rows as one parameter. Follow it with `as name(column type, …)`. */
export const recordsOf = (rows: object[]): SQL =>
  sql`jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)`;

/**
 * Stores and queues notifications in one statement. `queries` is the list of a
 * WITH clause; one of them, `fresh`, gives `user_id`, `news` (jsonb) and `buyer_id`.
 */
export async function notifyFrom(tx: Db, context: Context, queries: SQL): Promise<void> {
  const { count } = onlyRow(
    await queryRows<{ count: number }>(
      tx,
      sql`with ${queries},
        stored as (
          insert into ${notifications} (user_id, news, buyer_id, created_at)
          select user_id, news, buyer_id, ${context.clock().toISOString()}::timestamptz from fresh
          returning id, user_id
        ),
        queued as (insert into ${outbox} (notification_id, user_id) select id, user_id from stored)
        select count(*)::int as count from stored`,
    ),
  );
  if (count > 0) await wakeOutbox(tx);
}

/** Adds to these users' lists, and pushes once the transaction commits. There is no cooldown. */
export async function notifyUsers(
  tx: Db,
  context: Context,
  messages: { userId: string; news: News }[],
): Promise<void> {
  if (messages.length === 0) return;
  await notifyFrom(
    tx,
    context,
    sql`fresh as (
      select "userId" as user_id, news, null::uuid as buyer_id
      from ${recordsOf(messages)} as ("userId" uuid, news jsonb)
    )`,
  );
}
