import type { LatestPrice } from '@cropprice/core/market/schemas';
import { priceGrades } from '@cropprice/core/prices/series';
import { useTranslation } from 'react-i18next';

/** "feed grade", or undefined for a price of no stated grade. */
export function useGradeName() {
  const { t } = useTranslation('market');
  return (latest: LatestPrice | null | undefined) => {
    const grade = priceGrades.find((each) => each === latest?.grade);
    return grade && grade !== 'standard' ? t(`grade.${grade}`) : undefined;
  };
}
