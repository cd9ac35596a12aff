export interface AccountAnnouncements {
  /** The user asked to be deleted. Sessions end now; the records go with `accountPurging`. */
  deletionRequested: { userId: string };
  /** The profile is about to be deleted. Rows that cascade from it need no listener. */
  accountPurging: { userId: string };
}
