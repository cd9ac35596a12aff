import { isSameKind } from '@cropprice/core/bids/list';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import type { Crop } from '@cropprice/core/farm/schemas';
import { cropMeetsBid } from '@cropprice/core/offers/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCrops } from '../../farm/queries';
import { WithCrop } from '../../farm/WithCrop';
import { RefusalBanner } from '../../sales/RefusalBanner';
import { QuoteActions, renewQuote } from '../quotes/QuoteActions';
import { BidComparison } from './BidComparison';
import { BidHistory } from './BidHistory';
import { BidPrice } from './BidPrice';
import { BidTerms } from './BidTerms';
import { useBid } from './useBid';
import { useFarmerNavigation } from '@/app/navigation';
import { useHarvestName } from '@/i18n/useCropName';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { LoadedScreen } from '@/ui/LoadedScreen';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { Screen, ScrollBody } from '@/ui/Screen';

type Opened = ReturnType<typeof useBid> & { bid: ListedBid; crop: Crop };

function MainButton({ bid, quote, crop }: Opened) {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const cropId = crop.id;

  if (quote && bid.status !== 'open') {
    return <Button icon="refresh-cw" label={t('quote.renew')} onPress={() => renewQuote(quote)} />;
  }
  if (bid.status !== 'open') {
    return (
      <Button
        label={t('sell.seeOpenBids')}
        onPress={() => navigation.popTo('CropDetail', { cropId, tab: 'bids' })}
      />
    );
  }
  const disabled = !cropMeetsBid(crop, bid);
  return quote ? (
    <Button
      label={t('sale.record')}
      disabled={disabled}
      onPress={() => navigation.navigate('QuoteSale', { cropId, quoteId: bid.id })}
    />
  ) : (
    <Button
      label={t('sell.offer')}
      disabled={disabled}
      needsConnection
      onPress={() => navigation.navigate('NewOffer', { cropId, bidId: bid.id })}
    />
  );
}

function Warning({ bid, quote, crop }: Opened) {
  const { t } = useTranslation('bids');
  const name = useHarvestName()(crop);
  if (bid.status !== 'open') {
    const tone = quote && bid.status === 'closed' ? 'green' : 'amber';
    const message = t(`sell.${quote ? 'quote' : 'bid'}.${bid.status}`);
    return <Banner tone={tone} icon="info" message={message} />;
  }
  if (bid.checkPrice) return <Banner message={t('sell.checkPrice')} />;
  if (isSameKind(bid, crop)) return null;
  const message = t(cropMeetsBid(crop, bid) ? 'sell.otherKind' : 'sell.notForCrop', { crop: name });
  return <Banner tone="neutral" icon="info" message={message} />;
}

function Sell(props: Opened) {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const harvestName = useHarvestName();
  const { bid, quote, detailQuery, now, pricesAt } = props;
  // A bid for another harvest or grade is sold from the farm's crop of that kind, if it has one.
  const crops = [props.crop, ...(useCrops().data ?? [])];
  const crop = crops.find((each) => isSameKind(each, bid)) ?? props.crop;

  return (
    <Screen>
      <Header
        title={t('sell.title')}
        subtitle={harvestName(bid)}
        action={quote && <QuoteActions quote={quote} cropId={crop.id} />}
      />
      <OfflineBanner pricesAt={pricesAt} />
      <ScrollBody>
        <RefusalBanner record={quote} />
        {quote?.refusal && quote.status === 'open' && (
          <Button
            look="secondary"
            icon="edit-2"
            label={t('quote.edit')}
            onPress={() => navigation.navigate('EditQuote', { cropId: crop.id, quoteId: quote.id })}
          />
        )}
        <Warning {...props} crop={crop} />
        <BidPrice bid={bid} unsent={quote?.unsent && !quote.refusal} />
        {bid.status === 'open' && <BidComparison bid={bid} crop={crop} now={now} />}
        <BidTerms bid={bid} />
        {!quote && <BidHistory query={detailQuery} bid={bid} />}
      </ScrollBody>
      <View className="border-t border-line px-4 py-3">
        <MainButton {...props} crop={crop} />
      </View>
    </Screen>
  );
}

export function SellScreen({ cropId, bidId }: { cropId: string; bidId: string }) {
  const { t } = useTranslation('bids');
  const opened = useBid(bidId);
  const gone = <EmptyState picture="lapsed" message={t('sell.gone')} />;
  return (
    <WithCrop cropId={cropId}>
      {(crop) => (
        <LoadedScreen query={opened.bidQuery} missing={gone}>
          {(bid) => bid && <Sell {...opened} bid={bid} crop={crop} />}
        </LoadedScreen>
      )}
    </WithCrop>
  );
}
