import type { Crop } from '@cropprice/core/farm/schemas';

export function StrategyTab(_: { crop: Crop }) {
  return null;
}
