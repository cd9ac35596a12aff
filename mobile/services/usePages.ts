import type { Page } from '@cropprice/core/fields';
import { type InfiniteData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { api } from './api';

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap(({ items }) => items);

/** A paged list of the API. `data` is the items so far; `loadMore` suits a list's `onEndReached`. */
export function usePages<Item>(queryKey: QueryKey, url: string, params?: object) {
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get<Page<Item>>(url, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<Item>,
  });
  const loadMore = () => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return { data, error, isFetching, refetch, hasNextPage, loadMore };
}
