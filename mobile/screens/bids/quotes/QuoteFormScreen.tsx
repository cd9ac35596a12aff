import type { NegotiatedQuote } from '@cropprice/core/bids/quotes';
import type { Crop } from '@cropprice/core/farm/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WithCrop } from '../../farm/WithCrop';
import { usePosition } from '../../sales/queries';
import { RefusalBanner } from '../../sales/RefusalBanner';
import { deliveryMonths, quoteFormSchema, quoteValues } from './quote-form';
import { QuotePriceField } from './QuotePriceField';
import { useKnownBuyers } from './useKnownBuyers';
import { type LocalQuote, type QuoteParams, WithQuote } from './WithQuote';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/i18n';
import { useHarvestName } from '@/i18n/useCropName';
import { saveRecords } from '@/store/sync/records';
import { ChoiceChip } from '@/ui/ChoiceChip';
import { DemoChip } from '@/ui/DemoChip';
import { DateField } from '@/ui/form/DateField';
import { FormScreen } from '@/ui/form/FormScreen';
import { PickerField } from '@/ui/form/PickerField';
import { NumberField, TextField } from '@/ui/form/TextField';
import { IconButton } from '@/ui/IconButton';
import { SectionCaption } from '@/ui/Section';
import { Strip } from '@/ui/Strip';
import { showToast } from '@/ui/Toast';

function QuoteForm({ crop, stored }: { crop: Crop; stored?: LocalQuote }) {
  const { t } = useTranslation('bids');
  const navigation = useFarmerNavigation();
  const format = useFormat();
  const language = useLanguage();
  const kind = stored ?? crop;
  const form = useForm({
    resolver: zodResolver(quoteFormSchema(language, kind, stored)),
    defaultValues: quoteValues(language, kind, stored),
  });
  const { control } = form;
  const typedName = useWatch({ control, name: 'buyerName' });
  const { suggestions, idOf } = useKnownBuyers(typedName);
  const { unsoldTonnes } = usePosition(crop);
  const months = deliveryMonths(kind, stored?.deliveryMonth);

  function pickName(name: string) {
    form.setValue('buyerName', name, { shouldDirty: true, shouldValidate: true });
    form.setFocus('priceEurT');
  }

  async function save(quote: NegotiatedQuote) {
    await saveRecords({ negotiatedQuotes: [{ ...quote, buyerId: idOf(quote.buyerName) }] });
    showToast(t('quote.saved'));
  }

  return (
    <FormScreen
      title={t('quote.title')}
      subtitle={t('quote.subtitle', { crop: useHarvestName()(kind) })}
      form={form}
      save={save}
      action={
        !stored && (
          <IconButton
            icon="clock"
            label={t('quotes.link')}
            onPress={() => navigation.navigate('Quotes', { cropId: crop.id })}
          />
        )
      }
    >
      <DemoChip />
      <RefusalBanner record={stored} />
      <View className="gap-1">
        <TextField
          control={control}
          name="buyerName"
          label={t('field.buyer')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('priceEurT')}
        />
        {suggestions.length > 0 && (
          <View role="radiogroup" aria-label={t('quote.suggestions')} className="-mx-6 -mb-2 pl-2">
            <Strip>
              {suggestions.map((name) => (
                <ChoiceChip
                  key={name}
                  label={name}
                  selected={name === typedName}
                  onPress={() => pickName(name)}
                />
              ))}
            </Strip>
          </View>
        )}
      </View>
      <QuotePriceField control={control} scope={{ ...kind, id: crop.id }} />
      <NumberField
        control={control}
        name="tonnes"
        label={t('field.tonnes')}
        hint={t('quote.unsold', { tonnes: format.tonnes(unsoldTonnes) })}
        unit="t"
      />
      <SectionCaption title={t('terms.title')} />
      <PickerField
        control={control}
        name="deliveryMonth"
        label={t('field.month')}
        options={months.map((value) => ({ value, label: format.month(value) }))}
      />
      <NumberField
        control={control}
        name="transportDeductionEurT"
        label={t('field.transport')}
        unit="€/t"
        optional
      />
      <TextField control={control} name="site" label={t('field.site')} optional />
      <DateField control={control} name="date" label={t('field.date')} />
      <DateField control={control} name="expiresAt" label={t('field.validUntil')} />
    </FormScreen>
  );
}

export function NewQuoteScreen({ cropId }: { cropId: string }) {
  return <WithCrop cropId={cropId}>{(crop) => <QuoteForm crop={crop} />}</WithCrop>;
}

export function EditQuoteScreen(params: QuoteParams) {
  return (
    <WithQuote {...params}>{(quote, crop) => <QuoteForm crop={crop} stored={quote} />}</WithQuote>
  );
}
