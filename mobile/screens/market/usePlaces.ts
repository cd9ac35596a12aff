import type { CropType } from '@cropprice/core/crop-types';
import { useRemembered } from '@/store/useRemembered';

const NONE: Partial<Record<CropType, string>> = {};

/** The place that the farmer has picked for each crop's physical price. */
export function usePlaces() {
  const [places, remember] = useRemembered('marketPlaces', NONE);
  const choosePlace = (cropType: CropType, place: string) =>
    remember({ ...places, [cropType]: place });
  return { places, choosePlace };
}
