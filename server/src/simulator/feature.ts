import type { Feature } from '../feature';

export const simulatorFeature: Feature = {};
