import fc from 'fast-check';
import { expect, test } from 'vitest';
import { beats, correctedOffset, stampAfter } from './versions';

const version = fc.record({
  stamp: fc.nat(2),
  deleted: fc.boolean(),
  fingerprint: fc.constantFrom('a', 'b'),
});

test('the same versions leave the same winner in any order of arrival', () => {
  const winnerOf = (versions) => versions.reduce((kept, next) => (beats(next, kept) ? next : kept));
  fc.assert(
    fc.property(fc.array(version, { minLength: 1 }), (versions) => {
      expect(winnerOf(versions.toReversed())).toEqual(winnerOf(versions));
      expect(winnerOf(versions).stamp).toBe(Math.max(...versions.map(({ stamp }) => stamp)));
    }),
    { seed: 1 },
  );
});

test('a deletion wins a tie, and a repeat wins nothing', () => {
  const edit = { stamp: 5, deleted: false, fingerprint: 'z' };
  expect(beats({ stamp: 5, deleted: true, fingerprint: 'a' }, edit)).toBe(true);
  expect(beats(edit, edit)).toBe(false);
});

test('an edit follows the version that it replaces, even on a slow clock', () => {
  expect([stampAfter(10, undefined), stampAfter(10, 4), stampAfter(10, 50)]).toEqual([10, 10, 51]);
});

test('a clock is corrected only as far as a reply proves it wrong', () => {
  const trip = { sentAt: 1000, receivedAt: 1400 };
  expect(correctedOffset(0, { ...trip, serverTime: 1100 })).toBe(0);
  expect(correctedOffset(0, { ...trip, serverTime: 100 })).toBe(-900);
  expect(correctedOffset(0, { ...trip, serverTime: 5400 })).toBe(4000);
  // The app slept for an hour before it read the reply.
  expect(correctedOffset(0, { sentAt: 1000, serverTime: 1100, receivedAt: 3_601_000 })).toBe(0);
});
