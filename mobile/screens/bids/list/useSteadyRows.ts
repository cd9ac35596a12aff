// Live changes wait while the list is touched or read further down. Prices still change in place,
// but no row moves until the farmer lets go at the top, or asks.
import { compareBids } from '@cropprice/core/bids/order';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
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

/** Where the list stands. It tells React only of a change, and not of every scroll event. */
function watchPosition() {
  const position = { fingerDown: false, moving: false, away: false };
  let settling: ReturnType<typeof setTimeout> | undefined;
  let notify = () => {};

  function update(changes: Partial<typeof position>) {
    Object.assign(position, changes);
    clearTimeout(settling);
    if (position.moving && !position.fingerDown) {
      settling = setTimeout(() => update({ moving: false }), SETTLE_MS);
    }
    notify();
  }
  const touch = (fingerDown: boolean) => () => update({ fingerDown, moving: true });

  return {
    read: () => (position.away ? 'away' : position.moving ? 'moving' : 'resting'),
    subscribe: (listener: () => void) => {
      notify = listener;
      return () => clearTimeout(settling);
    },
    release: () => update({ fingerDown: false, moving: false, away: false }),
    handlers: {
      onTouchStart: touch(true),
      onTouchEnd: touch(false),
      onTouchCancel: touch(false),
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
        update({ moving: true, away: nativeEvent.contentOffset.y > AWAY_FROM_TOP }),
    },
  };
}

/** A new `question`, such as other filters, is answered at once. */
export function useSteadyRows(fresh: ListedBid[], question: unknown) {
  const [{ subscribe, read, release, handlers }] = useState(watchPosition);
  const position = useSyncExternalStore(subscribe, read);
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
