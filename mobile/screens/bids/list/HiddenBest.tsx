import { matchesFilters } from '@cropprice/core/bids/filters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BidListState } from './useBidList';
import { useFormat } from '@/i18n/format';
import { useProfile } from '@/store/store';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useTextWidth } from '@/ui/useTextWidth';

/** A filter set last week must not cost the farmer today's best bid. */
export function HiddenBest({ list, held }: { list: BidListState; held: boolean }) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const department = useProfile().region;
  const minWidth = useTextWidth(140);
  const { best, filters, rows } = list;
  const hides = !!best && rows.length > 0 && !matchesFilters(best, filters, department);
  // Coming or going, it would push the rows, so it waits with them.
  const [shown, setShown] = useState({ hides, filters });
  if (shown.filters !== filters || (shown.hides !== hides && !held)) setShown({ hides, filters });
  if (!shown.hides || !best) return null;
  const price = format.pricePerTonne(best.netPriceEurT);
  return (
    <Touchable
      onPress={list.clearFilters}
      className="mx-4 mb-1 min-h-12 flex-row flex-wrap items-center justify-end gap-x-3 rounded-xl bg-field px-3 py-1.5"
    >
      <View className="flex-1" style={{ minWidth }}>
        <Text variant="caption" color="muted">
          {t('list.hiddenBest')}
        </Text>
        <Text variant="tag" numberOfLines={1}>{`${price} · ${best.buyerName}`}</Text>
      </View>
      <Text variant="label" color="teal">
        {t('list.showAll')}
      </Text>
    </Touchable>
  );
}
