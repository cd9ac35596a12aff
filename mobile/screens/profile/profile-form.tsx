import {
  buyerInput,
  buyerKinds,
  type Profile,
  type ProfileInput,
} from '@cropprice/core/accounts/schemas';
import { departmentField, nameField } from '@cropprice/core/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { api } from '@/services/api';
import { receiveProfile } from '@/services/session';
import { useProfile } from '@/store/store';
import { departmentOptions } from '@/ui/form/options';
import { ChoiceField, PickerField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';

const schema = z.discriminatedUnion('role', [
  z.object({ role: z.enum(['farmer', 'agent']), displayName: nameField }),
  z.object({
    role: z.literal('buyer'),
    displayName: nameField,
    region: departmentField,
    buyer: buyerInput,
  }),
]);

export function useProfileForm() {
  const { role, displayName, region, buyer } = useProfile();
  // A buyer's fields start filled in for every role, since the role can change in the form.
  const defaultValues = {
    role: role ?? 'farmer',
    displayName,
    region: region ?? '',
    buyer: { name: buyer?.name ?? '', kind: buyer?.kind ?? 'coop' },
  };
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

export const saveProfile = async (input: ProfileInput) =>
  receiveProfile(await api.put<Profile>('/profile', input));

export function ProfileFields({ form: { control } }: { form: ReturnType<typeof useProfileForm> }) {
  const { t } = useTranslation(['account', 'common']);
  const verified = useProfile().buyer?.verified;
  const isBuyer = useWatch({ control, name: 'role' }) === 'buyer';
  const kinds = buyerKinds.map((value) => ({ value, label: t(`common:buyerKind.${value}`) }));

  return (
    <>
      <TextField control={control} name="displayName" label={t('field.name')} autoComplete="name" />
      {isBuyer && (
        <>
          <TextField
            control={control}
            name="buyer.name"
            label={t('field.buyerName')}
            hint={verified ? t('field.renameLosesMark') : undefined}
          />
          <ChoiceField
            control={control}
            name="buyer.kind"
            label={t('field.buyerKind')}
            options={kinds}
          />
          <PickerField
            control={control}
            name="region"
            label={t('common:field.department')}
            options={departmentOptions}
          />
        </>
      )}
    </>
  );
}
