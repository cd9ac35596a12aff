import type { Crop } from '@cropprice/core/farm/schemas';

export function PositionSummary(_: { crop: Crop }) {
  return null;
}
