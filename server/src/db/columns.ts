import { timestamp } from 'drizzle-orm/pg-core';

/** Milliseconds, as in a JavaScript date, so a value read back compares equal to the stored one. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
