import { simulationQuery, simulationSchema } from '@cropprice/core/simulator/schemas';
import { forFarmers } from '../access/guard';
import type { Feature } from '../feature';
import { simulate } from './simulate';

export const simulatorFeature: Feature = {
  routes(api, context) {
    api.get(
      '/simulation',
      {
        config: forFarmers,
        schema: {
          summary: 'Whether a target price was reached in each of the last five campaigns',
          querystring: simulationQuery,
          response: { 200: simulationSchema },
        },
      },
      ({ query, caller }) => simulate(context, query, caller.region),
    );
  },
};
