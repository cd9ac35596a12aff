import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toCents, toKilograms, worth } from './amounts';
import { priceField, tonnesField } from './fields';
import { languages } from './language';
import { numberAsTyped, optionalTypedNumber, typedNumber } from './typed-number';

function read(text, rule = tonnesField, language = 'fr') {
  const result = typedNumber(rule, language).safeParse(text);
  return result.data ?? result.error.issues[0].message;
}

test.each([
  ['212,50', 212.5],
  ['212.50', 212.5],
  [' 212, ', 212],
  ['1 250,5', 1250.5],
  ['1\u00a0250,5', 1250.5],
  ['1\u202f250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1,250.5', 1250.5],
  ['0.465', 0.465],
  ['1.250', 'ambiguous_number'],
  ['', 'required'],
  ['12 5', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['1,2,3', 'not_a_number'],
  ['0', 'tonnes_range'],
  ['-5', 'tonnes_range'],
  ['100 001', 'tonnes_range'],
])('"%s" t reads as %s in both languages', (text, expected) => {
  expect(languages.map((language) => read(text, tonnesField, language))).toEqual([
    expected,
    expected,
  ]);
});

test('a comma before three digits is decimal in French, and doubtful in English', () => {
  expect(read('30,125')).toBe(30.125);
  expect(read('30,125', tonnesField, 'en')).toBe('ambiguous_number');
});

test('a form that has only one reading in range is not doubtful', () => {
  expect(read('212.500', priceField)).toBe(212.5);
});

test('a blank optional field is null, never 0', () => {
  expect(optionalTypedNumber(priceField, 'fr').parse(' ')).toBeNull();
});

test('any stored weight survives being shown in a field and saved again', () => {
  const kilograms = fc.oneof(
    fc.integer({ min: 1, max: 100_000 }),
    fc.integer({ min: 1, max: 1e8 }),
  );
  fc.assert(
    fc.property(kilograms, fc.constantFrom(...languages), (stored, language) => {
      expect(toKilograms(read(numberAsTyped(stored / 1000, language), tonnesField, language))).toBe(
        stored,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('amounts round half up, without binary noise', () => {
  expect([1.005, 154.185, 0.285].map(toCents)).toEqual([101, 15419, 29]);
  expect(worth(100_000_000, 200_000)).toBe(20_000_000_000);
  expect(worth(30_500, 21_233)).toBe(647_607);
});
