import type { Profile } from '@cropprice/core/accounts/schemas';
import { type Farm, storageField } from '@cropprice/core/farm/schemas';
import { currencyField, departmentField, nameField } from '@cropprice/core/fields';
import type { Language } from '@cropprice/core/language';
import { numberAsTyped, optionalTypedNumber } from '@cropprice/core/typed-number';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { departmentOptions } from '@/ui/form/options';
import { ChoiceField, PickerField } from '@/ui/form/PickerField';
import { NumberField, TextField } from '@/ui/form/TextField';

export const farmFormSchema = (language: Language) =>
  z.object({
    name: nameField,
    region: departmentField,
    currency: currencyField,
    storageTonnes: optionalTypedNumber(storageField, language),
  });
type FarmValues = z.input<ReturnType<typeof farmFormSchema>>;

export const farmValues = (
  farm: Farm | null,
  profile: Profile,
  language: Language,
): FarmValues => ({
  name: farm?.name ?? '',
  region: profile.region ?? '',
  currency: 'EUR',
  storageTonnes: numberAsTyped(farm?.storageTonnes, language),
});

export function FarmFields() {
  const { t } = useTranslation(['farm', 'common']);
  const { control } = useFormContext<FarmValues>();
  return (
    <>
      <TextField control={control} name="name" label={t('field.farmName')} />
      <PickerField
        control={control}
        name="region"
        label={t('common:field.department')}
        hint={t('onboarding.intro')}
        options={departmentOptions}
      />
      <NumberField
        control={control}
        name="storageTonnes"
        label={t('field.storage')}
        unit="t"
        optional
      />
      <ChoiceField
        control={control}
        name="currency"
        label={t('field.currency')}
        options={[{ value: 'EUR', label: t('field.euro') }]}
      />
    </>
  );
}
