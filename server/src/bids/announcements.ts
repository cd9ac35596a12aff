import type { CropType } from '@cropprice/core/crop-types';

export interface BidAnnouncements {
  /** A buyer published these bids or improved their net price. One sheet is one announcement. */
  bidsPublished: { buyerId: string; bidIds: string[] };
  /** A buyer closed these bids or moved their expiry. */
  bidsRetimed: { bidIds: string[] };
  /** One farmer's own quotes, transport costs or hidden buyers changed what is best for them. */
  farmerBidsChanged: { farmerId: string; cropTypes?: CropType[] };
  followChanged: { farmerId: string; buyerId: string; following: boolean };
}
