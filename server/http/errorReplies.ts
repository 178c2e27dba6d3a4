import type { FastifyReply, FastifyRequest } from 'fastify';
import { notFound, Refused, tooLarge, unreadable } from './refusals';

const OUR_FAULT = new Refused(500, {
  code: 'serverError',
  message: 'Something went wrong on our side. Please try again.',
});

export function replyToError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refused = asRefused(error);
  if (refused === OUR_FAULT) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  if (refused.retryAfterSeconds) reply.header('retry-after', refused.retryAfterSeconds);
  reply
    .code(refused.status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ error: refused.refusal });
}

function asRefused(error: Error & { statusCode?: number }): Refused {
  if (error instanceof Refused) return error;
  const { statusCode = 500 } = error;
  // The web app's files answer 403 to an address outside their folder.
  if (statusCode === 403) return notFound('address');
  if (statusCode === 413) return tooLarge('That is more than we can take at once.');
  return statusCode < 500 ? unreadable('We couldn’t read that request. Send it as JSON.') : OUR_FAULT;
}
