import type { Crop } from '@cropprice/core/farm/schemas';

export function BestFuturesFigure(_: { crop: Crop }) {
  return null;
}
