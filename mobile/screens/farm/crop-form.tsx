import { currentCampaign, harvestYear } from '@cropprice/core/campaign';
import { type Crop, cropInput } from '@cropprice/core/farm/schemas';
import { tonnesField } from '@cropprice/core/fields';
import type { Language } from '@cropprice/core/language';
import { numberAsTyped, typedNumber } from '@cropprice/core/typed-number';
import { randomUUID } from 'expo-crypto';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { DateField } from '@/ui/form/DateField';
import { campaignOptions, useCropOptions, useGradeOptions } from '@/ui/form/options';
import { ChoiceField, PickerField } from '@/ui/form/PickerField';
import { NumberField } from '@/ui/form/TextField';

export const cropFormSchema = (language: Language) =>
  cropInput.extend({ expectedTonnes: typedNumber(tonnesField, language) });
type CropValues = z.input<ReturnType<typeof cropFormSchema>>;

export const cropValues = (crop: Crop | undefined, language: Language): CropValues => ({
  id: crop?.id ?? randomUUID(),
  cropType: crop?.cropType ?? 'wheat',
  campaign: crop?.campaign ?? currentCampaign(new Date()),
  grade: crop?.grade ?? 'standard',
  expectedTonnes: numberAsTyped(crop?.expectedTonnes, language),
  cashNeedDate: crop?.cashNeedDate ?? null,
});

export function CropFields() {
  const { t } = useTranslation(['farm', 'common']);
  const { control, setValue } = useFormContext<CropValues>();
  const [cropType, campaign] = useWatch({ control, name: ['cropType', 'campaign'] });
  const campaigns = campaignOptions(campaign).map((option) => ({
    ...option,
    detail: t('field.harvest', { year: harvestYear(option.value) }),
  }));

  return (
    <>
      <PickerField
        control={control}
        name="cropType"
        label={t('common:field.crop')}
        options={useCropOptions()}
        onPicked={(picked) => picked !== cropType && setValue('grade', 'standard')}
      />
      <NumberField control={control} name="expectedTonnes" label={t('field.expected')} unit="t" />
      <PickerField
        control={control}
        name="campaign"
        label={t('common:field.campaign')}
        options={campaigns}
      />
      <ChoiceField
        control={control}
        name="grade"
        label={t('common:field.grade')}
        options={useGradeOptions(cropType)}
      />
      <DateField
        control={control}
        name="cashNeedDate"
        label={t('field.cashNeed')}
        hint={t('field.cashNeedHint')}
        optional
      />
    </>
  );
}
