import { incrementCount, priceMoveEurT, transportNotSet } from '@cropprice/core/bids/pricing';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Change } from '../../market/Change';
import { BuyerName } from '../BuyerName';
import { FollowStar } from '../FollowStar';
import { isCollectedFree } from '../list/row-texts';
import { TransportSheet } from './TransportSheet';
import { MISSING, useFormat } from '@/i18n/format';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { DemoChip } from '@/ui/DemoChip';
import { FigureRow } from '@/ui/Figure';
import { Text } from '@/ui/Text';

function PriceSum({ bid }: { bid: ListedBid }) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const deduction = bid.transportDeductionEurT;

  function transportNote() {
    if (transportNotSet(bid)) return t('transport.notSet');
    if (bid.ownerFarmerId !== null) return undefined;
    if (isCollectedFree(bid)) return t('row.collected');
    if (!bid.ownTransport) return t('transport.buyers');
    if (bid.publishedDeductionEurT === null) return t('transport.own');
    return t('transport.ownInstead', { amount: format.price(bid.publishedDeductionEurT) });
  }

  const baseJuillet = t('sell.baseJuillet', {
    base: format.price(bid.basePriceEurT),
    halfMonths: incrementCount(bid.campaign, bid.deliveryMonth),
    increment: format.number(bid.incrementEurT),
  });
  return (
    <View className="mt-2 border-t border-line pt-1.5">
      <FigureRow
        label={t('field.price')}
        note={bid.basePriceEurT === null ? undefined : baseJuillet}
        value={format.price(bid.priceEurT)}
      />
      <FigureRow
        label={t('transport.title')}
        note={transportNote()}
        value={deduction === null ? MISSING : format.price(-deduction)}
        color={transportNotSet(bid) ? 'amber' : undefined}
      />
    </View>
  );
}

/** Who pays what, net, and the sum that gives it. */
export function BidPrice({ bid, unsent }: { bid: ListedBid; unsent?: boolean }) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const [settingCost, setSettingCost] = useState(false);
  const own = bid.ownerFarmerId !== null;
  const buyerId = own ? null : bid.buyerId;

  return (
    <Card testID="bid-price">
      <View className="flex-row items-start justify-between">
        <BuyerName name={bid.buyerName} verified={bid.buyerVerified} variant="heading" inFull />
        {buyerId !== null && (
          <FollowStar
            buyerId={buyerId}
            name={bid.buyerName}
            followed={bid.followed}
            className="-my-3 -mr-3"
          />
        )}
      </View>
      <View className="mt-1 flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="hero" color={bid.status === 'open' ? 'ink' : 'muted'} tabular>
          {format.price(bid.netPriceEurT)}
        </Text>
        <Text color="muted">{t('sell.netUnit')}</Text>
        <View className="self-center">
          <Change eurT={priceMoveEurT(bid) || null} />
        </View>
      </View>
      <View className="mt-0.5 flex-row flex-wrap items-center gap-1.5">
        <Text variant="small" color="body" className="shrink grow">
          {[format.month(bid.deliveryMonth), bid.site].filter(Boolean).join(' · ')}
        </Text>
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {own && <Chip tone="blue" icon="lock" label={t('quote.private')} />}
          {unsent && <Chip tone="amber" icon="clock" label={t('flag.unsent')} />}
          <DemoChip />
        </View>
      </View>
      <PriceSum bid={bid} />
      {buyerId !== null && bid.status === 'open' && (
        <Button
          look={transportNotSet(bid) ? 'secondary' : 'link'}
          icon="truck"
          label={t(bid.ownTransport ? 'transport.change' : 'transport.set')}
          onPress={() => setSettingCost(true)}
          className={transportNotSet(bid) ? 'mt-2' : '-mb-3'}
        />
      )}
      {settingCost && buyerId !== null && (
        <TransportSheet bid={bid} buyerId={buyerId} onClose={() => setSettingCost(false)} />
      )}
    </Card>
  );
}
