import type { Feature } from '../feature';

export const strategyFeature: Feature = {};
