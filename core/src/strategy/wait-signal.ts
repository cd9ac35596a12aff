// The wait signal as two bounds, so that the database can apply it to every strategy at once.
import type { Cents } from '../amounts';
import { addDays, type Day } from '../dates';

const GAP_PCT = 5;
const CASH_MARGIN_DAYS = 30;

/** The lowest target that this price is more than 5% below. */
export const lowestTargetToWaitFor = (price: Cents): Cents =>
  Math.floor((price * 100) / (100 - GAP_PCT)) + 1;

/** The earliest cash need date that is more than 30 days away. */
export const earliestCashDateToWait = (today: Day): Day => addDays(today, CASH_MARGIN_DAYS + 1);
