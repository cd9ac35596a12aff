import { addCampaigns, currentCampaign } from '@cropprice/core/campaign';
import { type CropType, cropTypes, gradesOf } from '@cropprice/core/crop-types';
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

export function useGradeOptions(cropType: CropType) {
  const { t } = useTranslation();
  return gradesOf(cropType).map((value) => ({ value, label: t(`grade.${value}`) }));
}

/** Last campaign to two ahead, and `stored` even when it is outside them. */
export function campaignOptions(stored?: string) {
  const nearby = [-1, 0, 1, 2].map((years) => addCampaigns(currentCampaign(new Date()), years));
  return [...new Set(stored ? [stored, ...nearby] : nearby)]
    .sort()
    .map((value) => ({ value, label: value }));
}
