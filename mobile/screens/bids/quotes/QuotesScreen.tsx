import { quoteAsBid } from '@cropprice/core/bids/quotes';
import type { Crop } from '@cropprice/core/farm/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WithCrop } from '../../farm/WithCrop';
import { NoRecords } from '../../sales/NoRecords';
import { latestFirst } from '../../sales/queries';
import { SyncMark } from '../../sales/SyncMark';
import type { LocalQuote } from './WithQuote';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { useCropName, useHarvestName } from '@/i18n/useCropName';
import { useProfile } from '@/store/store';
import { useRecords } from '@/store/sync/records';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { DemoChip } from '@/ui/DemoChip';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { AddButton } from '@/ui/IconButton';
import { List } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { LIST_END_SPACE } from '@/ui/theme';
import { useNow } from '@/ui/useNow';
import { useTextWidth } from '@/ui/useTextWidth';

const tones = { open: 'teal', closed: 'green', expired: 'neutral' } as const;

function QuoteRow({ quote, cropId, now }: { quote: LocalQuote; cropId: string; now: Date }) {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const format = useFormat();
  const harvestName = useHarvestName();
  const { status, netPriceEurT } = quoteAsBid(quote, useProfile().id, now);
  return (
    <Card
      testID="quote-row"
      className="mx-4 mt-3 gap-1"
      onPress={() => navigation.navigate('Sell', { cropId, bidId: quote.id })}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text
          variant="heading"
          numberOfLines={2}
          className="flex-1"
          style={{ minWidth: useTextWidth(128) }}
        >
          {quote.buyerName}
        </Text>
        <Text variant="heading" tabular>
          {format.pricePerTonne(netPriceEurT)}
        </Text>
      </View>
      <Text variant="small" color="muted">
        {[harvestName(quote), format.month(quote.deliveryMonth), format.tonnes(quote.tonnes)].join(
          ' · ',
        )}
      </Text>
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Chip tone={tones[status]} label={t(`quotes.status.${status}`)} />
        <Text variant="caption" color="muted">
          {t('row.quotedOn', { day: format.shortDay(quote.date) })}
        </Text>
      </View>
      <SyncMark record={quote} />
    </Card>
  );
}

/** Every quote for this grain, of any harvest: last year's tell what a buyer can pay. */
function Quotes({ crop: { id: cropId, cropType } }: { crop: Crop }) {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const now = useNow();
  const quotes = useRecords('negotiatedQuotes')
    .filter((quote) => quote.cropType === cropType)
    .sort(latestFirst(({ date, createdAt }) => date + createdAt));
  const add = () => navigation.navigate('NewQuote', { cropId });

  return (
    <Screen>
      <Header
        title={t('quotes.title')}
        subtitle={t('quote.subtitle', { crop: useCropName()({ cropType }) })}
      />
      <List
        data={quotes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <QuoteRow quote={item} cropId={cropId} now={now} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: LIST_END_SPACE }}
        ListHeaderComponent={
          <View className="px-4">
            <DemoChip />
          </View>
        }
        ListEmptyComponent={
          <NoRecords>
            <EmptyState picture="notes" message={t('quotes.empty')}>
              <Button icon="phone" label={t('quote.add')} onPress={add} />
            </EmptyState>
          </NoRecords>
        }
      />
      {quotes.length > 0 && <AddButton label={t('quote.add')} onPress={add} />}
    </Screen>
  );
}

export function QuotesScreen({ cropId }: { cropId: string }) {
  return <WithCrop cropId={cropId}>{(crop) => <Quotes crop={crop} />}</WithCrop>;
}
