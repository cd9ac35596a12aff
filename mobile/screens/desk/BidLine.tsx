import type { Bid } from '@cropprice/core/bids/schemas';
import { campaignOfDelivery } from '@cropprice/core/campaign';
import { expiryDay, lastsWholeDay } from '@cropprice/core/desk/expiry';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { useCropName } from '@/i18n/useCropName';
import { CropPicture } from '@/ui/pictures/CropPicture';
import { Text } from '@/ui/Text';

/** From here on a bid fits on one line, like a table's row. */
const TABLE_WIDTH = 900;

const unbroken = (text: string) => text.replace(/ /g, '\u00a0');

function useBidTexts(bid: Bid) {
  const { t } = useTranslation('desk');
  const format = useFormat();
  const cropName = useCropName();
  const { campaign, deliveryMonth, basePriceEurT, transportDeductionEurT: deduction } = bid;
  const isUsualCampaign = campaign === campaignOfDelivery(bid.cropType, deliveryMonth);
  const lastDay = format.shortDay(expiryDay(bid));
  const until = lastsWholeDay(bid) ? lastDay : `${lastDay}, ${format.time(bid.expiresAt)}`;
  return {
    what: [
      cropName(bid),
      unbroken(format.month(deliveryMonth)),
      ...(isUsualCampaign ? [] : [campaign]),
    ],
    where: [bid.site, t(`terms.${bid.terms}`)],
    when: [
      bid.status === 'open' ? t('line.until', { until }) : t(`line.${bid.status}`),
      ...(basePriceEurT === null
        ? []
        : [unbroken(t('line.base', { price: format.price(basePriceEurT) }))]),
    ],
    sum: deduction ? `${format.price(bid.priceEurT)} − ${format.price(deduction)}` : '€/t',
  };
}

/** One bid, in the buyer's list or a sheet's preview. Children are remarks about it. */
export function BidLine({ bid, children }: PropsWithChildren<{ bid: Bid }>) {
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const { what, where, when, sum } = useBidTexts(bid);
  const isTable = width / fontScale >= TABLE_WIDTH && !children;
  const column = isTable ? 'flex-1' : '';

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 border-b border-line py-2.5">
      <CropPicture cropType={bid.cropType} size={36} />
      <View className={`min-w-36 flex-1 ${isTable ? 'flex-row items-center gap-4' : 'gap-0.5'}`}>
        <Text variant="label" className={column}>
          {what.join(' · ')}
        </Text>
        <Text variant="small" color="body" className={column}>
          {where.join(' · ')}
        </Text>
        <Text variant={isTable ? 'small' : 'caption'} color="muted" className={column}>
          {when.join(' · ')}
        </Text>
      </View>
      <View className={`items-end ${isTable ? 'min-w-32' : ''}`}>
        <Text variant="title" tabular>
          {format.price(bid.netPriceEurT)}
        </Text>
        <Text variant="caption" color="muted" tabular>
          {sum}
        </Text>
      </View>
      {children && (
        <View className="w-full flex-row flex-wrap gap-1.5 pl-12 pt-1.5">{children}</View>
      )}
    </View>
  );
}
