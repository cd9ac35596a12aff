import type { ListedBid } from '@cropprice/core/bids/schemas';
import type { Crop } from '@cropprice/core/farm/schemas';
import { wholeMonth } from '@cropprice/core/offers/rules';
import { MAX_OFFER_TEXT_LENGTH } from '@cropprice/core/offers/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBid } from '../bids/sell/useBid';
import { WithCrop } from '../farm/WithCrop';
import { AvailableVolume } from './AvailableVolume';
import { daysOf, offerFormSchema, type OfferValues } from './offer-form';
import { OfferTotals } from './OfferTotals';
import { useOfferWords } from './useOfferWords';
import { useSendOffer } from './useSendOffer';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/i18n';
import { fieldErrorText } from '@/i18n/problems';
import { useHarvestName } from '@/i18n/useCropName';
import { ApiError } from '@/services/http';
import { Card } from '@/ui/Card';
import { DemoChip } from '@/ui/DemoChip';
import { EmptyState } from '@/ui/EmptyState';
import { FormScreen } from '@/ui/form/FormScreen';
import { PickerField } from '@/ui/form/PickerField';
import { NumberField, TextField } from '@/ui/form/TextField';
import { LoadedScreen } from '@/ui/LoadedScreen';
import { Text } from '@/ui/Text';

function OfferForm({ crop, bid }: { crop: Crop; bid: ListedBid }) {
  const { t } = useTranslation('offers');
  const navigation = useFarmerNavigation();
  const format = useFormat();
  const words = useOfferWords();
  const harvestName = useHarvestName();
  const confirmAndSend = useSendOffer(crop.id, bid);
  const schema = offerFormSchema(useLanguage(), bid.deliveryMonth);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { tonnes: '', deliveryPeriod: wholeMonth(bid.deliveryMonth), message: '' },
  });
  const { control } = form;
  const typed = schema.shape.tonnes.safeParse(useWatch({ control, name: 'tonnes' }));
  const days = daysOf(bid.deliveryMonth).map((value) => ({ value, label: format.day(value) }));

  const save = (values: OfferValues) =>
    confirmAndSend(values).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'exceeds_unsold_volume')) throw error;
      form.setError('tonnes', { message: error.code });
      return false as const;
    });

  return (
    <FormScreen
      title={t('form.title')}
      subtitle={harvestName(crop)}
      form={form}
      save={save}
      onSaved={(offer) => navigation.replace('Offer', { offerId: offer.id })}
      saveLabel={t('form.send')}
      needsConnection
    >
      <Card highlighted className="gap-0.5">
        <Text variant="label">{bid.buyerName}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="figure" tabular>
            {format.pricePerTonne(bid.priceEurT)}
          </Text>
          <DemoChip />
        </View>
        <Text variant="small" color="muted" className="mb-1">
          {`${words.place(bid)} · ${format.month(bid.deliveryMonth)}`}
        </Text>
        <OfferTotals
          tonnes={typed.data ?? null}
          priceEurT={bid.priceEurT}
          transportDeductionEurT={bid.publishedDeductionEurT}
        />
      </Card>
      <View className="gap-1.5">
        <NumberField control={control} name="tonnes" label={t('form.tonnes')} unit="t" />
        <AvailableVolume crop={crop} tonnes={typed.data} />
      </View>
      {(['start', 'end'] as const).map((edge) => (
        <PickerField
          key={edge}
          control={control}
          name={`deliveryPeriod.${edge}`}
          label={t(`form.${edge}`)}
          options={days}
        />
      ))}
      <TextField
        control={control}
        name="message"
        label={t('form.message')}
        placeholder={t('form.messageExample')}
        hint={t('form.messageHint')}
        minHeight={96}
        optional
        multiline
        maxLength={MAX_OFFER_TEXT_LENGTH}
      />
    </FormScreen>
  );
}

export function NewOfferScreen({ cropId, bidId }: { cropId: string; bidId: string }) {
  const { bidQuery } = useBid(bidId);
  const gone = <EmptyState picture="search" message={fieldErrorText('bid_not_open')} />;
  return (
    <WithCrop cropId={cropId}>
      {(crop) => (
        <LoadedScreen query={bidQuery} missing={gone}>
          {(bid) => bid && <OfferForm crop={crop} bid={bid} />}
        </LoadedScreen>
      )}
    </WithCrop>
  );
}
