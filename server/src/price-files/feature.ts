import type { Feature } from '../feature';

export const priceFilesFeature: Feature = {};
