import type { Crop } from '@cropprice/core/farm/schemas';

export function BestBidFigure(_: { crop: Crop }) {
  return null;
}
