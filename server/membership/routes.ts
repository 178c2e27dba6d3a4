import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../core/members/api';
import { settingsSchema } from '../../core/members/schemas';
import { forgetGuessesAt } from '../auth/guessLimit';
import { queueMemberRevocations } from '../banks/revocations';
import type { Context } from '../context';
import { validate } from '../http/validate';
import { eraseTransactions } from '../ledger/erasing';
import { changeMember } from '../members/changeMember';
import { isTimeZone, todayOf } from '../members/clock';
import { changeAndFollow } from '../members/following';
import { readHoldings } from '../members/holdings';
import type { OutboxChannel } from '../push/outboxChannel';
import { saveInclusions, saveSettings } from './settings';

export function memberRoutes(app: FastifyInstance, context: Context, channel: OutboxChannel): void {
  app.put('/settings', async ({ member, body }): Promise<Settings> => {
    const { accounts, bills, ...changes } = validate(settingsSchema, body, { today: todayOf(member), isTimeZone });
    return changeAndFollow(context, member.id, async (change) => {
      await saveInclusions(change, await readHoldings(change.tx, member.id, context), {
        accounts,
        bills,
      });
      return saveSettings(change, changes);
    });
  });

  app.delete('/me', async ({ member }, reply) => {
    await changeMember(context, member.id, async (change) => {
      await queueMemberRevocations(change);
      await eraseTransactions(change.tx, 'member_id', member.id);
      await change.tx.deleteFrom('members').where('id', '=', member.id).execute();
      await forgetGuessesAt(change.tx, member.email);
      change.afterCommit(() => channel.wake(member.id));
    });
    return reply.code(204).send();
  });
}
