export interface FarmAnnouncements {
  /** A crop was added or edited. */
  cropChanged: { farmerId: string; cropId: string };
  /** The crop is locked and about to be deleted. A listener may refuse. */
  cropDeleting: { farmerId: string; cropId: string };
}
