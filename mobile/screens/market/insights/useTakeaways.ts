import { toEuros } from '@cropprice/core/amounts';
import { harvestYear } from '@cropprice/core/campaign';
import type { BasisPoint } from '@cropprice/core/market/basis';
import type { CurvePoint } from '@cropprice/core/market/curve';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';

/** What a view comes down to, in one line: on its link, and again over its chart. */
export function useTakeaways() {
  const { t } = useTranslation('market');
  const format = useFormat();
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
        nearest: format.month(nearest.maturity),
        best: format.month(best.maturity),
        spread: format.pricePerTonne(toEuros(best.cents - nearest.cents)),
      });
    },
    /** −17,00 vs Déc. 2026 */
    basis: ({ cents, maturity }: BasisPoint): string =>
      t('basis.versus', {
        basis: format.signed(toEuros(cents)),
        contract: maturity ? format.month(maturity) : t('front'),
      }),
  };
}
