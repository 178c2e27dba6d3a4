import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { forbidden, notSignedIn } from '../http/refusals';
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
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    request.tokenHash = tokenHashOf(request.raw);
    if (!request.tokenHash) throw notSignedIn();
    request.memberReadAt = performance.now();
    const member = await memberOfSession(context, request.tokenHash);
    if (!member) throw notSignedIn();
    if (access === 'staff' && member.role !== 'staff') throw forbidden('This part is for support staff.');
    request.member = member;
  });
}
