// Reads again what the live stream says has changed.
import type { LiveEvent, LiveTopic } from '@cropprice/core/live';
import type { Query } from '@tanstack/react-query';
import { queryClient } from './query-client';

const PAUSE_BETWEEN_READS_MS = 500;

type IsOutdated = (query: Query) => boolean;
const waiting = new Map<LiveTopic, IsOutdated[]>();

/**
 * A read under way may predate the change, so it is awaited and then repeated. Cancelling it
 * instead would let a busy feed starve a slow connection.
 */
async function refreshWhere(topic: LiveTopic, isOutdated: IsOutdated): Promise<void> {
  const queued = waiting.get(topic);
  if (queued) return void queued.push(isOutdated);

  const pending = [isOutdated];
  const queryKey = [topic] as const;
  waiting.set(topic, pending);
  while (pending.length > 0) {
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    const tests = pending.splice(0);
    await queryClient.invalidateQueries({
      queryKey,
      predicate: (query) => tests.some((test) => test(query)),
    });
    await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_READS_MS));
  }
  waiting.delete(topic);
}

export const refreshAfter = ({ topic, cropTypes }: LiveEvent): Promise<void> =>
  refreshWhere(topic, ({ meta }) => {
    const about = meta?.cropType;
    return !cropTypes || about === undefined || cropTypes.some((cropType) => cropType === about);
  });

// By the wall clock, since a phone's steady clock stops while it sleeps.
const readsBegun = new WeakMap<object, number>();
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const { action, query } = event;
  if (action.type === 'fetch' && !action.meta?.fetchMore) readsBegun.set(query, Date.now());
  if (action.type === 'error') readsBegun.delete(query);
});

/** Once the stream opens. What the app asked for as it started is most often still good. */
export function catchUp(quietMs: number): void {
  const quietSince = Date.now() - quietMs;
  const isOutdated: IsOutdated = (query) => !((readsBegun.get(query) ?? 0) > quietSince);
  const cached = queryClient.getQueryCache().getAll();
  for (const topic of new Set(cached.map(({ queryKey }) => queryKey[0]))) {
    if (topic !== 'instance') void refreshWhere(topic, isOutdated);
  }
}
