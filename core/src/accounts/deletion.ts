import * as z from 'zod';
import { DAY_MS } from '../dates';
import { idField } from '../fields';

/** Time to change one's mind, which leaves the job two days to keep the promise of thirty. */
export const DELETION_DELAY_MS = 28 * DAY_MS;

export const purgeTime = (requestedAt: string): Date =>
  new Date(Date.parse(requestedAt) + DELETION_DELAY_MS);

export const MAX_ACCOUNTS_PER_DEVICE = 100;
export const accountIds = z.object({ ids: z.array(idField).max(MAX_ACCOUNTS_PER_DEVICE) });
