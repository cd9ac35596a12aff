import { toCents, toEuros } from '@cropprice/core/amounts';
import { bestBid } from '@cropprice/core/bids/order';
import { netCents } from '@cropprice/core/bids/pricing';
import type { NegotiatedQuote } from '@cropprice/core/bids/quotes';
import { priceField } from '@cropprice/core/fields';
import { typedNumber } from '@cropprice/core/typed-number';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ListScope } from '../queries';
import { useRanking } from '../useRanking';
import type { QuoteValues } from './quote-form';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/i18n';
import { NumberField } from '@/ui/form/TextField';

interface Props {
  control: Control<QuoteValues, unknown, NegotiatedQuote>;
  scope: ListScope;
}

/** Says, while the buyer is still on the phone, how the price stands against the best bid. */
export function QuotePriceField({ control, scope }: Props) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const rule = typedNumber(priceField, useLanguage());
  const [id, ...typed] = useWatch({ control, name: ['id', 'priceEurT', 'transportDeductionEurT'] });
  const [price, deduction = 0] = typed.map((text) => rule.safeParse(text).data);
  const { best: top, bids } = useRanking(scope);
  const best = top?.id === id ? bestBid(bids.filter((bid) => bid.id !== id)) : top;

  function standing() {
    if (!best) return undefined;
    const rival = { price: format.pricePerTonne(best.netPriceEurT), buyer: best.buyerName };
    if (!price) return t('quote.toBeat', rival);
    const lead = netCents(toCents(price), toCents(deduction)) - toCents(best.netPriceEurT);
    if (lead === 0) return t('quote.level', rival);
    const amount = format.pricePerTonne(toEuros(Math.abs(lead)));
    return t(lead > 0 ? 'quote.above' : 'quote.below', { ...rival, amount });
  }

  return (
    <NumberField
      control={control}
      name="priceEurT"
      label={t('field.price')}
      hint={standing()}
      unit="€/t"
    />
  );
}
