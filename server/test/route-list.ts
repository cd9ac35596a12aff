import { features } from '../src/features';
import { buildApp } from '../src/http/app';

/** Every route that a feature declares. `name` is such as `GET /crops/:id`. */
export async function listRoutes(context) {
  const routes = [];
  const listing = features.map((feature) => ({
    routes(api) {
      api.addHook('onRoute', ({ method, routePath: path, config: { access }, schema }) => {
        if (method !== 'HEAD')
          routes.push({ name: `${method} ${path}`, method, path, access, schema });
      });
      return feature.routes?.(api, context);
    },
  }));
  await (await buildApp(context, listing)).close();
  return routes;
}
