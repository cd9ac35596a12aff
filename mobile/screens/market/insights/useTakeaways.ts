import { toEuros } from '@cropprice/core/amounts';
import type { BasisPoint } from '@cropprice/core/market/basis';
import type { CurvePoint } from '@cropprice/core/market/curve';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';

/** What a view comes down to, in one line: on its link, and again over its chart. */
export function useTakeaways() {
  const { t } = useTranslation('market');
  const format = useFormat();
  return {
    curve(curve: readonly CurvePoint[]): string {
      const fresh = curve.filter(({ stale }) => !stale);
      const [nearest] = curve;
      const [best] = fresh.sort((a, b) => b.cents - a.cents);
      if (!nearest || !best || curve.length < 2) return t('curve.about');
      const values = { nearest: format.month(nearest.maturity), best: format.month(best.maturity) };
      return best.spread > 0
        ? t('curve.laterPaysMore', {
            ...values,
            spread: format.pricePerTonne(toEuros(best.spread)),
          })
        : t('curve.nearestPaysMost', values);
    },
    /** −17,00 vs Déc. 2026 */
    basis: ({ cents, maturity }: BasisPoint): string =>
      t('basis.versus', {
        basis: format.signed(toEuros(cents)),
        contract: maturity ? format.month(maturity) : t('front'),
      }),
  };
}
