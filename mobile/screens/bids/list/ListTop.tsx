import { matchesFilters } from '@cropprice/core/bids/filters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BuyerChips, MonthChips } from './Filters';
import type { BidListState } from './useBidList';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { useProfile } from '@/store/store';

import { DemoChip } from '@/ui/DemoChip';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  list: BidListState;
  /** The rows must not move. */
  held: boolean;
  /** Set on a crop's own list, which links to what it leaves out. */
  cropId?: string;
}

/** A filter set last week must not cost the farmer today's best bid. */
function HiddenBest({ list, held }: Props) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const department = useProfile().region;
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
      <View className="min-w-40 flex-1">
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

export function ListTop({ list, held, cropId }: Props) {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const department = useProfile().region;
  const total = (counted: { count: number }[]) =>
    counted.reduce((sum, { count }) => sum + count, 0);
  const count = total(list.groups.filter((each) => matchesFilters(each, list.filters, department)));
  const otherCount = total(list.others);
  if (list.groups.length === 0) return null;

  return (
    <View className="pt-1">
      <MonthChips list={list} />
      <BuyerChips list={list} />
      <View className="min-h-10 flex-row flex-wrap items-center justify-between gap-x-2 px-4">
        <View className="shrink flex-row flex-wrap items-center gap-x-2">
          <Text role="status" variant="caption" color="muted">
            {t('list.count', { count })}
          </Text>
          <View>
            <DemoChip />
          </View>
        </View>
        {!!cropId && otherCount > 0 && (
          <Touchable
            aria-label={t('others.link', { count: otherCount })}
            onPress={() => navigation.navigate('OtherBids', { cropId })}
            className="-my-1 min-h-12 flex-row items-center"
          >
            <Text variant="tag" color="teal">
              {t('others.short', { count: otherCount })}
            </Text>
            <Icon name="chevron-right" size={16} color="teal" />
          </Touchable>
        )}
      </View>
      <HiddenBest list={list} held={held} />
    </View>
  );
}
