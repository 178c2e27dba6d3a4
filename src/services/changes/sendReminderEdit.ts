import type { Day } from '../../../core/days';
import type { ReminderEdit } from '../../types/reminderChanges';
import { failedWith } from '../../utils/requestFailure';
import {
  deleteRepayment,
  patchReminder,
  postReminder,
  postSettlement,
  putDeclinedDeposit,
  putRepayment,
} from '../api/reminders';
import { getSnapshot } from '../api/snapshot';
import type { Http } from '../http';

export async function sendReminderEdit(http: Http, change: ReminderEdit): Promise<string | void> {
  switch (change.kind) {
    case 'setReminder': {
      const { id, transactionId } = change.reminder;
      const waitedMs = change.madeAt && Math.max(Date.now() - change.madeAt, 0);
      return (
        await dated(http, { id, ...change.terms, waitedMs }, (request) => postReminder(http, transactionId, request))
      ).id;
    }
    case 'changeReminder':
      return dated(http, change.fields, (fields) => patchReminder(http, change.reminder.id, fields));
    case 'repay':
      return putRepayment(http, change.reminder.id, change.repayment);
    case 'undoRepay':
      return deleteRepayment(http, change.reminder.id, change.repayment.id);
    case 'declineDeposit':
      return putDeclinedDeposit(http, change.reminder.id, change);
    case 'settle':
    case 'unsettle': {
      const reminderIds = change.reminders.map(({ id }) => id);
      return postSettlement(http, change.deposit.id, change.kind, { reminderIds, shares: change.shares });
    }
  }
}

/** A date that passed while the change waited becomes today. The server is asked which day that is. */
async function dated<Fields extends { dueDate?: Day }, Reply>(
  http: Http,
  fields: Fields,
  send: (fields: Fields) => Promise<Reply>,
): Promise<Reply> {
  try {
    return await send(fields);
  } catch (error) {
    if (!failedWith(error, 400) || !error.fields.dueDate) throw error;
    const { today } = (await getSnapshot(http)).snapshot;
    return send({ ...fields, dueDate: today });
  }
}
