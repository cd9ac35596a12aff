import type { Routes } from '@/app/routes';

export type StrategyParams = {};
export const strategyRoutes: Routes<StrategyParams> = {};
