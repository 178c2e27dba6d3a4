import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { LIMITS_OF_USE } from '../../core/limits';
import type { ServerSettings } from '../environment';
import { replyToError } from './errorReplies';
import { loggerOptions } from './logging';
import { notFound, unreadable } from './refusals';

/** A server with no routes yet, which reads JSON and answers every error as a refusal. */
export function createApp({ logLevel, trustProxy }: ServerSettings): FastifyInstance {
  const app = Fastify({
    logger: loggerOptions(logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: LIMITS_OF_USE.bodyBytes,
    requestTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: (_error, request, reply) => replyToError(notFound('address'), request, reply),
  });
  app.setErrorHandler(replyToError);
  app.setNotFoundHandler(async () => {
    throw notFound('address');
  });

  // Clients often name the type on a DELETE or POST that has no body.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, async (_request: unknown, text: string) => {
    try {
      return text ? (JSON.parse(text) as unknown) : undefined;
    } catch {
      throw unreadable('We couldn’t read that request. It isn’t valid JSON.');
    }
  });

  app.addHook('preValidation', ({ params }, _reply, done) => {
    const holdsNul = Object.values(params as Record<string, string>).some((part) => part.includes('\0'));
    done(holdsNul ? notFound('address') : undefined);
  });
  return app;
}
