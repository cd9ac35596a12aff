import { blockingFilters, type FilterName } from '@cropprice/core/bids/filters';
import { useTranslation } from 'react-i18next';
import { shortName } from './short-name';
import type { BidListState } from './useBidList';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { useProfile } from '@/store/store';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

/** An empty list says which filter emptied it, or else how to fill it. */
export function NoBids({ list, cropId }: { list: BidListState; cropId?: string }) {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const format = useFormat();
  const { filters } = list;
  const blocking = blockingFilters(list.groups, filters, useProfile().region);

  function nameOf(filter: FilterName): string {
    if (filter === 'buyerId') return shortName(list.buyerName);
    if (filter === 'deliveryMonth') return format.month(filters.deliveryMonth ?? '');
    return t(`filter.${filter}`);
  }

  if (blocking.length > 0) {
    const names = blocking.map((filter) => t('empty.quoted', { name: nameOf(filter) })).join(', ');
    return (
      <EmptyState picture="search" message={t('empty.filtered', { count: blocking.length, names })}>
        {blocking.map((filter) => (
          <Button
            key={filter}
            look="secondary"
            label={t('empty.remove', { name: nameOf(filter) })}
            onPress={() => list.setFilters({ [filter]: undefined })}
          />
        ))}
      </EmptyState>
    );
  }
  if (!cropId) return <EmptyState picture="bids" message={t('others.none')} />;
  return (
    <EmptyState picture="bids" title={t('empty.title')} message={t('empty.message')}>
      <Button
        icon="phone"
        label={t('quote.add')}
        onPress={() => navigation.navigate('NewQuote', { cropId })}
      />
    </EmptyState>
  );
}
