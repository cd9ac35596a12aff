import { currentCampaign } from '@cropprice/core/campaign';
import { inDashboardOrder, isSettled } from '@cropprice/core/farm/dashboard';
import type { Crop } from '@cropprice/core/farm/schemas';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSoldTonnes } from '../sales/useSoldTonnes';
import { CropCard } from './CropCard';
import { Button } from '@/ui/Button';
import { SectionCaption } from '@/ui/Section';
import { LIST_END_SPACE } from '@/ui/theme';

export function CropCards({ crops }: { crops: Crop[] }) {
  const { t } = useTranslation('farm');
  const soldTonnes = useSoldTonnes();
  const [showAll, setShowAll] = useState(false);
  const campaign = currentCampaign(new Date());
  const shown = inDashboardOrder(crops, campaign).filter(
    (crop) => showAll || !isSettled(crop, soldTonnes[crop.id] ?? 0, campaign),
  );
  const count = crops.length - shown.length;

  return (
    <View className="gap-3 px-4" style={{ paddingBottom: LIST_END_SPACE }}>
      {shown.map((crop, index) => (
        <Fragment key={crop.id}>
          {crop.campaign !== shown[index - 1]?.campaign && (
            <SectionCaption title={t('dashboard.campaign', { campaign: crop.campaign })} />
          )}
          <CropCard crop={crop} />
        </Fragment>
      ))}
      {count > 0 && (
        <Button
          look="link"
          label={t('dashboard.showSoldOut', { count })}
          onPress={() => setShowAll(true)}
        />
      )}
    </View>
  );
}
