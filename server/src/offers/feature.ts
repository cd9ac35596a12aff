import { MINUTE_MS } from '@cropprice/core/dates';
import type { Feature } from '../feature';
import { seedOffer } from './demo';
import { expireOffers } from './expiry';
import { offerListeners } from './listeners';
import { offerRoutes } from './routes';

export const offersFeature: Feature = {
  routes: offerRoutes,
  on: offerListeners,
  jobs: [
    {
      name: 'expire offers',
      everyMs: MINUTE_MS,
      run: (context) => context.db.transaction((tx) => expireOffers(tx, context)),
    },
  ],
  seedDemo: seedOffer,
};
