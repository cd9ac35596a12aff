import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { describeAccess } from '../access/guard';
import { API_PREFIX } from './api';

export async function serveApiDocs(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Crop Price API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const access = input.route.config?.access;
      if (!access) return { url, schema: { hide: true } };
      return {
        url,
        schema: {
          ...schema,
          tags: [url.slice(API_PREFIX.length).split('/')[1] ?? ''],
          description: [schema.description, describeAccess(access)].join('\n\n').trim(),
          security: access === 'public' ? [] : [{ bearer: [] }],
        },
      };
    },
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs' });
}
