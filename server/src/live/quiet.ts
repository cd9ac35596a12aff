const REMEMBERED_MS = 30_000;

/** How long rooms have had no event, so that an app that has just started need not read twice. */
export function trackQuiet() {
  const lastEvents = new Map<string, number>();
  let knownSince = performance.now();

  return {
    broken(rooms: string[]): void {
      const now = performance.now();
      for (const room of rooms) lastEvents.set(room, now);
    },
    millisecondsIn(rooms: string[]): number {
      const since = Math.max(knownSince, ...rooms.map((room) => lastEvents.get(room) ?? 0));
      return Math.floor(performance.now() - since);
    },
    forgetOld(): void {
      knownSince = Math.max(knownSince, performance.now() - REMEMBERED_MS);
      for (const [room, time] of lastEvents) if (time < knownSince) lastEvents.delete(room);
    },
  };
}
