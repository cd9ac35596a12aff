import type { Offer } from '@cropprice/core/offers/schemas';
import { useTranslation } from 'react-i18next';
import type { Side } from './status';
import { useFormat } from '@/i18n/format';

export function useOfferWords() {
  const { t } = useTranslation('offers');
  const format = useFormat();
  return {
    otherParty: (offer: Offer, side: Side) =>
      side === 'farmer' ? offer.buyerName : (offer.farmerName ?? t('deletedFarmer')),
    /** 30 t at 215.00 €/t */
    deal: ({ tonnes, priceEurT }: Pick<Offer, 'tonnes' | 'priceEurT'>) =>
      t('deal', { tonnes: format.tonnes(tonnes), price: format.pricePerTonne(priceEurT) }),
    period: ({ start, end }: Offer['deliveryPeriod']) =>
      start === end ? format.day(end) : `${format.dayAs(start, 'd')}–${format.day(end)}`,
    place: ({ site, terms }: Pick<Offer, 'site' | 'terms'>) => t(`place.${terms}`, { site }),
  };
}
