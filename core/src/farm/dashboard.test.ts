import { expect, test } from 'vitest';
import { inDashboardOrder, isSettled } from './dashboard';

const crop = (campaign) => ({ id: campaign, campaign, cropType: 'wheat', expectedTonnes: 90.3 });

test('the current campaign comes first, then later ones, then earlier ones', () => {
  const crops = ['2024/25', '2028/29', '2025/26', '2026/27', '2027/28'].map(crop);
  expect(inDashboardOrder(crops, '2026/27').map(({ id }) => id)).toEqual([
    '2026/27',
    '2027/28',
    '2028/29',
    '2025/26',
    '2024/25',
  ]);
});

test('only an earlier crop with no unsold grain is folded away', () => {
  expect(isSettled(crop('2025/26'), 30.1 + 60.2, '2026/27')).toBe(true);
  expect(isSettled(crop('2025/26'), 90, '2026/27')).toBe(false);
  expect(isSettled(crop('2026/27'), 100, '2026/27')).toBe(false);
});
