import { parisDay } from '@cropprice/core/dates';
import { idField, priceField, tonnesField } from '@cropprice/core/fields';
import type { Language } from '@cropprice/core/language';
import { saleChannels, saleFields } from '@cropprice/core/sales/schemas';
import { numberAsTyped, typedNumber } from '@cropprice/core/typed-number';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocalSale } from './queries';
import { RecordCropField, RecordForm } from './RecordForm';
import { WithRecord } from './WithRecord';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/i18n';
import { saveRecords, useRecord } from '@/store/sync/records';
import { DemoChip } from '@/ui/DemoChip';
import { DateField } from '@/ui/form/DateField';
import { ChoiceField } from '@/ui/form/PickerField';
import { NumberField, TextField } from '@/ui/form/TextField';

const saleFormSchema = (language: Language) =>
  saleFields.extend({
    id: idField,
    tonnes: typedNumber(tonnesField, language),
    priceEurT: typedNumber(priceField, language),
  });

function SaleForm({ cropId, sale }: { cropId: string; sale?: LocalSale }) {
  const { t } = useTranslation('sales');
  const language = useLanguage();
  const format = useFormat();
  const form = useForm({
    resolver: zodResolver(saleFormSchema(language)),
    defaultValues: {
      // Made with the form, so that saving twice is still one sale.
      id: sale?.id ?? randomUUID(),
      cropId,
      buyerName: sale?.buyerName ?? '',
      tonnes: numberAsTyped(sale?.tonnes, language),
      priceEurT: numberAsTyped(sale?.priceEurT, language),
      date: sale?.date ?? parisDay(new Date()),
      channel: sale?.channel ?? 'phone',
    },
  });
  const { control } = form;
  const deduction = sale?.transportDeductionEurT;

  return (
    <RecordForm
      kind="sale"
      cropId={cropId}
      record={sale}
      form={form}
      save={(values) => saveRecords({ sales: [values] })}
    >
      {sale && <DemoChip />}
      {sale && <RecordCropField />}
      <TextField
        control={control}
        name="buyerName"
        label={t('field.buyer')}
        autoCapitalize="words"
      />
      <NumberField control={control} name="tonnes" label={t('field.tonnes')} unit="t" />
      <NumberField
        control={control}
        name="priceEurT"
        label={t('field.price')}
        unit="€/t"
        hint={
          deduction ? t('field.deduction', { amount: format.pricePerTonne(deduction) }) : undefined
        }
      />
      <DateField control={control} name="date" label={t('field.date')} />
      {!sale?.offerId && (
        <ChoiceField
          control={control}
          name="channel"
          label={t('field.channel')}
          options={saleChannels.map((value) => ({ value, label: t(`channel.${value}`) }))}
        />
      )}
    </RecordForm>
  );
}

export function NewSaleScreen({ cropId }: { cropId: string }) {
  return <SaleForm cropId={cropId} />;
}

export function EditSaleScreen({ saleId }: { saleId: string }) {
  return (
    <WithRecord record={useRecord('sales', saleId)}>
      {(sale) => <SaleForm cropId={sale.cropId} sale={sale} />}
    </WithRecord>
  );
}
