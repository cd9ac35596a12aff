import type { Crop } from '@cropprice/core/farm/schemas';
import { CropMarket } from './CropMarket';
import { MarketPage } from './MarketPage';

export function MarketTab({ crop }: { crop: Crop }) {
  const { cropType, campaign } = crop;
  return (
    <MarketPage>{(overview) => <CropMarket {...{ overview, cropType, campaign }} />}</MarketPage>
  );
}
