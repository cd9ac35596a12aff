import type { Crop } from '@cropprice/core/farm/schemas';
import { useMemo } from 'react';
import { useBestBid } from '../bids/useRanking';
import { useCropSales } from '../sales/queries';
import { useTargetPrice } from '../strategy/queries';
import { CropMarket } from './CropMarket';
import { MarketPage } from './MarketPage';

/** The market of a crop's harvest, with the farmer's own prices on its chart. */
export function MarketTab({ crop }: { crop: Crop }) {
  const { id, cropType, campaign } = crop;
  const bestNetEurT = useBestBid(crop)?.netPriceEurT;
  const targetEurT = useTargetPrice(id);
  const sales = useCropSales(id);
  const own = useMemo(() => ({ bestNetEurT, targetEurT, sales }), [bestNetEurT, targetEurT, sales]);
  return (
    <MarketPage>
      {(overview) => <CropMarket {...{ overview, cropType, campaign, own }} />}
    </MarketPage>
  );
}
