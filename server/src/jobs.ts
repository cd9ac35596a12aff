import type { Context } from './context';
import type { Job } from './feature';

/** Repeats each job, never overlapping itself. The returned function waits for those under way. */
export function scheduleJobs(jobs: Job[], context: Context): () => Promise<void> {
  const timers = new Map<Job, NodeJS.Timeout>();
  const running = new Map<Job, Promise<void>>();
  let stopped = false;

  async function run(job: Job) {
    try {
      await job.run(context);
    } catch (error) {
      context.log.error({ err: error, job: job.name }, 'A job failed, and will run again');
    }
    if (!stopped) runAfter(job, job.everyMs);
  }

  function runAfter(job: Job, delayMs: number) {
    timers.set(
      job,
      setTimeout(() => running.set(job, run(job)), delayMs),
    );
  }

  for (const job of jobs) runAfter(job, job.waitsFirst ? job.everyMs : 0);
  return async () => {
    stopped = true;
    timers.forEach((timer) => clearTimeout(timer));
    await Promise.all(running.values());
  };
}
