import type { Routes } from '@/app/routes';

export type MarketParams = {};
export const marketRoutes: Routes<MarketParams> = {};
