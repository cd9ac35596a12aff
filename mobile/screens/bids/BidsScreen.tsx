import { currentCampaign } from '@cropprice/core/campaign';
import { inDashboardOrder } from '@cropprice/core/farm/dashboard';
import type { Crop } from '@cropprice/core/farm/schemas';
import { useTranslation } from 'react-i18next';
import { useCrops } from '../farm/queries';
import { BidList } from './list/BidList';
import { BidsPlaceholder } from './list/BidsPlaceholder';
import { useFarmerNavigation } from '@/app/navigation';
import { useCropName } from '@/i18n/useCropName';
import { useRemembered } from '@/store/useRemembered';
import { Button } from '@/ui/Button';
import { ChoiceChip } from '@/ui/ChoiceChip';
import { ChoiceStrip } from '@/ui/ChoiceStrip';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { CropPicture } from '@/ui/pictures/CropPicture';
import { QueryView } from '@/ui/QueryView';
import { Screen, ScrollBody } from '@/ui/Screen';

function CropBids({ crops }: { crops: Crop[] }) {
  const { t } = useTranslation(['bids', 'common']);
  const navigation = useFarmerNavigation();
  const cropName = useCropName();
  const [pickedId, pick] = useRemembered('bids.crop', '');
  const campaign = currentCampaign(new Date());
  const ordered = inDashboardOrder(crops, campaign);
  const picked = ordered.find(({ id }) => id === pickedId) ?? ordered[0];

  if (!picked) {
    return (
      <ScrollBody>
        <EmptyState picture="farm" message={t('empty.noCrop')}>
          <Button
            icon="plus"
            label={t('empty.addCrop')}
            onPress={() => navigation.navigate('Onboarding')}
          />
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <>
      <ChoiceStrip role="radiogroup" aria-label={t('common:field.crop')} chosenKey={picked.id}>
        {ordered.map((crop) => (
          <ChoiceChip
            key={crop.id}
            label={cropName(crop) + (crop.campaign === campaign ? '' : ` ${crop.campaign}`)}
            picture={<CropPicture cropType={crop.cropType} size={28} />}
            selected={crop === picked}
            onPress={() => pick(crop.id)}
          />
        ))}
      </ChoiceStrip>
      <BidList key={picked.id} scope={picked} />
    </>
  );
}

export function BidsScreen() {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const directory = (
    <IconButton
      icon="users"
      label={t('directory.link')}
      onPress={() => navigation.navigate('Buyers')}
    />
  );
  return (
    <Screen>
      <Header title={t('title')} back={false} action={directory} />
      <QueryView query={useCrops()} placeholder={<BidsPlaceholder />}>
        {(crops) => <CropBids crops={crops} />}
      </QueryView>
    </Screen>
  );
}
