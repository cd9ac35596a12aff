import { accountsFeature } from './accounts/feature';
import { databaseFeature } from './db/feature';
import { demoFeature } from './demo/feature';
import { farmFeature } from './farm/feature';
import type { Feature } from './feature';
import { liveFeature } from './live/feature';
import { marketFeature } from './market/feature';
import { priceFilesFeature } from './price-files/feature';
import { notificationsFeature } from './notifications/feature';
import { syncFeature } from './sync/feature';
import { bidsFeature } from './bids/feature';
import { deskFeature } from './desk/feature';
import { salesFeature } from './sales/feature';
import { offersFeature } from './offers/feature';
import { strategyFeature } from './strategy/feature';
import { simulatorFeature } from './simulator/feature';
import { alertsFeature } from './alerts/feature';
import { supportFeature } from './support/feature';
import { deletionFeature } from './deletion/feature';

/** The one place where features meet. Listeners and demo seeds run in this order. */
export const features: Feature[] = [
  databaseFeature,
  accountsFeature,
  demoFeature,
  liveFeature,
  farmFeature,
  marketFeature,
  priceFilesFeature,
  notificationsFeature,
  syncFeature,
  bidsFeature,
  deskFeature,
  salesFeature,
  offersFeature,
  strategyFeature,
  simulatorFeature,
  alertsFeature,
  supportFeature,
  deletionFeature,
];
