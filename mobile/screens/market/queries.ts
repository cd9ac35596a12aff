import type { CropType } from '@cropprice/core/crop-types';
import type { Crop } from '@cropprice/core/farm/schemas';
import { unpackHistory } from '@cropprice/core/market/history';
import { type MarketReference, referenceOf } from '@cropprice/core/market/reference';
import type {
  CropPrices,
  HistoryQuery,
  MarketOverview,
  Maturities,
  PackedHistory,
} from '@cropprice/core/market/schemas';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '@/services/api';
import { useIsLive } from '@/services/live';
import { useProfile } from '@/store/store';
import { useNow } from '@/ui/useNow';

export const POLL_EVERY_MS = 20_000;

export const maturitiesQuery = (cropType: CropType | undefined) =>
  queryOptions({
    queryKey: ['market', 'maturities', cropType],
    queryFn: cropType ? () => api.get<Maturities>('/market/maturities', { cropType }) : skipToken,
    meta: { cropType },
  });

/** Kept packed, which is a tenth of the size on the device. */
export const historyQuery = (wanted: HistoryQuery | null) =>
  queryOptions({
    queryKey: ['market', 'history', wanted],
    queryFn: wanted ? () => api.get<PackedHistory>('/market/history', wanted) : skipToken,
    meta: { cropType: wanted?.cropType },
  });

/** Follows the prices while its screen is in view: by the live stream, or else by polling. */
function useFreshness() {
  const live = useIsLive();
  return {
    subscribed: useIsFocused(),
    refetchInterval: ({ state }: { state: { error: unknown } }) =>
      live && !state.error ? false : POLL_EVERY_MS,
  };
}

export const useOverview = () =>
  useQuery({
    queryKey: ['market', 'overview'],
    queryFn: () => api.get<MarketOverview>('/market/overview'),
    ...useFreshness(),
  });

export const useMaturities = (cropType: CropType | undefined) =>
  useQuery({ ...maturitiesQuery(cropType), ...useFreshness() });

export function useHistory(wanted: HistoryQuery | null) {
  const { data, error, isFetching, refetch } = useQuery({
    ...historyQuery(wanted),
    ...useFreshness(),
  });
  return { data: useMemo(() => data && unpackHistory(data), [data]), error, isFetching, refetch };
}

export const pricesOf = ({ crops }: MarketOverview, cropType: CropType): CropPrices =>
  crops.find((prices) => prices.cropType === cropType) ?? {
    cropType,
    hasFutures: false,
    futures: [],
    places: [],
  };

/** The prices that a crop is judged against. Undefined until the market has been read once. */
export function useMarketReference({
  cropType,
  campaign,
}: Pick<Crop, 'cropType' | 'campaign'>): MarketReference | undefined {
  const overview = useOverview().data;
  const department = useProfile().region;
  const now = useNow();
  return overview && referenceOf(pricesOf(overview, cropType), { campaign, department }, now);
}
