import { offerTotals } from '@cropprice/core/offers/rules';
import type { Offer } from '@cropprice/core/offers/schemas';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { FigureRow } from '@/ui/Figure';

type Props = Pick<Offer, 'priceEurT' | 'transportDeductionEurT'> & {
  /** Null while none has been typed. */
  tonnes: number | null;
};

export function OfferTotals({ tonnes, ...prices }: Props) {
  const { t } = useTranslation('offers');
  const format = useFormat();
  const totals = tonnes === null ? undefined : offerTotals({ tonnes, ...prices });
  return (
    <>
      <FigureRow label={t('total')} value={format.euros(totals?.totalEur)} />
      {!!prices.transportDeductionEurT && (
        <FigureRow
          label={t('afterTransport')}
          note={t('deduction', { amount: format.pricePerTonne(prices.transportDeductionEurT) })}
          value={format.euros(totals?.netEur)}
        />
      )}
    </>
  );
}
