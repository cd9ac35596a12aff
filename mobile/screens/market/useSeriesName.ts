import type { CropType } from '@cropprice/core/crop-types';
import { FRONT } from '@cropprice/core/market/series';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Series } from './series';
import { useFormat } from '@/i18n/format';

/** "Déc. 2026", "Front month" or "Rouen". */
export function useSeriesName() {
  const { t } = useTranslation('market');
  const format = useFormat();
  return useCallback(
    ({ market, series }: Pick<Series, 'market' | 'series'>) =>
      market === 'physical' ? series : series === FRONT ? t('front') : format.month(series),
    [t, format],
  );
}

/** The name of a series on the screen of a crop, which a proxy's must not be taken for. */
export function useLineName(cropType: CropType) {
  const { t } = useTranslation();
  const seriesName = useSeriesName();
  return useCallback(
    (series: Series) =>
      series.cropType === cropType
        ? seriesName(series)
        : `${t(`crop.${series.cropType}`)} · ${seriesName(series)}`,
    [t, seriesName, cropType],
  );
}
