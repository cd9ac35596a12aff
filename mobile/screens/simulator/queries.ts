import type { Simulation, SimulationQuery } from '@cropprice/core/simulator/schemas';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';

export const useSimulation = (query: SimulationQuery) =>
  useQuery({
    queryKey: ['market', 'simulation', query],
    queryFn: () =>
      api.get<Simulation>('/simulation', {
        ...query,
        targetPriceEurT: query.targetPriceEurT.toFixed(2),
      }),
    meta: { cropType: query.cropType, keepOffline: false },
  });
