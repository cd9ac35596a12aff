import { useEffect, useState } from 'react';

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
}

/** A list's `onEndReached`. If the pages are being read again just then, the next one follows. */
export function usePaging(query: PagedQuery, rowCount: number): () => void {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const [endReachedAt, setEndReachedAt] = useState(0);
  const wanted = endReachedAt === rowCount && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (wanted) fetchNextPage({ cancelRefetch: false });
  }, [wanted, fetchNextPage]);
  return () => setEndReachedAt(rowCount);
}
