import type { Feature } from '../feature';
import { cropRoutes, farmRoutes } from './routes';

export const farmFeature: Feature = {
  routes(api, context) {
    farmRoutes(api, context);
    cropRoutes(api, context);
  },
};
