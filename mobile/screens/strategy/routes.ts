import { StrategyFormScreen } from './StrategyFormScreen';
import type { Routes } from '@/app/routes';

export type StrategyParams = { EditStrategy: { cropId: string } };

export const strategyRoutes: Routes<StrategyParams> = {
  EditStrategy: { path: 'crops/:cropId/strategy', screen: StrategyFormScreen },
};
