import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import type { BankChoice, LinkProgress, LinkStarted } from '../../core/accounts/api';
import { linkSchema } from '../../core/accounts/schemas';
import type { Listing } from '../../core/api';
import { searchText } from '../../core/fields';
import { singleLine } from '../../core/text';
import type { Context } from '../context';
import { PUBLIC_UNMETERED } from '../http/access';
import type { WithParams } from '../http/params';
import { conflict, notFound, unauthorized, unavailable } from '../http/refusals';
import { validate } from '../http/validate';
import { changeMember } from '../members/changeMember';
import { openControlPage } from '../practice/visits';
import { BankTrouble } from '../providers/bankProvider';
import { logTrouble } from '../sync/connectionHealth';
import { hearBankEvent } from './events';
import { ownInstitution, refreshInstitutions, removeInstitution } from './institutions';
import { linkProgress } from './linkProgress';
import { startLink } from './startLink';
import { inTimeToReply } from './waiting';

export const WEBHOOK_PATH = '/webhooks/bank';

const searchSchema = object({ q: searchText });

export function bankRoutes(app: FastifyInstance, context: Context): void {
  const { db, provider, log } = context;

  const providerAway = (error: unknown): never => {
    if (!(error instanceof BankTrouble)) throw error;
    logTrouble(log, 'a request', error);
    throw unavailable('The service that connects us to banks isn’t answering. It’s nothing you did.');
  };

  app.get('/banks', async ({ query }): Promise<Listing<BankChoice>> => {
    const { q = '' } = validate(searchSchema, query);
    return { items: await inTimeToReply(provider.searchBanks(singleLine(q))).catch(providerAway) };
  });

  app.post('/links', async ({ member, body }): Promise<LinkStarted> => {
    return startLink(context, member.id, validate(linkSchema, body)).catch(providerAway);
  });

  app.get<WithParams>('/links/:id', async ({ member, params }): Promise<LinkProgress> => {
    const links = db.selectFrom('links').selectAll().where('member_id', '=', member.id);
    const link = await links.where('id', '=', params.id).executeTakeFirst();
    if (!link) throw notFound('link');
    return linkProgress(context, link);
  });

  app.post('/institutions/refresh', async ({ member }, reply) => {
    await refreshInstitutions(context, member.id);
    return reply.code(204).send();
  });

  app.delete<WithParams>('/institutions/:id', async ({ member, params }, reply) => {
    await changeMember(context, member.id, (change) => removeInstitution(change, params.id));
    return reply.code(204).send();
  });

  app.post<WithParams>('/institutions/:id/practice-page', async ({ member, params }): Promise<{ url: string }> => {
    const institution = await ownInstitution(db, member.id, params.id);
    if (institution.provider !== 'practice' || provider.name !== 'practice') {
      throw conflict('Only a practice bank that is in use has this page.');
    }
    return { url: await openControlPage(context, member.id, context.sealer.unseal(institution.sealed_token)) };
  });

  app.register(async (scope) => {
    // The signature covers the body's exact bytes.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request: unknown, body: Buffer) => body);
    scope.post<{ Body?: Buffer }>(WEBHOOK_PATH, PUBLIC_UNMETERED, async ({ body, headers }) => {
      const verdict = await provider.readWebhook(body ?? Buffer.alloc(0), headers).catch(providerAway);
      if (!verdict.verified) throw unauthorized('That signature does not hold.');
      if (verdict.event) await hearBankEvent(context, verdict.event);
      return {};
    });
  });
}
