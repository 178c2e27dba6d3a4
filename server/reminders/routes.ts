import type { FastifyInstance } from 'fastify';
import type { Listing } from '../../core/api';
import { chosenIdSchema } from '../../core/fields';
import type { Deposit, Reminder } from '../../core/reminders/api';
import { repaymentSchema } from '../../core/reminders/schemas';
import type { Context } from '../context';
import type { WithParams } from '../http/params';
import { notFound } from '../http/refusals';
import { validate } from '../http/validate';
import { changeMember } from '../members/changeMember';
import { readMember } from '../members/readMember';
import { findTransaction } from '../transactions/transactionRows';
import { editReminder, setReminder } from './editing';
import { readReminders } from './reading';
import { addRepayment, declineDeposit, removeRepayment } from './repayments';
import { readRecentDeposits, withLikelyRepayments } from './suggestions';

type RepaymentParams = WithParams<'id' | 'repaymentId'>;

export function reminderRoutes(app: FastifyInstance, context: Context): void {
  function reminderReply(memberId: string, id: string): Promise<Reminder> {
    return readMember(context, memberId, async (view) => {
      const found = await readReminders(view.tx, memberId, { ids: [id] });
      const [reminder] = await withLikelyRepayments(view, found);
      if (!reminder) throw notFound('reminder');
      return reminder;
    });
  }

  app.post<WithParams>('/transactions/:id/reminder', async ({ member, params, body }) => {
    const id = await changeMember(context, member.id, (change) => setReminder(change, params.id, body));
    return reminderReply(member.id, id);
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

  app.put<WithParams<'id' | 'transactionId'>>('/reminders/:id/declined/:transactionId', async ({ member, params }) => {
    await changeMember(context, member.id, (change) => declineDeposit(change, params.id, params.transactionId));
    return reminderReply(member.id, params.id);
  });

  app.get('/deposits', async ({ member }): Promise<Listing<Deposit>> => {
    return { items: await readMember(context, member.id, readRecentDeposits) };
  });

  app.get<WithParams>('/deposits/:id/reminders', async ({ member, params }): Promise<Listing<Reminder>> => {
    return readMember(context, member.id, async ({ tx }) => {
      if (!(await findTransaction(tx, member.id, params.id))) throw notFound('deposit');
      const repaid = await readReminders(tx, member.id, { repaidBy: params.id });
      return { items: repaid.map((reminder) => ({ ...reminder, likelyRepayments: [] })) };
    });
  });
}
