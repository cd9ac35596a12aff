import type { ListedBid } from '@cropprice/core/bids/schemas';
import { offerTotals } from '@cropprice/core/offers/rules';
import type { Offer } from '@cropprice/core/offers/schemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferValues } from './offer-form';
import { sendOffer } from './queries';
import { useOfferWords } from './useOfferWords';
import { useFormat } from '@/i18n/format';
import { ApiError } from '@/services/http';
import { refresh } from '@/services/query-client';
import { confirm } from '@/ui/Dialog';

/** Asks for confirmation, then sends the offer at the very price that was confirmed. */
export function useSendOffer(cropId: string, bid: ListedBid) {
  const { t } = useTranslation('offers');
  const format = useFormat();
  const words = useOfferWords();
  const [id] = useState(randomUUID);

  return async (values: OfferValues): Promise<Offer | false> => {
    const { priceEurT, publishedDeductionEurT: transportDeductionEurT } = bid;
    const input = { ...values, id, cropId, bidId: bid.id, priceEurT, transportDeductionEurT };
    const { totalEur, netEur } = offerTotals(input);
    const lines = [
      bid.buyerName,
      words.deal(input),
      t('form.confirmTotal', { amount: format.euros(totalEur) }),
      netEur !== totalEur && t('form.confirmNet', { amount: format.euros(netEur) }),
      t('form.confirmDelivery', { period: words.period(values.deliveryPeriod) }),
    ];
    const paragraphs = [lines.filter(Boolean).join('\n'), t('form.binding')];
    // On a small screen the message field is out of sight.
    if (!values.message) paragraphs.push(t('form.noMessage'));
    const confirmed = await confirm({
      title: t('form.confirmTitle'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('form.confirm'),
    });
    if (!confirmed) return false;

    return sendOffer(input).catch(async (error: unknown) => {
      if (error instanceof ApiError && error.status === 409) await refresh('bids');
      throw error;
    });
  };
}
