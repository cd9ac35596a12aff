import { AnswerOfferScreen } from './AnswerOfferScreen';
import { NewOfferScreen } from './NewOfferScreen';
import { OfferScreen } from './OfferScreen';
import { OffersScreen } from './OffersScreen';
import type { Answer } from './queries';
import { ReceivedOfferScreen } from './ReceivedOfferScreen';
import type { Routes } from '@/app/routes';

export type FarmerOfferParams = {
  Offers: undefined;
  NewOffer: { cropId: string; bidId: string };
  Offer: { offerId: string };
};
export const farmerOfferRoutes: Routes<FarmerOfferParams> = {
  Offers: { path: 'offers', screen: OffersScreen },
  NewOffer: { path: 'crops/:cropId/bids/:bidId/offer', screen: NewOfferScreen },
  Offer: { path: 'offers/:offerId', screen: OfferScreen },
};

export type BuyerOfferParams = {
  ReceivedOffer: { offerId: string };
  AnswerOffer: { offerId: string; answer: Answer };
};
export const buyerOfferRoutes: Routes<BuyerOfferParams> = {
  ReceivedOffer: { path: 'inbox/:offerId', screen: ReceivedOfferScreen },
  AnswerOffer: { path: 'inbox/:offerId/:answer', screen: AnswerOfferScreen },
};
