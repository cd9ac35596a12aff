import { referencePlaces } from '@cropprice/core/market/places';
import { defaultPlaceOf } from '@cropprice/core/market/reference';
import type { CropPrices } from '@cropprice/core/market/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { marketColors } from '../series';
import { useGradeName } from '../useGradeName';
import { usePlaces } from '../usePlaces';
import { OptionPrice } from './OptionPrice';
import { SeriesPill } from './SeriesPill';
import { useFormat } from '@/i18n/format';
import { useProfile } from '@/store/store';
import { DemoChip } from '@/ui/DemoChip';
import { PickerSheet } from '@/ui/PickerSheet';

interface Props {
  prices: CropPrices;
  place: string;
  lead: boolean;
}

/** The place of the physical price, which is remembered for the crop. */
export function PlacePill({ prices, place, lead }: Props) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const gradeName = useGradeName();
  const { choosePlace } = usePlaces();
  const [open, setOpen] = useState(false);
  const nearest = defaultPlaceOf(prices, useProfile().region);
  const priced = new Map(prices.places.map((latest) => [latest.series, latest]));

  function optionOf(name: string) {
    const latest = priced.get(name);
    const details = [
      latest && format.shortDay(latest.day),
      gradeName(latest),
      name === nearest && t('place.nearest'),
    ];
    return {
      value: name,
      label: name,
      detail: details.filter(Boolean).join(' · '),
      aside: <OptionPrice latest={latest} />,
    };
  }

  return (
    <>
      <SeriesPill
        label={t('place.title')}
        caption={t('market.physical')}
        name={place}
        look={{ color: marketColors.physical, lead }}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={t('place.title')}
          header={<DemoChip />}
          options={[...new Set([...priced.keys(), ...referencePlaces[prices.cropType]])].map(
            optionOf,
          )}
          value={place}
          onPick={(name) => choosePlace(prices.cropType, name)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
