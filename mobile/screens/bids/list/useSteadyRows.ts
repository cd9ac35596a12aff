// Live changes wait while the list is touched or read further down. Prices still change in place,
// but no row moves until the farmer lets go at the top, or asks.
import { compareBids } from '@cropprice/core/bids/order';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const SETTLE_MS = 700;
/** Scrolled past this, the first row is out of sight. */
const AWAY_FROM_TOP = 240;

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

function useHold() {
  const [moving, setMoving] = useState(false);
  const [away, setAway] = useState(false);
  const touched = useRef(false);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);

  const release = useCallback(() => {
    clearTimeout(settling.current);
    touched.current = false;
    setMoving(false);
    setAway(false);
  }, []);
  useEffect(() => () => clearTimeout(settling.current), []);

  const handlers = useMemo(() => {
    function stir(fingerDown: boolean) {
      touched.current = fingerDown;
      clearTimeout(settling.current);
      setMoving(true);
      if (!fingerDown) settling.current = setTimeout(() => setMoving(false), SETTLE_MS);
    }
    return {
      onTouchStart: () => stir(true),
      onTouchEnd: () => stir(false),
      onTouchCancel: () => stir(false),
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        stir(touched.current);
        setAway(nativeEvent.contentOffset.y > AWAY_FROM_TOP);
      },
    };
  }, []);
  return { restsAtTop: !moving && !away, away, release, handlers };
}

/** A new `question`, such as other filters, is answered at once. */
export function useSteadyRows(fresh: ListedBid[], question: unknown) {
  const { restsAtTop, away, release, handlers } = useHold();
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
    away && (rows.length !== fresh.length || rows.some((bid, index) => bid !== fresh[index]));
  return { rows, held, restsAtTop, behind, release, handlers };
}
