import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { ServerSettings } from '../environment';
import { tooMany } from './refusals';

function headersOfEveryReply({ publicUrl }: ServerSettings): OutgoingHttpHeaders {
  const secure = publicUrl.startsWith('https:');
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        frameSrc: ["'none'"],
        frameAncestors: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    strictTransportSecurity: secure && { includeSubDomains: false },
    // The app opens a blank tab on the tap, and sends it to the bank's page when the address arrives.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    xFrameOptions: { action: 'deny' },
  });
  // Helmet is asked once, with a blank reply, since its answer never changes.
  const blank = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(blank.req, blank, () => {});
  return { ...blank.getHeaders(), 'cache-control': 'no-store' };
}

export async function addReplyHeaders(app: FastifyInstance, settings: ServerSettings): Promise<void> {
  const headers = headersOfEveryReply(settings);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });

  // Any origin may call, since a sign-in is a bearer token that no browser sends by itself.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: 'etag, retry-after, content-disposition',
    maxAge: 7200,
  });
}

/** Counted in this process: by member once signed in, and otherwise by address. */
export async function limitRates(app: FastifyInstance, { perMinute }: ServerSettings): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: 60_000,
    max: ({ tokenHash }) => (tokenHash ? perMinute.memberRequests : perMinute.visitorRequests),
    keyGenerator: (request) => (request.tokenHash ? request.member.id : request.ip),
    errorResponseBuilder: (_request, { ttl }) =>
      tooMany('That’s a lot at once. Try again in a minute.', Math.ceil(ttl / 1000)),
  });
}
