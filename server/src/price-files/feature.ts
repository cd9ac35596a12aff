import type { Feature } from '../feature';
import type { Api } from '../http/api';
import { feedRoute } from './feed-route';
import { importRoute } from './import-route';
import { heldPriceRoutes, pastImportRoutes, storedPriceRoutes } from './operator-routes';

export const priceFilesFeature: Feature = {
  async routes(api, context) {
    feedRoute(api, context);
    storedPriceRoutes(api, context);
    heldPriceRoutes(api, context);
    pastImportRoutes(api, context);
    await api.register((scope: Api, _options, done) => {
      importRoute(scope, context);
      done();
    });
  },
};
