import { useState, useSyncExternalStore } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const SETTLE_MS = 700;
/** Scrolled past this, the first row is out of sight. */
const AWAY_FROM_TOP = 240;

/** Tells React only of a change, and not of every scroll event. */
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

/** Whether a list rests at its top, is being touched or scrolled there, or is read further down. */
export function useListPosition() {
  const [{ subscribe, read, release, handlers }] = useState(watchPosition);
  return { position: useSyncExternalStore(subscribe, read), release, handlers };
}
