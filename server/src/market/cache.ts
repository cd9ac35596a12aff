import { cropCache } from '../crop-cache';

export const { open: openMarketCache, changed: marketChanged, remember } = cropCache('market');
