import type { DirectoryBuyer } from '@cropprice/core/bids/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { markBuyer } from '../buyer-marks';
import { BuyerName } from '../BuyerName';
import { FollowStar } from '../FollowStar';
import { placeOf } from './useDirectory';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export function BuyerRow({ buyer }: { buyer: DirectoryBuyer }) {
  const { t } = useTranslation(['bids', 'common']);
  const { id: buyerId, name, hidden, openBids } = buyer;
  const bids = openBids > 0 ? t('directory.openBids', { count: openBids }) : t('directory.noBid');

  return (
    <View testID="buyer-row" className="ml-4 mr-1 flex-row items-center py-2.5">
      <View className="flex-1">
        <BuyerName name={name} verified={buyer.verified} variant="heading" />
        <Text variant="small" color="muted">
          {[t(`common:buyerKind.${buyer.kind}`), placeOf(buyer)].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption" color={hidden ? 'amber' : 'muted'}>
          {hidden ? t('directory.isHidden') : bids}
        </Text>
      </View>
      <Touchable
        role="checkbox"
        aria-checked={hidden}
        aria-label={t('buyer.hide', { name })}
        onPress={() => markBuyer({ buyerId, mark: 'hidden', on: !hidden })}
        className="h-12 w-12 items-center justify-center"
      >
        <View className={`rounded-full p-2 ${hidden ? 'bg-amberTint' : 'bg-page'}`}>
          <Icon name={hidden ? 'eye-off' : 'eye'} color={hidden ? 'amber' : 'muted'} />
        </View>
      </Touchable>
      <FollowStar buyerId={buyerId} name={name} followed={buyer.followed} />
    </View>
  );
}
