import { cropCache } from '../crop-cache';

export const { open: openBidsCache, changed: bidsChanged, remember } = cropCache('bids');
