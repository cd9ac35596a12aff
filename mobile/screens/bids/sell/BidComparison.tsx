import { toCents, toEuros, toKilograms, worth } from '@cropprice/core/amounts';
import { isSameKind } from '@cropprice/core/bids/list';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import type { Crop } from '@cropprice/core/farm/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePosition } from '../../sales/queries';
import { BidBasis } from './BidBasis';
import { BidStanding } from './BidStanding';
import { useFormat } from '@/i18n/format';
import { FigureRow } from '@/ui/Figure';

interface Props {
  bid: ListedBid;
  crop: Crop;
  now: Date;
}

/** What the bid is worth to this farm, and how it stands against other bids and the market. */
export function BidComparison({ bid, crop, now }: Props) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const comparable = isSameKind(bid, crop);
  const { unsoldTonnes } = usePosition(crop);
  const tonnes = bid.tonnes ?? (comparable ? unsoldTonnes : 0);
  const total = toEuros(worth(toKilograms(tonnes), toCents(bid.netPriceEurT)));

  return (
    <>
      {comparable && <BidStanding bid={bid} crop={crop} />}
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
        <BidBasis bid={bid} now={now} />
      </View>
    </>
  );
}
