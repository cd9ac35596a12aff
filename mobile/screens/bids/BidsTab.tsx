import type { Crop } from '@cropprice/core/farm/schemas';
import { BidList } from './list/BidList';

export function BidsTab({ crop }: { crop: Crop }) {
  return <BidList scope={crop} />;
}
