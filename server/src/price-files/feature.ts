import type { Feature } from '../feature';
import { feedRoute } from './feed-route';

export const priceFilesFeature: Feature = { routes: feedRoute };
