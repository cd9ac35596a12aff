import type { Context } from '../context';
import type { Db } from '../db/database';

export interface Push {
  userId: string;
  notificationId: number;
}

/** The sending end of the app's PushChannel. If `send` throws, the pushes stay in the outbox. */
export interface PushSender {
  send: (tx: Db, pushes: Push[]) => Promise<void>;
}

/** Tells each user's open apps to read their list; they then show what is new. */
export const liveStreamSender = ({ live }: Context): PushSender => ({
  send: (tx, pushes) =>
    live.send(tx, { userIds: pushes.map((push) => push.userId) }, { topic: 'notifications' }),
});
