import { expect, test } from 'vitest';
import { canonicalPlace, defaultPlace } from './places';

test.each([
  ['ROUEN', 'Rouen'],
  [' la  pallice ', 'La Pallice'],
  ['St Nazaire', 'Saint-Nazaire'],
  ['Port La Nouvelle', 'Port-la-Nouvelle'],
  ['Rhine', 'Rhin'],
  [' Fos  sur Mer', 'Fos sur Mer'],
])('"%s" is spelt "%s"', (written, canonical) => {
  expect(canonicalPlace(written)).toBe(canonical);
});

test.each([
  ['wheat', '28', 'Rouen'],
  ['wheat', '59', 'Rouen'],
  ['wheat', '85', 'La Pallice'],
  ['wheat', '57', 'Moselle'],
  ['corn', '67', 'Rhin'],
  ['corn', '40', 'Bordeaux'],
  ['corn', '32', 'Bordeaux'],
  ['durum', '11', 'Port-la-Nouvelle'],
  ['durum', '28', 'La Pallice'],
  ['sorghum', '59', 'Sud-Ouest'],
  ['wheat', '974', 'Rouen'],
  ['wheat', null, 'Rouen'],
])('%s in department %s defaults to %s', (cropType, department, place) => {
  expect(defaultPlace(cropType, department, [])).toBe(place);
});

test('a place with prices beats a nearer one without, even one that an import added', () => {
  expect(defaultPlace('wheat', '57', ['Creil', 'Rouen'])).toBe('Rouen');
  expect(defaultPlace('wheat', '57', ['Marseille', 'Creil'])).toBe('Creil');
});
