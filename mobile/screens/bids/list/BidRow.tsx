import { priceMoveEurT, transportNotSet } from '@cropprice/core/bids/pricing';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { DAY_MS } from '@cropprice/core/dates';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Change } from '../../market/Change';
import { BuyerName } from '../BuyerName';
import { FollowStar } from '../FollowStar';
import { PrivateMark, QuoteFlag, RowFlag } from './RowFlag';
import { useFormat } from '@/i18n/format';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  bid: ListedBid;
  /** The crop's best bid, or only the best of those that the filters show. */
  rank: 'best' | 'bestShown' | undefined;
  now: Date;
  onOpen: (bidId: string) => void;
}

function useRowTexts(bid: ListedBid, now: Date) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const left = Date.parse(bid.expiresAt) - now.getTime();
  const expiring = left < DAY_MS;

  function sum() {
    if (transportNotSet(bid)) return t('row.transportNotSet');
    if (bid.transportDeductionEurT === null) return t('row.collected');
    const figures = `${format.price(bid.priceEurT)} − ${format.price(bid.transportDeductionEurT)}`;
    return bid.ownTransport ? t('row.ownTransport', { figures }) : figures;
  }

  function time() {
    if (expiring) return t('row.expiresIn', { duration: format.duration(left) });
    if (bid.date) return t('row.quotedOn', { day: format.shortDay(bid.date) });
    return t('row.age', { duration: format.duration(now.getTime() - Date.parse(bid.pricedAt)) });
  }

  return {
    net: format.price(bid.netPriceEurT),
    sum: sum(),
    month: format.month(bid.deliveryMonth),
    place: [bid.tonnes && format.tonnes(bid.tonnes), bid.site].filter(Boolean).join(' · '),
    time: time(),
    expiring,
  };
}

/** Flags sit on the card's edge, so that gaining or losing one moves no row. */
export const BidRow = memo(function BidRow({ bid, rank, now, onOpen }: Props) {
  const texts = useRowTexts(bid, now);
  const own = bid.ownerFarmerId !== null;
  const gone = bid.status !== 'open';
  const flag = gone ? 'gone' : bid.checkPrice ? 'checkPrice' : rank;
  const fill = gone ? 'bg-field' : flag === 'best' ? 'bg-tint' : 'bg-page';
  const border = flag === 'best' || flag === 'bestShown' ? 'border-teal' : 'border-line';

  return (
    <View testID="bid-row" className="mx-4 mt-3">
      <Touchable
        onPress={() => onOpen(bid.id)}
        className={`gap-1.5 rounded-2xl border px-4 pb-3 pt-3.5 ${fill} ${border}`}
      >
        <View className={`flex-row items-center justify-between gap-2 ${own ? '' : 'pr-8'}`}>
          <BuyerName name={bid.buyerName} verified={bid.buyerVerified} />
          {own && <PrivateMark />}
        </View>
        <View className="flex-row flex-wrap items-end gap-x-2">
          <View className="max-w-full">
            <View className="flex-row flex-wrap items-center gap-x-1.5">
              <Text variant="figure" color={gone ? 'muted' : 'ink'} tabular>
                {texts.net}
                <Text variant="small" color="muted">
                  {'\u00a0€/t'}
                </Text>
              </Text>
              <Change eurT={priceMoveEurT(bid) || null} small />
            </View>
            <Text variant="small" color={transportNotSet(bid) ? 'amber' : 'muted'} tabular>
              {texts.sum}
            </Text>
          </View>
          <View className="min-w-24 flex-1">
            <Text variant="tag" color="body" className="text-right">
              {texts.month}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1} className="text-right">
              {texts.place}
            </Text>
            <Text
              variant="caption"
              color={texts.expiring ? 'amber' : 'muted'}
              numberOfLines={1}
              className="text-right"
            >
              {texts.time}
            </Text>
          </View>
        </View>
        {(flag ?? own) && (
          <View className="absolute bottom-full left-3 -mb-2.5 flex-row gap-1">
            {flag && <RowFlag name={flag} />}
            {own && <QuoteFlag quoteId={bid.id} />}
          </View>
        )}
      </Touchable>
      {!own && bid.buyerId !== null && (
        <FollowStar
          buyerId={bid.buyerId}
          name={bid.buyerName}
          followed={bid.followed}
          className="absolute right-0.5 top-0"
        />
      )}
    </View>
  );
});
