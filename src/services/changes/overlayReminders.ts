import type { Deposit, Reminder, ReminderChange } from '../../../core/reminders/api';
import { likelyRepayments, remainingCents, repaidCents } from '../../../core/reminders/repayments';
import type { Change } from '../../types/changes';
import type { ReminderEdit } from '../../types/reminderChanges';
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
      claimed.set(depositId, (claimed.get(depositId) ?? 0) + repaidCents(after) - repaidCents(before));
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

/** The reminders that a deposit has repaid, each with only those repayments. `open` has the changes already. */
export function overlayRepaid(
  depositId: string,
  fetched: readonly Reminder[],
  open: readonly Reminder[],
  changes: readonly Change[],
): Reminder[] {
  const known = new Map(fetched.map((reminder) => [reminder.id, reminder]));
  for (const edit of changes.filter((change) => 'reminder' in change)) {
    known.set(edit.reminder.id, edited(known.get(edit.reminder.id) ?? edit.reminder, edit));
  }
  for (const reminder of open) known.set(reminder.id, reminder);
  return [...known.values()]
    .map((reminder) => ({
      ...reminder,
      repayments: reminder.repayments.filter(({ transactionId }) => transactionId === depositId),
    }))
    .filter(({ repayments }) => repayments.length);
}

function edited(reminder: Reminder, edit: ReminderEdit): Reminder {
  switch (edit.kind) {
    case 'setReminder':
      return withFields(reminder, edit.terms);
    case 'changeReminder': {
      const { alreadyRang, ...fields } = edit.fields;
      const changed = withFields(reminder, fields);
      return alreadyRang ? { ...changed, notifiedAt: edit.reminder.notifiedAt } : changed;
    }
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
