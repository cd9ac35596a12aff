import type { Routes } from '@/app/routes';

export type FarmerOfferParams = {
  Offers: undefined;
  NewOffer: { cropId: string; bidId: string };
  Offer: { offerId: string };
};
export const farmerOfferRoutes: Routes<FarmerOfferParams> = {
  Offers: { path: 'offers', screen: () => null },
  NewOffer: { path: 'crops/:cropId/bids/:bidId/offer', screen: () => null },
  Offer: { path: 'offers/:offerId', screen: () => null },
};

export type BuyerOfferParams = {};
export const buyerOfferRoutes: Routes<BuyerOfferParams> = {};
