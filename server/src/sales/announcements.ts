export interface SaleAnnouncements {
  /** Sales of these crops were added, edited, moved or deleted. */
  salesChanged: { farmerId: string; cropIds: string[] };
}
