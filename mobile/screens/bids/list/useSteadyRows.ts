// Live changes wait while the list is touched or read further down. Prices still change in place,
// but no row moves until the farmer lets go at the top, or asks.
import { compareBids } from '@cropprice/core/bids/order';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useListPosition } from './useListPosition';

/** A row that has left the list keeps its place, closed. Only the end can grow, as paging does. */
function inPlace(shown: ListedBid[], fresh: ListedBid[], end: ListedBid | undefined): ListedBid[] {
  const unplaced = new Map(fresh.map((bid) => [bid.id, bid]));
  const kept = shown.map((bid): ListedBid => {
    const current = unplaced.get(bid.id);
    unplaced.delete(bid.id);
    return current ?? (bid.status === 'closed' ? bid : { ...bid, status: 'closed' });
  });
  return [...kept, ...[...unplaced.values()].filter((bid) => !end || compareBids(bid, end) > 0)];
}

/** A new `question`, such as other filters, is answered at once. */
export function useSteadyRows(fresh: ListedBid[], question: unknown) {
  const { position, release, handlers } = useListPosition();
  const restsAtTop = position === 'resting';
  // What the farmer changes on another screen is in its place on coming back.
  const held = useIsFocused() && !restsAtTop;
  const [steady, setSteady] = useState({ rows: fresh, fresh, held, question });
  let { rows } = steady;
  if (steady.fresh !== fresh || steady.held !== held || steady.question !== question) {
    const keep = steady.held && held && steady.question === question;
    rows = keep ? inPlace(rows, fresh, steady.fresh.at(-1)) : fresh;
    setSteady({ rows, fresh, held, question });
  }
  const behind =
    position === 'away' &&
    (rows.length !== fresh.length || rows.some((bid, index) => bid !== fresh[index]));
  return { rows, held, restsAtTop, behind, release, handlers };
}
