import type { Crop } from '@cropprice/core/farm/schemas';

export function MarketTab(_: { crop: Crop }) {
  return null;
}
