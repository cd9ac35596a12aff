import type { Crop } from '@cropprice/core/farm/schemas';

export function BidsTab(_: { crop: Crop }) {
  return null;
}
