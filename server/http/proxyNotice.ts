import type { FastifyInstance } from 'fastify';

/** Anyone can send the header, so the log names only so many. */
const MOST_NAMED = 10;

/** Names in the log a proxy that is not trusted, since everyone behind it shares one address's limits. */
export function noticeUntrustedProxies(app: FastifyInstance): void {
  const named = new Set<string>();
  app.addHook('onRequest', (request, _reply, done) => {
    const forwarded = request.headers['x-forwarded-for'];
    const proxy = forwarded && request.ip === request.socket.remoteAddress && request.ip;
    if (proxy && !String(forwarded).endsWith(proxy) && !named.has(proxy) && named.size < MOST_NAMED) {
      named.add(proxy);
      request.log.warn(
        `If ${proxy} is your proxy, add it to TRUST_PROXY. Until then all who use it share one rate limit.`,
      );
    }
    done();
  });
}
