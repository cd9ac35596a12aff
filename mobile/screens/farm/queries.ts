import type { Profile } from '@cropprice/core/accounts/schemas';
import type { Crop, CropChanges, CropInput, Farm, FarmInput } from '@cropprice/core/farm/schemas';
import type { Page } from '@cropprice/core/fields';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api, deleteOnServer } from '@/services/api';
import { queryClient, refresh } from '@/services/query-client';
import { receiveProfile } from '@/services/session';

const farmQuery = queryOptions({
  queryKey: ['farm'],
  queryFn: () => api.get<Farm | null>('/farm'),
});
const cropsQuery = queryOptions({
  queryKey: ['crops'],
  queryFn: async () => (await api.get<Page<Crop>>('/crops')).items,
});

export const useFarm = () => useQuery(farmQuery);
export const useCrops = () => useQuery(cropsQuery);
/** Its data is null when the farm has no such crop. */
export const useCrop = (cropId: string | null) =>
  useQuery({ ...cropsQuery, select: (crops) => crops.find(({ id }) => id === cropId) ?? null });

export async function saveFarm(input: FarmInput): Promise<void> {
  queryClient.setQueryData(farmQuery.queryKey, await api.put<Farm>('/farm', input));
  await receiveProfile(await api.get<Profile>('/profile'));
  // The department decides which buyers and ports are near.
  void refresh('bids', 'buyers', 'market');
}

function showCrop(cropId: string, crop?: Crop): void {
  queryClient.setQueryData(
    cropsQuery.queryKey,
    (crops) => crops && [...crops.filter(({ id }) => id !== cropId), ...(crop ? [crop] : [])],
  );
  void refresh('crops', 'bids', 'strategy');
}

export async function addCrop(input: CropInput): Promise<void> {
  const crop = await api.post<Crop>('/crops', input);
  showCrop(crop.id, crop);
}

export async function changeCrop(cropId: string, changes: CropChanges): Promise<void> {
  showCrop(cropId, await api.patch<Crop>(`/crops/${cropId}`, changes));
}

export async function deleteCrop(cropId: string): Promise<void> {
  await deleteOnServer(`/crops/${cropId}`);
  showCrop(cropId);
}
