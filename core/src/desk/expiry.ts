import type { Bid } from '../bids/schemas';
import { type Day, endOfParisDay, parisDay } from '../dates';

export const expiryDay = ({ expiresAt }: Bid): Day => parisDay(new Date(expiresAt));

/** True when the bid's expiry is that of a bare date, so its time need not be written. */
export const lastsWholeDay = (bid: Bid): boolean =>
  endOfParisDay(expiryDay(bid)).toISOString() === bid.expiresAt;
