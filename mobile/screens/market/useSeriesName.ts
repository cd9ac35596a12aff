import { FRONT, type Market } from '@cropprice/core/market/series';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';

/** "Déc. 2026", "Front month" or "Rouen". */
export function useSeriesName() {
  const { t } = useTranslation('market');
  const format = useFormat();
  return useCallback(
    ({ market, series }: { market: Market; series: string }) =>
      market === 'physical' ? series : series === FRONT ? t('front') : format.month(series),
    [t, format],
  );
}
