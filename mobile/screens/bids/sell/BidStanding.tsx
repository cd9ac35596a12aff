import { gapToBest } from '@cropprice/core/bids/list';
import { bestBid } from '@cropprice/core/bids/order';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import type { Crop } from '@cropprice/core/farm/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePosition } from '../../sales/queries';
import { useRanking } from '../useRanking';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

/** The best bid is measured against the next buyer's, and every other against the best. */
export function BidStanding({ bid, crop }: { bid: ListedBid; crop: Crop }) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const navigation = useFarmerNavigation();
  const { best, bids } = useRanking(crop);
  const { unsoldTonnes } = usePosition(crop);
  if (!best || bid.checkPrice) return null;

  const isBest = best.id === bid.id;
  const lower = isBest ? bestBid(bids.filter((other) => other.buyerName !== bid.buyerName)) : bid;
  const rival = isBest ? lower : best;
  // A quote is only good for its own tonnes.
  const tonnes = Math.min(unsoldTonnes, best.tonnes ?? Infinity, bid.tonnes ?? Infinity);
  const { gapEurT, gapEur } = gapToBest(lower ?? best, best, tonnes);
  // A hidden buyer's bid, opened from an old link, can stand above the best.
  if (gapEurT < 0) return null;
  const gap = t(gapEurT ? 'compare.below' : 'compare.level', {
    amount: format.pricePerTonne(gapEurT),
  });
  const openBest = () => navigation.replace('Sell', { cropId: crop.id, bidId: best.id });

  return (
    <Card
      testID="bid-standing"
      highlighted={isBest}
      onPress={isBest ? undefined : openBest}
      className="flex-row items-center gap-3"
    >
      <View className="-my-1 flex-1 gap-0.5">
        <Text variant="heading" color={isBest ? 'teal' : 'ink'}>
          {isBest ? t('best') : gap}
        </Text>
        {gapEur > 0 && (
          <Text variant="small" color="body">
            {t(isBest ? 'compare.more' : 'compare.less', {
              euros: format.wholeEuros(gapEur),
              on: t(tonnes < unsoldTonnes ? 'compare.onQuoted' : 'compare.onUnsold', {
                tonnes: format.tonnes(tonnes),
              }),
            })}
          </Text>
        )}
        {rival && (
          <Text variant="caption" color="muted">
            {t(isBest ? 'compare.next' : 'compare.best', {
              price: format.pricePerTonne(rival.netPriceEurT),
              buyer: rival.buyerName,
              month: format.month(rival.deliveryMonth),
            })}
          </Text>
        )}
      </View>
      <Icon name={isBest ? 'award' : 'chevron-right'} color={isBest ? 'teal' : 'muted'} />
    </Card>
  );
}
