import type { FastifyServerOptions } from 'fastify';
import type { ServerSettings } from '../environment';

/** An error's other fields can hold a request's secrets or a row's values, and its message can quote them. */
function describeError(error: unknown): { type: string; code: unknown; message: string; stack: string } {
  const { name = 'Error', message = '', stack = '', code } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack.replace(message, '').split('\n');
  return {
    type: name,
    code,
    message: String(message)
      .replace(/["'“].*["'”]/s, '…')
      .replace(/\d[\d,.]*/g, '#'),
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

export function loggerOptions(level: ServerSettings['logLevel']): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      err: describeError,
      // An address can hold search text or a page's token, so only the route's pattern is written.
      req: (request) => ({ method: request.method, url: request.routeOptions?.url }),
    },
  };
}
