import type { Feature } from '../feature';
import { fireBidAlerts, mirrorFollow } from './bid-rule';
import { seedAlerts } from './demo';
import { firePriceAlerts } from './price-rule';
import { alertRoutes } from './routes';

// The tranche and wait rules are with the strategies that they read.
export const alertsFeature: Feature = {
  routes: alertRoutes,
  on: {
    quotesArrived: (tx, { quotes }, context) => firePriceAlerts(tx, context, quotes),
    bidsPublished: fireBidAlerts,
    followChanged: mirrorFollow,
  },
  seedDemo: seedAlerts,
};
