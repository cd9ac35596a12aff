import { expect, onTestFinished, test, vi } from 'vitest';
import { trackQuiet } from './quiet';

test('quiet is counted from the last event of any room, and never past what is remembered', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const quiet = trackQuiet();
  vi.advanceTimersByTime(5000);
  quiet.broken(['anne']);
  vi.advanceTimersByTime(2000);
  const ofAnneAndPaul = () =>
    ['anne', 'paul'].map((name) => quiet.millisecondsIn([name, 'farmer']));
  expect(ofAnneAndPaul()).toEqual([2000, 7000]);

  vi.advanceTimersByTime(60_000);
  quiet.forgetOld();
  expect(ofAnneAndPaul()).toEqual([30_000, 30_000]);
  quiet.broken(['farmer']);
  expect(ofAnneAndPaul()).toEqual([0, 0]);
});
