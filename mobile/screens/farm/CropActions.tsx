import type { Crop } from '@cropprice/core/farm/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deleteCrop } from './queries';
import { useFarmerNavigation } from '@/app/navigation';
import { useCropName } from '@/i18n/useCropName';
import { confirm } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { MenuRow } from '@/ui/MenuRow';
import { Sheet } from '@/ui/Sheet';
import { showError } from '@/ui/Toast';

export function CropActions({ crop }: { crop: Crop }) {
  const { t } = useTranslation(['farm', 'common']);
  const navigation = useFarmerNavigation();
  const name = `${useCropName()(crop)} ${crop.campaign}`;
  const [open, setOpen] = useState(false);

  function edit() {
    setOpen(false);
    navigation.navigate('EditCrop', { cropId: crop.id });
  }

  async function askThenDelete() {
    setOpen(false);
    const confirmed = await confirm({
      title: t('crop.deleteTitle', { name }),
      message: t('crop.deleteMessage'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (confirmed) await deleteCrop(crop.id).then(() => navigation.popTo('Home'), showError);
  }

  return (
    <>
      <IconButton icon="more-horizontal" label={t('crop.actions')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <View className="px-6">
            <MenuRow icon="edit-2" label={t('crop.edit')} onPress={edit} />
            <MenuRow icon="trash-2" label={t('crop.delete')} danger onPress={askThenDelete} />
          </View>
        </Sheet>
      )}
    </>
  );
}
