import type { BidInput } from '@cropprice/core/bids/input';
import type { Bid } from '@cropprice/core/bids/schemas';
import { MINUTE_MS, parisDay } from '@cropprice/core/dates';
import type {
  BidEdit,
  DeskPage,
  DeskQuery,
  SheetOptions,
  SheetReport,
} from '@cropprice/core/desk/schemas';
import type { Language } from '@cropprice/core/language';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { refresh } from '@/services/query-client';
import { shareCsv } from '@/services/share-file';

export type DeskFilters = Omit<DeskQuery, 'cursor'>;

export const useDeskBids = (filters: DeskFilters) =>
  useInfiniteQuery({
    queryKey: ['desk', 'bids', filters],
    queryFn: ({ pageParam }) => api.get<DeskPage>('/desk/bids', { ...filters, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });

/** Never from a cache: a form that started from an old price would publish it again. */
export const useBidToEdit = (bidId: string) =>
  useQuery({
    queryKey: ['desk', 'bid', bidId],
    queryFn: () => api.get<Bid>(`/desk/bids/${encodeURIComponent(bidId)}`),
    gcTime: 0,
    meta: { keepOffline: false },
  });

/** Waits for the list, which on a slow network would show the old prices under “published”. */
async function thenRefresh<Reply>(write: Promise<Reply>): Promise<Reply> {
  const reply = await write;
  await refresh('desk');
  return reply;
}

export const publishBid = (input: BidInput) => thenRefresh(api.post('/bids', input));
export const editBid = (id: string, edit: BidEdit) => thenRefresh(api.patch(`/bids/${id}`, edit));
export const closeAllBids = () => thenRefresh(api.post('/desk/close-all'));

export async function exportBids(language: Language): Promise<void> {
  const text = await api.get<string>('/desk/export', { language });
  // Reading a reply as text drops its byte-order mark, which Excel needs for the accents.
  await shareCsv(`bids-${parisDay(new Date())}.csv`, text.replace(/^\ufeff?/, '\ufeff'));
}

/** Pasted cells, or a file's bytes. */
type SheetContent = string | ArrayBuffer;

const sendSheet = (step: string, content: SheetContent, params: Partial<SheetOptions>) =>
  api.post<SheetReport>(`/desk/sheet/${step}`, content, {
    params,
    headers: { 'content-type': 'application/octet-stream' },
    timeout: MINUTE_MS,
  });

export const previewSheet = (content: SheetContent, options: Partial<SheetOptions>) =>
  sendSheet('preview', content, options);
export const applySheet = (content: SheetContent, options: Partial<SheetOptions>) =>
  thenRefresh(sendSheet('apply', content, options));
