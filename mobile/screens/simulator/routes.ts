import type { Routes } from '@/app/routes';

export type SimulatorParams = {
  Simulator:
    { cropType?: string; target?: string; startMonth?: string; endMonth?: string } | undefined;
};
export const simulatorRoutes: Routes<SimulatorParams> = {
  Simulator: { path: 'simulator', screen: () => null },
};
