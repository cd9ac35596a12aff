import type { BidSummary } from '@cropprice/core/bids/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKindName } from './useKindName';
import { useFarmerNavigation } from '@/app/navigation';
import { MenuRow } from '@/ui/MenuRow';

/** What lies around a crop's list: the bids that it leaves out, past quotes and the buyers. */
export function ListLinks({ cropId, others }: { cropId: string; others: BidSummary['others'] }) {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const kindName = useKindName();
  return (
    <View className="px-5 pt-3">
      {others.map(({ count, ...kind }) => (
        <MenuRow
          key={kind.campaign + kind.grade}
          icon="layers"
          label={kindName(kind)}
          value={t('others.count', { count })}
          onPress={() => navigation.navigate('OtherBids', { cropId, ...kind })}
        />
      ))}
      <MenuRow
        icon="phone"
        label={t('quotes.link')}
        onPress={() => navigation.navigate('Quotes', { cropId })}
      />
      <MenuRow
        icon="users"
        label={t('directory.link')}
        onPress={() => navigation.navigate('Buyers')}
      />
    </View>
  );
}
