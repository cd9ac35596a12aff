import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { pagesOf } from './paged-query';

/** A paged list of the API. `data` is the items so far; `loadMore` suits a list's `onEndReached`. */
export function usePages<Item>(queryKey: QueryKey, url: string, params?: object) {
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    ...pagesOf<Item>(url, params),
  });
  const loadMore = () => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return { data, error, isFetching, refetch, hasNextPage, loadMore };
}
