import type { CropType, Grade } from '@cropprice/core/crop-types';
import { useTranslation } from 'react-i18next';

/** "Orge", or "Orge · Brassicole" for a grade other than standard. */
export function useCropName() {
  const { t } = useTranslation();
  return ({ cropType, grade = 'standard' }: { cropType: CropType; grade?: Grade }) =>
    grade === 'standard'
      ? t(`crop.${cropType}`)
      : `${t(`crop.${cropType}`)} · ${t(`grade.${grade}`)}`;
}

/** "Orge 2026/27", where the harvest matters. */
export function useHarvestName() {
  const cropName = useCropName();
  return (kind: { cropType: CropType; grade?: Grade; campaign: string }) =>
    `${cropName(kind)} ${kind.campaign}`;
}
