import { toKilograms, toTonnes } from '@cropprice/core/amounts';
import type { Crop } from '@cropprice/core/farm/schemas';
import { availableKilograms } from '@cropprice/core/offers/rules';
import { useTranslation } from 'react-i18next';
import { useSoldTonnes } from '../sales/useSoldTonnes';
import { useOffers } from './queries';
import { useFormat } from '@/i18n/format';

/** A line that says how much can still be offered, as far as this device knows. */
export function useAvailableVolume(crop: Crop): string {
  const { t } = useTranslation('offers');
  const format = useFormat();
  const sold = toKilograms(useSoldTonnes()[crop.id] ?? 0);
  const { data: offers = [] } = useOffers({ cropId: crop.id, status: 'pending' });
  const pending = offers.reduce((sum, { tonnes }) => sum + toKilograms(tonnes), 0);
  const available = availableKilograms(toKilograms(crop.expectedTonnes), sold, pending);
  return t(pending > 0 ? 'form.availableBesidePending' : 'form.available', {
    available: format.tonnes(toTonnes(available)),
    pending: format.tonnes(toTonnes(pending)),
  });
}
