import type { Feature } from '../feature';

export const bidsFeature: Feature = {};
