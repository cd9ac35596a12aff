import { offerStatusAt } from '@cropprice/core/offers/rules';
import { useOffers } from './queries';
import { useNow } from '@/ui/useNow';

/** The offers that wait for the buyer's answer, as far as the inbox has read them. */
export function usePendingOfferCount(): number {
  const now = useNow();
  const { data: offers = [] } = useOffers({ status: 'pending' });
  return offers.filter((offer) => offerStatusAt(offer, now) === 'pending').length;
}
