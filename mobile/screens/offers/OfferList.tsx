import type { Offer, OfferStatus } from '@cropprice/core/offers/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OfferCard } from './OfferCard';
import { rememberOffer, useOffers } from './queries';
import type { Side } from './status';
import { DemoChip } from '@/ui/DemoChip';
import { List } from '@/ui/List';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { QueryView } from '@/ui/QueryView';
import { useRefresh } from '@/ui/useRefresh';

interface Props {
  side: Side;
  status?: OfferStatus;
  empty: ReactElement;
  onOpen: (offerId: string) => void;
}

export function OfferList({ side, status, empty, onOpen }: Props) {
  const query = useOffers({ status });
  const { control } = useRefresh(query.refetch);

  const renderOffer = ({ item }: { item: Offer }) => (
    <View className="px-4 pb-3">
      <OfferCard offer={item} side={side} onPress={() => onOpen(rememberOffer(item).id)} />
    </View>
  );

  return (
    <>
      <OfflineBanner />
      <QueryView query={query}>
        {(offers) =>
          offers.length === 0 ? (
            empty
          ) : (
            <List
              data={offers}
              keyExtractor={({ id }) => id}
              renderItem={renderOffer}
              ListHeaderComponent={
                <View className="px-4 py-2">
                  <DemoChip />
                </View>
              }
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={control}
              onEndReached={query.loadMore}
            />
          )
        }
      </QueryView>
    </>
  );
}
