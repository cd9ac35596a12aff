import type { NegotiatedQuote } from '@cropprice/core/bids/quotes';
import { parisDay } from '@cropprice/core/dates';
import type { Crop } from '@cropprice/core/farm/schemas';
import { idField, tonnesField } from '@cropprice/core/fields';
import { offerTotals } from '@cropprice/core/offers/rules';
import { saleFields } from '@cropprice/core/sales/schemas';
import { numberAsTyped, typedNumber } from '@cropprice/core/typed-number';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePosition } from '../../sales/queries';
import { type QuoteParams, WithQuote } from './WithQuote';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/i18n';
import { useHarvestName } from '@/i18n/useCropName';
import { saveRecords } from '@/store/sync/records';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { DemoChip } from '@/ui/DemoChip';
import { FigureRow } from '@/ui/Figure';
import { DateField } from '@/ui/form/DateField';
import { FormScreen } from '@/ui/form/FormScreen';
import { NumberField } from '@/ui/form/TextField';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

function QuoteSale({ crop, quote }: { crop: Crop; quote: NegotiatedQuote }) {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const format = useFormat();
  const language = useLanguage();
  const { unsoldTonnes } = usePosition(crop);
  const tonnesRule = typedNumber(tonnesField, language);
  const form = useForm({
    resolver: zodResolver(
      saleFields.pick({ date: true }).extend({ id: idField, tonnes: tonnesRule }),
    ),
    defaultValues: {
      id: randomUUID(),
      tonnes: numberAsTyped(quote.tonnes, language),
      date: parisDay(new Date()),
    },
  });
  const { control } = form;
  const tonnes = tonnesRule.safeParse(useWatch({ control, name: 'tonnes' })).data;
  const totals = tonnes === undefined ? undefined : offerTotals({ ...quote, tonnes });
  const { buyerName, priceEurT } = quote;

  function showSale() {
    showToast(t('sale.recorded'));
    navigation.popToTop();
    navigation.navigate('CropDetail', { cropId: crop.id, tab: 'sales' });
  }

  return (
    <FormScreen
      title={t('sale.title')}
      subtitle={useHarvestName()(crop)}
      form={form}
      saveLabel={t('sale.confirm')}
      save={(sale) =>
        saveRecords({
          sales: [{ ...sale, cropId: crop.id, buyerName, priceEurT, channel: 'phone' }],
          negotiatedQuotes: [{ ...quote, status: 'closed' }],
        })
      }
      onSaved={showSale}
    >
      <NumberField
        control={control}
        name="tonnes"
        label={t('sale.tonnes')}
        hint={t('quote.unsold', { tonnes: format.tonnes(unsoldTonnes) })}
        unit="t"
      />
      {quote.status === 'closed' && (
        <Banner tone="green" icon="info" message={t('sell.quote.closed')} />
      )}
      {quote.status === 'open' && (tonnes ?? 0) > unsoldTonnes && (
        <Banner message={t('sale.overUnsold')} />
      )}
      <DateField control={control} name="date" label={t('sale.date')} />
      <Card>
        <View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="heading" className="shrink">
            {buyerName}
          </Text>
          <DemoChip />
        </View>
        <FigureRow label={t('field.price')} value={format.pricePerTonne(priceEurT)} />
        <FigureRow label={t('sale.total')} value={format.euros(totals?.totalEur)} />
        {quote.transportDeductionEurT > 0 && (
          <FigureRow label={t('sale.netTotal')} value={format.euros(totals?.netEur)} />
        )}
      </Card>
      <Text variant="small" color="muted">
        {t('sale.explain')}
      </Text>
    </FormScreen>
  );
}

export function QuoteSaleScreen(params: QuoteParams) {
  return (
    <WithQuote {...params}>{(quote, crop) => <QuoteSale crop={crop} quote={quote} />}</WithQuote>
  );
}
