// For any form that holds `cropType`, `grade` and `campaign`: a farmer's crop, a buyer's bid.
import { addCampaigns, currentCampaign, harvestYear } from '@cropprice/core/campaign';
import { type CropType, type Grade, gradesOf } from '@cropprice/core/crop-types';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCropOptions } from './options';
import { ChoiceField, PickerField } from './PickerField';

interface HarvestValues {
  cropType: CropType;
  grade: Grade;
  campaign: string | null;
}

/** Another crop has other grades, so picking one sets the grade back to standard. */
export function CropTypeField() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<HarvestValues>();
  const cropType = useWatch({ control, name: 'cropType' });
  return (
    <PickerField
      control={control}
      name="cropType"
      label={t('field.crop')}
      options={useCropOptions()}
      onPicked={(picked) => picked !== cropType && setValue('grade', 'standard')}
    />
  );
}

export function GradeField() {
  const { t } = useTranslation();
  const { control } = useFormContext<HarvestValues>();
  const grades = gradesOf(useWatch({ control, name: 'cropType' }));
  return (
    <ChoiceField
      control={control}
      name="grade"
      label={t('field.grade')}
      options={grades.map((value) => ({ value, label: t(`grade.${value}`) }))}
    />
  );
}

/** Last campaign to two ahead, and `stored` even when it is outside them. */
function campaignsAround(stored: string | null): string[] {
  const nearby = [-1, 0, 1, 2].map((years) => addCampaigns(currentCampaign(new Date()), years));
  return [...new Set(stored ? [stored, ...nearby] : nearby)].sort();
}

/** With `unsetLabel`, a first option of that name leaves the campaign null. */
export function CampaignField({ unsetLabel }: { unsetLabel?: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<HarvestValues>();
  const campaigns = campaignsAround(useWatch({ control, name: 'campaign' })).map((value) => ({
    value,
    label: value,
    detail: t('field.harvest', { year: harvestYear(value) }),
  }));
  return (
    <PickerField<HarvestValues, HarvestValues, string | null>
      control={control}
      name="campaign"
      label={t('field.campaign')}
      options={unsetLabel ? [{ value: null, label: unsetLabel }, ...campaigns] : campaigns}
    />
  );
}
