import { useTranslation } from 'react-i18next';
import { ProfileFields, saveProfile, useProfileForm } from './profile-form';
import { FormScreen } from '@/ui/form/FormScreen';

export function EditProfileScreen() {
  const { t } = useTranslation('account');
  const form = useProfileForm();
  return (
    <FormScreen title={t('profile.edit')} form={form} save={saveProfile} needsConnection>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
