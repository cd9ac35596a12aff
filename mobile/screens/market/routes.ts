import { InsightScreen } from './insights/InsightScreen';
import type { Routes } from '@/app/routes';

export type MarketParams = { MarketInsight: { cropType: string; view: string } };

export const marketRoutes: Routes<MarketParams> = {
  MarketInsight: { path: 'market/:cropType/:view', screen: InsightScreen },
};
