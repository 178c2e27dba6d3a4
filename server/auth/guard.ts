import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { forbidden, notSignedIn } from '../http/refusals';
import { untilWhole } from '../members/changeMember';
import { memberOfSession, tokenHashOf } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Absent on public routes. */
    member: Row<'members'>;
    /** `performance.now()` just before `member` was read. */
    memberReadAt: number;
    tokenHash: string;
  }
}

export function requireSignIn(app: FastifyInstance, context: Context): void {
  app.decorateRequest('member');
  app.decorateRequest('memberReadAt', 0);
  app.decorateRequest('tokenHash', '');
  const isGuarded = ({ routeOptions, is404 }: FastifyRequest): boolean =>
    routeOptions.config.access !== 'public' && !is404;

  app.addHook('onRequest', async (request) => {
    const tokenHash = isGuarded(request) && tokenHashOf(request.raw);
    if (!tokenHash) return;
    request.memberReadAt = performance.now();
    let member = await memberOfSession(context, tokenHash);
    while (member?.erasure && !request.routeOptions.config.readsNoLedger) {
      await untilWhole(context, member.id);
      member = await memberOfSession(context, tokenHash);
    }
    if (member) Object.assign(request, { member, tokenHash });
  });

  // A step later than the rate limit, so that requests with bad tokens count against their address.
  app.addHook('preParsing', (request, _reply, _body, done) => {
    if (!isGuarded(request)) return done();
    if (!request.tokenHash) return done(notSignedIn());
    const allowed = request.routeOptions.config.access !== 'staff' || request.member.role === 'staff';
    done(allowed ? null : forbidden('This part is for support staff.'));
  });
}
