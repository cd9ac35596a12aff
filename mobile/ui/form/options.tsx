import { cropTypes } from '@cropprice/core/crop-types';
import { departments } from '@cropprice/core/departments';
import { useTranslation } from 'react-i18next';
import { CropPicture } from '../pictures/CropPicture';

export const departmentOptions = departments.map(({ code, name, region }) => ({
  value: code,
  label: `${code} · ${name}`,
  detail: region,
}));

export function useCropOptions() {
  const { t } = useTranslation();
  return cropTypes.map((value) => ({
    value,
    label: t(`crop.${value}`),
    picture: <CropPicture cropType={value} size={34} />,
  }));
}
