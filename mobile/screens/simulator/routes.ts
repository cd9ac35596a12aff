import type { SimulatorStart } from './simulator-form';
import { SimulatorScreen } from './SimulatorScreen';
import type { Routes } from '@/app/routes';

export type SimulatorParams = { Simulator: SimulatorStart | undefined };

export const simulatorRoutes: Routes<SimulatorParams> = {
  Simulator: { path: 'simulator', screen: SimulatorScreen },
};
