import type { Routes } from '@/app/routes';

export type BidParams = { Sell: { cropId: string; bidId: string } };
export const bidRoutes: Routes<BidParams> = {
  Sell: { path: 'crops/:cropId/bids/:bidId', screen: () => null },
};
