import { toCents, toEuros, toKilograms, worth } from '@cropprice/core/amounts';
import { bidBasis } from '@cropprice/core/bids/basis';
import { gapToBest, isSameKind } from '@cropprice/core/bids/list';
import { bestBid } from '@cropprice/core/bids/order';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { parisDay } from '@cropprice/core/dates';
import type { Crop } from '@cropprice/core/farm/schemas';
import { proxyOf } from '@cropprice/core/market/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pricesOf, useOverview } from '../../market/queries';
import { usePosition } from '../../sales/queries';
import { useRanking } from '../useRanking';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { useCropName } from '@/i18n/useCropName';
import { Card } from '@/ui/Card';
import { FigureRow } from '@/ui/Figure';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

interface Props {
  bid: ListedBid;
  crop: Crop;
  now: Date;
}

/** The best bid is measured against the next buyer's, and every other against the best. */
function Standing({ bid, crop }: Omit<Props, 'now'>) {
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
  const tonnes = Math.min(unsoldTonnes, best.tonnes ?? Infinity);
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

function Basis({ bid, now }: Omit<Props, 'crop'>) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const cropName = useCropName();
  const overview = useOverview().data;
  const against = (cropType: Crop['cropType'] | null) =>
    overview && cropType && bidBasis(bid, pricesOf(overview, cropType), parisDay(now));

  const direct = against(bid.cropType);
  const proxy = direct ? null : proxyOf(bid.cropType);
  const basis = direct ?? against(proxy);
  if (!basis) return null;
  const { series, priceEurT, day } = basis.futures;
  const futures = { price: format.price(priceEurT), day: format.shortDay(day) };
  return (
    <FigureRow
      label={t('compare.basis')}
      note={
        proxy
          ? t('compare.proxy', { ...futures, crop: cropName({ cropType: proxy }) })
          : t('compare.futures', futures)
      }
      value={t('compare.basisValue', {
        amount: format.signed(basis.basisEurT),
        maturity: format.month(series),
      })}
    />
  );
}

export function BidComparison({ bid, crop, now }: Props) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const comparable = isSameKind(bid, crop);
  const { unsoldTonnes } = usePosition(crop);
  const tonnes = bid.tonnes ?? (comparable ? unsoldTonnes : 0);
  const total = toEuros(worth(toKilograms(tonnes), toCents(bid.netPriceEurT)));

  return (
    <>
      {comparable && <Standing bid={bid} crop={crop} />}
      <View className="px-1">
        {tonnes > 0 && (
          <FigureRow
            label={t('compare.worth', {
              on: t(bid.tonnes ? 'compare.onQuoted' : 'compare.onUnsold', {
                tonnes: format.tonnes(tonnes),
              }),
            })}
            value={format.wholeEuros(total)}
          />
        )}
        <Basis bid={bid} now={now} />
      </View>
    </>
  );
}
