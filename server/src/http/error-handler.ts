import type { ErrorBody } from '@cropprice/core/problems/index';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { invalidFields, Refusal } from './refusal';

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    return invalidFields(
      error.validation.map(({ instancePath, message = '' }) => ({
        path: instancePath.slice(1).replaceAll('/', '.'),
        message,
      })),
    );
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 2 ** 20;
    return new Refusal(413, 'too_large', { limit: `${megabytes} MB` });
  }
  if (statusCode === 429) return new Refusal(429, 'rate_limited');
  if (statusCode < 500)
    return new Refusal(statusCode, 'invalid_request', { detail: error.message });
  request.log.error({ err: error, req: request }, 'A request failed');
  return new Refusal(500, 'server_error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, values, fields } = asRefusal(error, request);
  const body: ErrorBody = { error: { code, message, values, fields } };
  void reply.status(status).type('application/json').send(body);
}
