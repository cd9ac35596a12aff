import type { Crop } from '@cropprice/core/farm/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CropFields, cropFormSchema, cropValues } from './crop-form';
import { addCrop, changeCrop } from './queries';
import { WithCrop } from './WithCrop';
import { useLanguage } from '@/i18n/i18n';
import { FormScreen } from '@/ui/form/FormScreen';

function CropForm({ crop }: { crop?: Crop }) {
  const { t } = useTranslation('farm');
  const language = useLanguage();
  const form = useForm({
    resolver: zodResolver(cropFormSchema(language)),
    defaultValues: cropValues(crop, language),
  });
  return (
    <FormScreen
      title={t(crop ? 'crop.edit' : 'crop.add')}
      form={form}
      save={(values) => (crop ? changeCrop(crop.id, values) : addCrop(values))}
      needsConnection
    >
      <CropFields />
    </FormScreen>
  );
}

export function NewCropScreen() {
  return <CropForm />;
}

export function EditCropScreen({ cropId }: { cropId: string }) {
  return <WithCrop cropId={cropId}>{(crop) => <CropForm crop={crop} />}</WithCrop>;
}
