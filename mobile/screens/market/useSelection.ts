import type { CropType } from '@cropprice/core/crop-types';
import { parisDay } from '@cropprice/core/dates';
import type { MarketOverview } from '@cropprice/core/market/schemas';
import { useMemo } from 'react';
import { type Choices, selectSeries } from './selection';
import { usePlaces } from './usePlaces';
import { useProfile } from '@/store/store';
import { useNow } from '@/ui/useNow';

/** The same object until a price, a choice or the day changes, so that charts can rest on it. */
export function useSelection(
  overview: MarketOverview,
  cropType: CropType,
  { campaign, maturity }: Pick<Choices, 'campaign' | 'maturity'> = {},
) {
  const department = useProfile().region;
  const place = usePlaces().places[cropType];
  const today = parisDay(useNow());
  return useMemo(
    () => selectSeries(overview, cropType, { department, campaign, maturity, place }, today),
    [overview, cropType, department, campaign, maturity, place, today],
  );
}
