import type { CropKind } from '@cropprice/core/bids/quotes';
import type {
  BidDetail,
  BidFilters,
  BidSummary,
  CropBestBid,
  DirectoryBuyer,
  ListedBid,
  TransportCost,
  TransportCostInput,
} from '@cropprice/core/bids/schemas';
import type { Crop } from '@cropprice/core/farm/schemas';
import type { Page } from '@cropprice/core/fields';
import {
  type InfiniteData,
  infiniteQueryOptions,
  queryOptions,
  useQuery,
} from '@tanstack/react-query';
import { api } from '@/services/api';
import { ApiError } from '@/services/http';
import { allItems, pagesOf } from '@/services/paged-query';
import { queryClient, refresh } from '@/services/query-client';

/** Whose list it is: a crop's own, or the same crop's under another campaign or grade. */
export type ListScope = CropKind & Pick<Crop, 'id'>;

const scopeParams = ({ id, campaign, grade }: ListScope) => ({ cropId: id, campaign, grade });

export const bidListQuery = (scope: ListScope, filters: BidFilters = {}) =>
  infiniteQueryOptions({
    queryKey: ['bids', 'list', scope.cropType, scopeParams(scope), filters],
    ...pagesOf<ListedBid>('/bids', { ...scopeParams(scope), ...filters }),
    meta: { cropType: scope.cropType },
  });

const PAGES_KEPT = 4;

/** Every loaded page is read again at each live change, so a long scroll must not stay loaded. */
export function keepFirstPages(scope: ListScope, filters: BidFilters): void {
  for (const { queryKey } of [bidListQuery(scope), bidListQuery(scope, filters)]) {
    const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
    if (!data || data.pages.length <= PAGES_KEPT) continue;
    const pages = data.pages.slice(0, PAGES_KEPT);
    const pageParams = data.pageParams.slice(0, PAGES_KEPT);
    queryClient.setQueryData(queryKey, { pages, pageParams }, { updatedAt: dataUpdatedAt });
  }
}

/** A bid as the lists on the phone have it, the most recently read first. */
export const listedCopies = (bidId: string) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['bids', 'list'] })
    .flatMap(({ state }) => {
      const pages = state.data as InfiniteData<Page<ListedBid>> | undefined;
      const bid = pages && allItems(pages).find(({ id }) => id === bidId);
      return bid ? { bid, readAt: state.dataUpdatedAt } : [];
    })
    .sort((a, b) => b.readAt - a.readAt);

export const bidSummaryQuery = (scope: ListScope) =>
  queryOptions({
    queryKey: ['bids', 'summary', scope.cropType, scopeParams(scope)],
    queryFn: () => api.get<BidSummary>('/bids/summary', scopeParams(scope)),
    meta: { cropType: scope.cropType },
  });

export const bestBidsQuery = queryOptions({
  queryKey: ['bids', 'best'],
  queryFn: async () => (await api.get<Page<CropBestBid>>('/bids/best')).items,
});

/** Its data is null for a bid that does not exist. */
export const bidDetailQuery = (bidId: string) =>
  queryOptions({
    queryKey: ['bids', 'sell', bidId],
    queryFn: () =>
      api.get<BidDetail>(`/bids/${encodeURIComponent(bidId)}`).catch((error: unknown) => {
        if (error instanceof ApiError && [400, 404].includes(error.status)) return null;
        throw error;
      }),
  });

export type DirectoryPart = 'followed' | 'hidden';

export const directoryQuery = (q = '', only?: DirectoryPart) =>
  infiniteQueryOptions({
    queryKey: ['buyers', 'directory', q, only ?? 'all'],
    ...pagesOf<DirectoryBuyer>('/buyers', { q, only }),
    meta: { keepOffline: q === '' },
  });

const transportCostsQuery = queryOptions({
  queryKey: ['bids', 'transport-costs'],
  queryFn: async () => (await api.get<Page<TransportCost>>('/transport-costs')).items,
  meta: { cropType: null },
});

/** Applied on the phone, they bring every cached list up to date without reading it again. */
export const useTransportCosts = () => useQuery(transportCostsQuery).data;

export async function saveTransportCost(input: TransportCostInput): Promise<void> {
  await api.put('/transport-costs', input);
  await queryClient.invalidateQueries({ queryKey: transportCostsQuery.queryKey });
  void refresh('bids');
}
