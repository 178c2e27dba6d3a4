import type { Deposit, Reminder, ReminderChange } from '../../../core/api';
import { sumCents } from '../../../core/money';
import { likelyRepayments, remainingCents } from '../../../core/repayments';
import type { Change, ReminderEdit } from '../../types/changes';
import { overlayTransaction } from './overlayTransactions';

/** The open reminders with the member's changes laid over them. A transaction has one, so it is their key. */
export function overlayReminders(reminders: Reminder[], changes: readonly Change[]): Reminder[] {
  const edits = changes.filter((change) => 'reminder' in change);
  if (!changes.length || (!reminders.length && !edits.length)) return reminders;

  const open = new Map(reminders.map((reminder) => [reminder.transactionId, reminder]));
  const claimed = new Map<string, number>();
  for (const edit of edits) {
    const { transactionId } = edit.reminder;
    const opens = edit.kind === 'setReminder' || (edit.kind === 'changeReminder' && edit.fields.state === 'open');
    const before = open.get(transactionId) ?? (opens ? edit.reminder : undefined);
    if (!before) continue;
    const after = edited(before, edit);
    if (after.state === 'open') open.set(transactionId, after);
    else open.delete(transactionId);

    if ('repayment' in edit && edit.repayment.transactionId) {
      const depositId = edit.repayment.transactionId;
      claimed.set(depositId, (claimed.get(depositId) ?? 0) + repaid(after) - repaid(before));
    }
  }

  const lessClaimed = (deposit: Deposit): Deposit => ({
    ...deposit,
    unclaimedCents: deposit.unclaimedCents - (claimed.get(deposit.id) ?? 0),
  });
  return [...open.values()].map((reminder) => {
    const owed = {
      ...reminder,
      transaction: overlayTransaction(reminder.transaction, changes),
      remainingCents: remainingCents(reminder.amountCents, reminder.repayments),
    };
    return { ...owed, likelyRepayments: likelyRepayments(owed, reminder.likelyRepayments.map(lessClaimed)) };
  });
}

const repaid = ({ repayments }: Reminder): number => sumCents(repayments, ({ amountCents }) => amountCents);

function edited(reminder: Reminder, edit: ReminderEdit): Reminder {
  switch (edit.kind) {
    case 'setReminder':
      return withFields(reminder, edit.terms);
    case 'changeReminder':
      return withFields(reminder, edit.fields);
    case 'repay':
    case 'undoRepay': {
      const others = reminder.repayments.filter(({ id }) => id !== edit.repayment.id);
      return { ...reminder, repayments: edit.kind === 'repay' ? [...others, edit.repayment] : others };
    }
    case 'declineDeposit':
      return { ...reminder, likelyRepayments: reminder.likelyRepayments.filter(({ id }) => id !== edit.depositId) };
  }
}

function withFields(reminder: Reminder, { amountCents, ...fields }: ReminderChange): Reminder {
  const changed = { ...reminder, ...fields };
  if (changed.dueDate !== reminder.dueDate) changed.notifiedAt = null;
  if (amountCents === undefined) return changed;
  return {
    ...changed,
    followsTransaction: amountCents === null,
    amountCents: amountCents ?? Math.abs(reminder.transaction.amountCents),
  };
}
