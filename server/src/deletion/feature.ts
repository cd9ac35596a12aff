import type { Feature } from '../feature';

export const deletionFeature: Feature = {};
