import type { FastifyInstance } from 'fastify';
import type { Listing } from '../../core/api';
import { chosenIdSchema } from '../../core/fields';
import type { Deposit, Reminder } from '../../core/reminders/api';
import { REMINDER_LIMITS } from '../../core/reminders/limits';
import { declineSchema, repaymentSchema, settlementSchema } from '../../core/reminders/schemas';
import type { Context } from '../context';
import type { WithParams } from '../http/params';
import { notFound } from '../http/refusals';
import { validate } from '../http/validate';
import { changeMember } from '../members/changeMember';
import { readMember } from '../members/readMember';
import { findTransaction } from '../transactions/transactionRows';
import { readRecentDeposits } from './deposits';
import { editReminder, setReminder } from './editing';
import { ownReminder, readReminders } from './reading';
import { addRepayment, declineDeposit, removeRepayment, settle, unsettle } from './repayments';
import { withOffers } from './snapshotPart';

type RepaymentParams = WithParams<'id' | 'repaymentId'>;
type DeclineParams = WithParams<'id' | 'transactionId'>;

export function reminderRoutes(app: FastifyInstance, context: Context): void {
  const reminderReply = (memberId: string, id: string): Promise<Reminder> =>
    readMember(context, memberId, async (view) => withOffers(view, await ownReminder(view, id)));

  function remindersAbout(memberId: string, id: string, relation: 'on' | 'repaidBy'): Promise<Reminder[]> {
    return readMember(context, memberId, async ({ tx }) => {
      const found = await findTransaction(tx, memberId, id);
      if (!found) throw notFound(relation === 'on' ? 'transaction' : 'deposit');
      return readReminders(tx, memberId, { [relation]: [found.id] });
    });
  }

  app.post<WithParams>('/transactions/:id/reminder', async ({ member, params, body }) => {
    const id = await changeMember(context, member.id, (change) => setReminder(change, params.id, body));
    return reminderReply(member.id, id);
  });

  app.get<WithParams>('/transactions/:id/reminders', async ({ member, params }): Promise<Listing<Reminder>> => {
    return { items: (await remindersAbout(member.id, params.id, 'on')).slice(-REMINDER_LIMITS.perTransaction) };
  });

  app.patch<WithParams>('/reminders/:id', async ({ member, params, body }) => {
    await changeMember(context, member.id, (change) => editReminder(change, params.id, body));
    return reminderReply(member.id, params.id);
  });

  app.put<RepaymentParams>('/reminders/:id/repayments/:repaymentId', async ({ member, params, body }) => {
    const { id } = validate(chosenIdSchema, { id: params.repaymentId });
    const repayment = validate(repaymentSchema, body);
    await changeMember(context, member.id, (change) => addRepayment(change, params.id, id, repayment));
    return reminderReply(member.id, params.id);
  });

  app.delete<RepaymentParams>('/reminders/:id/repayments/:repaymentId', async ({ member, params }) => {
    await changeMember(context, member.id, (change) => removeRepayment(change, params.id, params.repaymentId));
    return reminderReply(member.id, params.id);
  });

  app.put<DeclineParams>('/reminders/:id/declined/:transactionId', async ({ member, params, body }) => {
    const { about } = validate(declineSchema, body);
    await changeMember(context, member.id, (change) => declineDeposit(change, params.id, params.transactionId, about));
    return reminderReply(member.id, params.id);
  });

  app.get('/deposits', async ({ member }): Promise<Listing<Deposit>> => {
    return { items: await readMember(context, member.id, readRecentDeposits) };
  });

  app.get<WithParams>('/deposits/:id/reminders', async ({ member, params }): Promise<Listing<Reminder>> => {
    return { items: await remindersAbout(member.id, params.id, 'repaidBy') };
  });

  for (const [action, write] of Object.entries({ settle, unsettle })) {
    app.post<WithParams>(`/deposits/:id/${action}`, async ({ member, params, body }): Promise<Listing<Reminder>> => {
      const settlement = validate(settlementSchema, body);
      const ids = settlement.reminderIds;
      await changeMember(context, member.id, (change) => write(change, params.id, settlement));
      return { items: await readMember(context, member.id, ({ tx }) => readReminders(tx, member.id, { ids })) };
    });
  }
}
