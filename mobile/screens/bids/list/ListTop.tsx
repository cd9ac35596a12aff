import { matchesFilters } from '@cropprice/core/bids/filters';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BuyerChips, MonthChips } from './Filters';
import { HiddenBest } from './HiddenBest';
import type { BidListState } from './useBidList';
import { useFarmerNavigation } from '@/app/navigation';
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

const total = (counted: { count: number }[]) => counted.reduce((sum, { count }) => sum + count, 0);

export function ListTop({ list, held, cropId }: Props) {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const department = useProfile().region;
  const count = total(list.groups.filter((each) => matchesFilters(each, list.filters, department)));
  const otherCount = total(list.others);
  if (list.groups.length === 0) return null;

  return (
    <View className="pt-1">
      <MonthChips list={list} />
      <BuyerChips list={list} />
      <View className="min-h-10 flex-row flex-wrap content-center items-center justify-between gap-x-2 px-4">
        <View className="shrink flex-row flex-wrap items-center gap-x-2">
          <Text role="status" variant="caption" color="muted">
            {t(list.known ? 'list.count' : 'list.quotesOnly', { count })}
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
