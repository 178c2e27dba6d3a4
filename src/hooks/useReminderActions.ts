import type { Deposit, Reminder, ReminderChange, Repayment, Transaction } from '../../core/api';
import { formatCents } from '../../core/money';
import { hasRung, newReminder, type ReminderTerms, snoozedDate } from '../../core/reminders';
import { dayInSentence, leftAfterWords } from '../../core/reminderWords';
import type { ReminderEdit } from '../types/changes';
import { newId } from '../utils/newId';
import { useMakeChange } from './useChanges';
import { useShowToast } from './useShowToast';
import { useToday } from './useSnapshot';

/** Each works offline, and resolves to false if the device could not store it. */
interface ReminderActions {
  set(transaction: Transaction, terms: ReminderTerms): Promise<boolean>;
  edit(reminder: Reminder, fields: ReminderChange): Promise<boolean>;
  markDone(reminder: Reminder): Promise<boolean>;
  snooze(reminder: Reminder): Promise<boolean>;
  repay(reminder: Reminder, amountCents: number, deposit?: Deposit): Promise<boolean>;
  undoRepayment(reminder: Reminder, repayment: Repayment): Promise<boolean>;
  decline(reminder: Reminder, deposit: Deposit): Promise<boolean>;
}

const changed = (reminder: Reminder, fields: ReminderChange): ReminderEdit => ({
  kind: 'changeReminder',
  reminder,
  fields,
});

export function useReminderActions(): ReminderActions {
  const makeChange = useMakeChange();
  const showToast = useShowToast();
  const today = useToday();

  async function make(edit: ReminderEdit, message: string, undo?: ReminderEdit): Promise<boolean> {
    const stored = await makeChange(edit);
    if (stored) showToast({ message, action: undo && { label: 'Undo', onPress: () => makeChange(undo) } });
    return stored;
  }

  return {
    set: (transaction, terms) =>
      make(
        { kind: 'setReminder', reminder: newReminder(newId(), transaction, terms), terms },
        `Reminder set for ${dayInSentence(terms.dueDate, today)}`,
      ),
    edit: (reminder, fields) => make(changed(reminder, fields), 'Reminder saved'),
    markDone: (reminder) =>
      make(
        changed(reminder, { state: 'done' }),
        `${reminder.transaction.merchant} marked done`,
        changed(reminder, { state: 'open' }),
      ),
    snooze(reminder) {
      const dueDate = snoozedDate(reminder.dueDate, today);
      return make(
        changed(reminder, { dueDate }),
        `Snoozed until ${dayInSentence(dueDate, today)}`,
        changed(reminder, { dueDate: reminder.dueDate, alreadyRang: hasRung(reminder, today) }),
      );
    },
    repay(reminder, amountCents, deposit) {
      const repayment = { id: newId(), amountCents, transactionId: deposit?.id ?? null, date: deposit?.date ?? today };
      return make(
        { kind: 'repay', reminder, repayment },
        `${formatCents(amountCents)} back. ${leftAfterWords(reminder, amountCents)}`,
        { kind: 'undoRepay', reminder, repayment },
      );
    },
    undoRepayment: (reminder, repayment) =>
      make({ kind: 'undoRepay', reminder, repayment }, `${formatCents(repayment.amountCents)} is no longer counted`, {
        kind: 'repay',
        reminder,
        repayment,
      }),
    decline: (reminder, deposit) =>
      make({ kind: 'declineDeposit', reminder, depositId: deposit.id }, 'We won’t ask about that deposit again'),
  };
}
