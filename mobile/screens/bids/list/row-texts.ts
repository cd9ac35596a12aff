import { transportNotSet } from '@cropprice/core/bids/pricing';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { DAY_MS } from '@cropprice/core/dates';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import type { Format } from '@/i18n/format';

/** The buyer fetches the grain and deducts nothing for it. */
export const isCollectedFree = (bid: ListedBid): boolean =>
  bid.ownerFarmerId === null &&
  bid.terms === 'depart' &&
  !bid.ownTransport &&
  !bid.transportDeductionEurT;

/** Words a list's rows at one moment. Thousands of bids share a few months and times. */
export function rowWriter(t: TFunction<'bids'>, format: Format, now: Date) {
  const monthText = weakMapMemoize(format.month);
  const ageText = weakMapMemoize((pricedAt: string) =>
    t('row.age', { duration: format.duration(now.getTime() - Date.parse(pricedAt)) }),
  );

  function sumText(bid: ListedBid) {
    if (transportNotSet(bid)) return t('row.transportNotSet');
    if (isCollectedFree(bid)) return t('row.collected');
    if (!bid.transportDeductionEurT && !bid.ownTransport) return t('row.noDeduction');
    const figures = `${format.price(bid.priceEurT)} − ${format.price(bid.transportDeductionEurT)}`;
    return bid.ownTransport ? t('row.ownTransport', { figures }) : figures;
  }

  return (bid: ListedBid) => {
    const left = Date.parse(bid.expiresAt) - now.getTime();
    const expiry = left < DAY_MS && t('row.expiresIn', { duration: format.duration(left) });
    const quoted = bid.date && t('row.quotedOn', { day: format.shortDay(bid.date) });
    return {
      net: format.price(bid.netPriceEurT),
      sum: sumText(bid),
      month: monthText(bid.deliveryMonth),
      place: [bid.tonnes && format.tonnes(bid.tonnes), bid.site].filter(Boolean).join(' · '),
      time: expiry || quoted || ageText(bid.pricedAt),
      expiring: Boolean(expiry),
    };
  };
}
export type RowWriter = ReturnType<typeof rowWriter>;
