import { priceMoveEurT, transportNotSet } from '@cropprice/core/bids/pricing';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { type ComponentProps, memo } from 'react';
import { View } from 'react-native';
import { Change } from '../../market/Change';
import { BuyerName } from '../BuyerName';
import { FollowStar } from '../FollowStar';
import type { RowWriter } from './row-texts';
import { PrivateMark, QuoteFlag, RowFlag } from './RowFlag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useTextWidth } from '@/ui/useTextWidth';

interface Props {
  bid: ListedBid;
  /** The crop's best bid, or only the best of those that the filters show. */
  rank: 'best' | 'bestShown' | undefined;
  write: RowWriter;
  onOpen: (bidId: string) => void;
}

// A recycled row is drawn again at every step of a scroll, so the parts that repeat are kept.
const Move = memo(Change);
const unit = (
  <Text variant="small" color="muted">
    {'\u00a0€/t'}
  </Text>
);
const Fact = memo(function Fact(props: ComponentProps<typeof Text>) {
  return (
    <Text variant="caption" color="muted" numberOfLines={1} className="text-right" {...props} />
  );
});

/** Flags sit on the card's edge, so that gaining or losing one moves no row. */
export const BidRow = memo(function BidRow({ bid, rank, write, onOpen }: Props) {
  const texts = write(bid);
  const factsWidth = useTextWidth(96);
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
        {own ? (
          <View className="flex-row items-center justify-between gap-2">
            <BuyerName name={bid.buyerName} verified={false} />
            <PrivateMark />
          </View>
        ) : (
          <BuyerName name={bid.buyerName} verified={bid.buyerVerified} className="pr-8" />
        )}
        <View className="flex-row flex-wrap items-end gap-x-2">
          <View className="max-w-full">
            <View className="flex-row flex-wrap items-center gap-x-1.5">
              <Text variant="figure" color={gone ? 'muted' : 'ink'} tabular>
                {texts.net}
                {unit}
              </Text>
              <Move eurT={priceMoveEurT(bid) || null} small />
            </View>
            <Text variant="small" color={transportNotSet(bid) ? 'amber' : 'muted'} tabular>
              {texts.sum}
            </Text>
          </View>
          <View className="flex-1" style={{ minWidth: factsWidth }}>
            <Fact variant="tag" color="body">
              {texts.month}
            </Fact>
            <Fact>{texts.place}</Fact>
            <Fact color={texts.expiring ? 'amber' : 'muted'}>{texts.time}</Fact>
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
