import type { ApiError } from '@friends/core/api/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isTransient } from '../database/errors';
import { ApiFailure } from './ApiFailure';

/** Turns whatever a request threw into `{ error: ApiError }`. */
export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, status } = error instanceof ApiFailure ? error : new ApiFailure(classify(error));
  if (status >= 500) request.log.error({ err: error, req: request }, 'A request failed');
  reply.code(status).header('cache-control', 'no-store').send({ error: code });
}

function classify(error: unknown): ApiError {
  // fastify and its plugins put a status on what they refuse.
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return 'too_large';
  if (status < 500) return 'invalid';
  return isTransient(error) ? 'unavailable' : 'failed';
}
