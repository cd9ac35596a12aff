import { toKilograms } from '../amounts';
import type { Campaign } from '../campaign';
import { cropTypes } from '../crop-types';
import type { Crop } from './schemas';

/** The current campaign, then later ones, then earlier ones from the most recent back. */
export function inDashboardOrder(crops: readonly Crop[], current: Campaign): Crop[] {
  const byCampaign = (a: Campaign, b: Campaign) =>
    a < current || b < current ? b.localeCompare(a) : a.localeCompare(b);
  return [...crops].sort(
    (a, b) =>
      byCampaign(a.campaign, b.campaign) ||
      cropTypes.indexOf(a.cropType) - cropTypes.indexOf(b.cropType) ||
      a.id.localeCompare(b.id),
  );
}

/** An earlier campaign's crop with no unsold grain, which the Dashboard folds away. */
export const isSettled = (crop: Crop, soldTonnes: number, current: Campaign): boolean =>
  crop.campaign < current && toKilograms(soldTonnes) >= toKilograms(crop.expectedTonnes);
