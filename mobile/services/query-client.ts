import type { CropType } from '@cropprice/core/crop-types';
import { DAY_MS, MINUTE_MS } from '@cropprice/core/dates';
import type { LiveEvent, LiveTopic } from '@cropprice/core/live';
import { type Query, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [LiveTopic | 'instance', ...unknown[]];
    queryMeta: {
      /** Live events about other crops leave this query alone. */
      cropType?: CropType;
      /** False keeps it off the device, as for search results. */
      keepOffline?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // The HTTP client does the retrying.
    queries: { retry: false, staleTime: MINUTE_MS, gcTime: 7 * DAY_MS },
    // A write fails at once when offline; those that must wait go through the durable queue.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Reads again everything under these topics. Resolves when what is on screen is fresh. */
export async function refresh(...topics: LiveTopic[]): Promise<void> {
  await Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
}

const PAUSE_BETWEEN_READS_MS = 500;
const waiting = new Map<string, LiveEvent[]>();

const concerns = ({ cropTypes }: LiveEvent, { meta }: Query) =>
  !cropTypes || !meta?.cropType || cropTypes.includes(meta.cropType);

/**
 * Refreshes after a live event. A read under way may predate the change, so it is awaited and then
 * repeated. Cancelling it instead would let a busy feed starve a slow connection.
 */
export async function refreshAfter(event: LiveEvent): Promise<void> {
  const queued = waiting.get(event.topic);
  if (queued) return void queued.push(event);

  const pending = [event];
  const queryKey = [event.topic] as const;
  waiting.set(event.topic, pending);
  while (pending.length > 0) {
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    const events = pending.splice(0);
    await queryClient.invalidateQueries({
      queryKey,
      predicate: (query) => events.some((each) => concerns(each, query)),
    });
    await new Promise((resolve) => setTimeout(resolve, PAUSE_BETWEEN_READS_MS));
  }
  waiting.delete(event.topic);
}
