import type { Feature } from '../feature';
import { seedSales } from './demo';
import { salesRoutes } from './routes';
import { deletedCrops } from './tables';

export const salesFeature: Feature = {
  routes: salesRoutes,
  on: {
    async cropDeleting(tx, { farmerId, cropId }) {
      await tx.insert(deletedCrops).values({ farmerId, id: cropId }).onConflictDoNothing();
    },
  },
  seedDemo: seedSales,
};
