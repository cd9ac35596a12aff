import type { Feature } from '../feature';

export const marketFeature: Feature = {};
