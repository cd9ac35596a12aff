import { matchesFilters } from '@cropprice/core/bids/filters';
import { useTranslation } from 'react-i18next';
import type { BidListState } from './useBidList';
import { useFormat } from '@/i18n/format';
import { useProfile } from '@/store/store';
import { DemoChip } from '@/ui/DemoChip';
import { PickerSheet } from '@/ui/PickerSheet';
import { Text } from '@/ui/Text';

/** The buyers of the list, by their best net under the other filters. */
export function BuyerPicker({ list, onClose }: { list: BidListState; onClose: () => void }) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const department = useProfile().region;
  const anyBuyer = { ...list.filters, buyerId: undefined };

  const nets = new Map<string | null, number>();
  for (const group of list.groups) {
    const net = group.bestNetPriceEurT;
    if (net === null || !matchesFilters(group, anyBuyer, department)) continue;
    nets.set(group.buyerId, Math.max(net, nets.get(group.buyerId) ?? net));
  }
  const options = [...list.buyers]
    .sort(([a], [b]) => (nets.get(b) ?? -Infinity) - (nets.get(a) ?? -Infinity) || 0)
    .map(([value, label]) => ({
      value,
      label,
      aside: (
        <Text variant="label" tabular>
          {format.price(nets.get(value))}
        </Text>
      ),
    }));

  return (
    <PickerSheet
      title={t('filter.buyer')}
      header={<DemoChip />}
      options={[{ value: '', label: t('filter.anyBuyer') }, ...options]}
      value={list.filters.buyerId ?? ''}
      onPick={(buyerId) => list.setFilters({ buyerId: buyerId || undefined })}
      onClose={onClose}
    />
  );
}
