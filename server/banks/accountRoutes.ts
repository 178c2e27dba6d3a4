import type { FastifyInstance } from 'fastify';
import type { Account, JoinPreview } from '../../core/accounts/api';
import { accountChangeSchema, confirmationSchema, samenessSchema } from '../../core/accounts/schemas';
import type { Context } from '../context';
import type { WithParams } from '../http/params';
import { validate } from '../http/validate';
import { changeAccount, confirmAccounts } from '../ledger/editAccount';
import { removeKeptAccount } from '../ledger/keptAccounts';
import { answerAboutAccounts, answerAboutLogins, previewJoin } from '../ledger/sameness';
import { changeMember } from '../members/changeMember';
import { readMember } from '../members/readMember';
import { SYNC_JOB } from '../sync/syncing';

type WithTwoIds = WithParams<'id' | 'otherId'>;

export function accountRoutes(app: FastifyInstance, context: Context): void {
  app.patch<WithParams>('/accounts/:id', async ({ member, params, body }): Promise<Account> => {
    const wanted = validate(accountChangeSchema, body);
    return changeMember(context, member.id, (change) => changeAccount(change, params.id, wanted));
  });

  app.delete<WithParams>('/accounts/:id', async ({ member, params }, reply) => {
    await changeMember(context, member.id, (change) => removeKeptAccount(change, params.id));
    return reply.code(204).send();
  });

  app.post('/accounts/confirm', async ({ member, body }, reply) => {
    const { ids } = validate(confirmationSchema, body);
    await changeMember(context, member.id, (change) => confirmAccounts(change, ids));
    return reply.code(204).send();
  });

  app.get<WithTwoIds>('/accounts/:id/same-as/:otherId', async ({ member, params }): Promise<JoinPreview> => {
    return readMember(context, member.id, (view) => previewJoin(view, params.id, params.otherId));
  });

  for (const [path, answer] of [
    ['/accounts/:id/same-as/:otherId', answerAboutAccounts],
    ['/institutions/:id/same-as/:otherId', answerAboutLogins],
  ] as const) {
    app.put<WithTwoIds>(path, async ({ member, params, body }, reply) => {
      const { same } = validate(samenessSchema, body);
      await changeMember(context, member.id, (change) => answer(change, [params.id, params.otherId], same));
      context.jobs.wake(SYNC_JOB);
      return reply.code(204).send();
    });
  }
}
