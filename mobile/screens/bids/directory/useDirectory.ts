import type { DirectoryBuyer } from '@cropprice/core/bids/schemas';
import { findDepartment } from '@cropprice/core/departments';
import { matchesQuery } from '@cropprice/core/text';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePendingMarks } from '../buyer-marks';
import { type DirectoryPart, directoryQuery } from '../queries';
import { usePausedText } from '@/ui/usePausedText';

/** "Eure-et-Loir (28)" */
export function placeOf({ region }: DirectoryBuyer): string {
  const department = findDepartment(region ?? '');
  return department ? `${department.name} (${department.code})` : '';
}

/**
 * The buyers that the phone holds are searched at each key, offline too. The server is asked only
 * when it has more of them.
 */
export function useDirectory(search: string, only?: DirectoryPart) {
  const marks = usePendingMarks();
  const whole = useInfiniteQuery(directoryQuery());
  const toAsk = whole.hasNextPage ? search.trim() : '';
  const asked = usePausedText(toAsk);
  const query = useInfiniteQuery(directoryQuery(asked, whole.hasNextPage ? only : undefined));
  const { data, hasNextPage } = query.data ? query : whole;
  const buyers = useMemo(
    () =>
      data
        ?.map((buyer) => ({ ...buyer, ...marks.get(buyer.id) }))
        .filter(
          (buyer) =>
            (!only || buyer[only]) && matchesQuery(`${buyer.name} ${placeOf(buyer)}`, search),
        ),
    [data, marks, only, search],
  );
  return { buyers, query, partial: hasNextPage || asked !== toAsk };
}
