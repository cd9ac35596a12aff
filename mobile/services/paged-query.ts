import type { Page } from '@cropprice/core/fields';
import type { InfiniteData } from '@tanstack/react-query';
import { api } from './api';

export const allItems = <Item>({ pages }: InfiniteData<Page<Item>>) =>
  pages.flatMap(({ items }) => items);

/** An infinite query's options for a paged list of the API. Its data is the items so far. */
export const pagesOf = <Item>(url: string, params?: object) => ({
  queryFn: ({ pageParam }: { pageParam: string | null }) =>
    api.get<Page<Item>>(url, { ...params, cursor: pageParam }),
  initialPageParam: null as string | null,
  getNextPageParam: ({ nextCursor }: Page<Item>) => nextCursor,
  select: allItems<Item>,
});
