import type { Page } from '@cropprice/core/fields';
import type { Strategy, StrategyInput } from '@cropprice/core/strategy/schemas';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient, refresh } from '@/services/query-client';

const strategiesQuery = queryOptions({
  queryKey: ['strategy'],
  queryFn: async () => (await api.get<Page<Strategy>>('/strategies')).items,
});

/** Its data is null when the crop has no strategy. */
export const useStrategy = (cropId: string | undefined) =>
  useQuery({
    ...strategiesQuery,
    select: (all) => all.find((strategy) => strategy.cropId === cropId) ?? null,
  });

/** In €/t, for the line on the chart. */
export const useTargetPrice = (cropId: string | undefined): number | undefined =>
  useStrategy(cropId).data?.targetPriceEurT;

function showStrategy(cropId: string, strategy?: Strategy): void {
  queryClient.setQueryData(
    strategiesQuery.queryKey,
    (all) => all && all.filter((other) => other.cropId !== cropId).concat(strategy ?? []),
  );
  void refresh('strategy');
}

export async function saveStrategy(cropId: string, input: StrategyInput): Promise<void> {
  showStrategy(cropId, await api.put<Strategy>(`/crops/${cropId}/strategy`, input));
}

export async function deleteStrategy(cropId: string): Promise<void> {
  await api.delete(`/crops/${cropId}/strategy`);
  showStrategy(cropId);
}
