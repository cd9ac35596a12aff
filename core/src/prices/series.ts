import type { CropType } from '../crop-types';
import { placeKey } from '../market/places';
import type { Market } from '../market/series';

export const priceGrades = ['standard', 'milling', 'feed', 'malting', 'oleic', 'organic'] as const;
export type PriceGrade = (typeof priceGrades)[number];

export interface SeriesName {
  market: Market;
  cropType: CropType;
  /** A maturity, `front` or a place. */
  name: string;
}

/** The same for every spelling of a series' name. */
export const seriesIdentity = ({ market, cropType, name }: SeriesName): string =>
  `${market} ${cropType} ${placeKey(name)}`;

/** What a crop's bare name stands for on French markets. */
const usualGrades: Partial<Record<CropType, PriceGrade>> = {
  wheat: 'milling',
  durum: 'milling',
  barley: 'feed',
  corn: 'feed',
  sorghum: 'feed',
};

/**
 * Of the grades that one delivery states for a series (null where it states none), those that go
 * into it. A series keeps its first grade. Prices of no stated grade fit any series, unless they
 * come beside prices of a special grade, from which they are then meant to differ.
 */
export function gradesKept(
  cropType: CropType,
  stored: PriceGrade | null,
  stated: (PriceGrade | null)[],
): (PriceGrade | null)[] {
  const plain = (grade: PriceGrade | null | undefined) =>
    !grade || grade === usualGrades[cropType] ? 'standard' : grade;
  const wanted = plain(stored ?? stated[0]);
  const matching = stated.filter((grade) => plain(grade) === wanted);
  return matching.length > 0 ? matching : stated.filter((grade) => grade === null);
}
