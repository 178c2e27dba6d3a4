import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../core/api';
import { settingsSchema } from '../../core/schemas';
import { forgetGuessesAt } from '../auth/guessLimit';
import { readHoldings } from '../banks/holdings';
import { queueMemberRevocations } from '../banks/revocations';
import type { Context } from '../context';
import { validate } from '../http/validate';
import type { OutboxChannel } from '../push/outboxChannel';
import { eraseTransactions } from '../transactions/erasing';
import { changeMember } from './changeMember';
import { isTimeZone, todayOf } from './clock';
import { saveInclusions, saveSettings } from './settings';

export function memberRoutes(app: FastifyInstance, context: Context, channel: OutboxChannel): void {
  app.put('/settings', async ({ member, body }): Promise<Settings> => {
    const { accounts, bills, ...changes } = validate(settingsSchema, body, { today: todayOf(member), isTimeZone });
    return changeMember(context, member.id, async (change) => {
      await saveInclusions(change, await readHoldings(change.tx, member.id, context.provider.name), {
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
