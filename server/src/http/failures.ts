import {ERROR_STATUS, errorReply} from '@credit-book/core';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {StorageError} from '../db/driver';
import {Refusal} from '../errors';
import {serialiserOf} from './replies';

const writeError = serialiserOf(errorReply);

function refusalFor(error: Error & {statusCode?: number}): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof StorageError) {
    return new Refusal(error.trouble === 'fault' ? 'internal' : 'unavailable');
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 403 || status === 404) return new Refusal('not_found');
  return status < 500
    ? new Refusal('invalid_request', {message: error.message})
    : new Refusal('internal');
}

/** Every failure leaves in the API's one shape. Only the server's own are logged. */
export function sendFailure(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  const status = ERROR_STATUS[refusal.code];
  if (status >= 500 && refusal !== error) {
    // The route's pattern, since a real address can hold a position or a key.
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({err: error, route}, 'A request failed');
  }
  if (refusal.retryAfter) reply.header('retry-after', refusal.retryAfter);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).type('application/json').send(writeError(refusal.body));
}
