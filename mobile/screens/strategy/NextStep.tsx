import type { Crop } from '@cropprice/core/farm/schemas';

export function NextStep(_: { crop: Crop }) {
  return null;
}
