import type { Feature } from '../feature';

export const deskFeature: Feature = {};
