import type { AccountAnnouncements } from './accounts/announcements';
import type { BidAnnouncements } from './bids/announcements';
import type { FarmAnnouncements } from './farm/announcements';
import type { MarketAnnouncements } from './market/announcements';
import type { SaleAnnouncements } from './sales/announcements';

/** The changes that a feature makes known without knowing who listens. */
export type Announcements = AccountAnnouncements &
  FarmAnnouncements &
  BidAnnouncements &
  MarketAnnouncements &
  SaleAnnouncements;
