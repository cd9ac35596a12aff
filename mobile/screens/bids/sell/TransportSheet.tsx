import { netPriceEurT } from '@cropprice/core/bids/pricing';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { priceField } from '@cropprice/core/fields';
import { problem } from '@cropprice/core/problems/index';
import { numberAsTyped, optionalTypedNumber } from '@cropprice/core/typed-number';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import * as z from 'zod';
import { saveTransportCost } from '../queries';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/i18n';
import { useIsOnline } from '@/services/connection';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { DemoChip } from '@/ui/DemoChip';
import { NumberField } from '@/ui/form/TextField';
import { useSubmit } from '@/ui/form/useSubmit';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

interface Props {
  bid: ListedBid;
  buyerId: string;
  onClose: () => void;
}

/** What it costs this farm to reach the bid's site. Blank gives the buyer's own figure back. */
export function TransportSheet({ bid, buyerId, onClose }: Props) {
  const { t } = useTranslation(['bids', 'common']);
  const format = useFormat();
  const language = useLanguage();
  const online = useIsOnline();
  const withinPrice = priceField.max(bid.priceEurT, problem('deduction_above_price'));
  const cost = optionalTypedNumber(withinPrice, language);
  const form = useForm({
    resolver: zodResolver(z.object({ costEurT: cost })),
    defaultValues: {
      costEurT: numberAsTyped(bid.ownTransport ? bid.transportDeductionEurT : null, language),
    },
  });
  const { submit, busy, failure } = useSubmit(form, ({ costEurT }) =>
    saveTransportCost({ buyerId, site: bid.site, costEurT }).then(onClose),
  );
  const typed = cost.safeParse(useWatch({ control: form.control, name: 'costEurT' }));
  const net = typed.success
    ? netPriceEurT(bid.priceEurT, typed.data ?? bid.publishedDeductionEurT)
    : null;

  function remove() {
    form.setValue('costEurT', '');
    return submit();
  }

  return (
    <Sheet title={t('transport.sheet')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-6 pb-1">
        <Text variant="small" color="muted">
          {t('transport.explain', { buyer: bid.buyerName })}
        </Text>
        <DemoChip />
        <NumberField
          control={form.control}
          name="costEurT"
          label={t('transport.field', { site: bid.site })}
          hint={t('transport.net', { net: format.pricePerTonne(net) })}
          unit="€/t"
          autoFocus
          onSubmitEditing={() => void submit()}
        />
        {!!failure && <Banner tone="red" message={failure} />}
        <Button label={t('common:save')} busy={busy} needsConnection onPress={submit} />
        {bid.ownTransport && online && (
          <Button look="link" label={t('transport.remove')} onPress={remove} />
        )}
      </ScrollView>
    </Sheet>
  );
}
