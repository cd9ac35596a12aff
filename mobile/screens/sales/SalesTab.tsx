import type { Crop } from '@cropprice/core/farm/schemas';

export function SalesTab(_: { crop: Crop }) {
  return null;
}
