import type { Feature } from '../feature';
import { bidRoutes, deskRoutes } from './routes';

export const deskFeature: Feature = {
  routes(api, context) {
    bidRoutes(api, context);
    deskRoutes(api, context);
  },
};
