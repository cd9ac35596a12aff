/** A closed page cannot run, and waking one takes a browser vendor's push service. */
export const scheduleBackgroundCheck = (): Promise<void> => Promise.resolve();
