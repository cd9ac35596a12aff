import { toEuros } from '@cropprice/core/amounts';
import { harvestYear } from '@cropprice/core/campaign';
import type { BasisPoint } from '@cropprice/core/market/basis';
import type { CurvePoint } from '@cropprice/core/market/curve';
import { FRONT } from '@cropprice/core/market/series';
import { useTranslation } from 'react-i18next';
import type { Selection } from '../selection';
import { useLineName } from '../useSeriesName';
import { useFormat } from '@/i18n/format';

const keepWithYear = (name: string) => name.replace(/ (?=\d{4}$)/, '\u00a0');

/** Names a contract of the selection's futures, with its crop when that is a proxy. */
export function useContractName({ cropType, futures }: Selection) {
  const lineName = useLineName(cropType);
  return (maturity: string | null) =>
    keepWithYear(
      lineName({
        market: 'futures',
        cropType: futures?.cropType ?? cropType,
        series: maturity ?? FRONT,
      }),
    );
}

/** What a view comes down to, in one line: on its link, and again over its chart. */
export function useTakeaways(selection: Selection) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const contractName = useContractName(selection);
  return {
    /** Grain in store can wait only for its own harvest's maturities, so those are compared. */
    curve(curve: readonly CurvePoint[]): string {
      const fresh = curve.filter(({ stale }) => !stale);
      const nearest = fresh.find(({ campaign }, index) => campaign === fresh[index + 1]?.campaign);
      const [best] = fresh
        .filter(({ campaign }) => campaign === nearest?.campaign)
        .sort((a, b) => b.cents - a.cents);
      if (!nearest || !best) return t('curve.about');
      return t(best.cents > nearest.cents ? 'curve.laterPaysMore' : 'curve.nearestPaysMost', {
        year: harvestYear(nearest.campaign),
        nearest: keepWithYear(format.month(nearest.maturity)),
        best: contractName(best.maturity),
        spread: format.pricePerTonne(toEuros(best.cents - nearest.cents)),
      });
    },
    basis: ({ cents, maturity }: BasisPoint): string =>
      t(cents > 0 ? 'basis.above' : cents < 0 ? 'basis.below' : 'basis.level', {
        place: selection.physical.series,
        gap: format.pricePerTonne(toEuros(Math.abs(cents))),
        contract: contractName(maturity),
      }),
  };
}
