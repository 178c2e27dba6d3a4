import type { Transaction } from '../../../core/inbox/api';
import { formatCents } from '../../../core/money';
import type { Deposit, Reminder, ReminderChange, Repayment } from '../../../core/reminders/api';
import { centsToTie, hasRung, newReminder, type ReminderTerms, snoozedDate } from '../../../core/reminders/reminders';
import { dayInSentence, leftAfterWords } from '../../../core/reminders/words';
import type { ReminderEdit } from '../../types/reminderChanges';
import { isDoubleTap } from '../../utils/doubleTap';
import { newId } from '../../utils/newId';
import { useMakeChange } from '../data/useChanges';
import { useToday } from '../data/useSnapshot';
import { useShowToast } from '../feedback/useShowToast';

/** Each works offline, and resolves to whether the change was made. */
interface ReminderActions {
  set(transaction: Transaction, terms: ReminderTerms): Promise<boolean>;
  edit(reminder: Reminder, fields: ReminderChange): Promise<boolean>;
  markDone(reminder: Reminder): Promise<boolean>;
  snooze(reminder: Reminder): Promise<boolean>;
  repay(reminder: Reminder, amountCents: number, deposit?: Deposit): Promise<boolean>;
  undoRepayment(reminder: Reminder, repayment: Repayment): Promise<boolean>;
  accept(reminder: Reminder, deposit: Deposit): Promise<boolean>;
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

  function markDone(reminder: Reminder): Promise<boolean> {
    const message = `${reminder.transaction.merchant} marked done`;
    return make(changed(reminder, { state: 'done' }), message, changed(reminder, { state: 'open' }));
  }

  function snooze(reminder: Reminder): Promise<boolean> {
    const dueDate = snoozedDate(reminder.dueDate, today);
    const undo = changed(reminder, { dueDate: reminder.dueDate, alreadyRang: hasRung(reminder, today) });
    return make(changed(reminder, { dueDate }), `Snoozed until ${dayInSentence(dueDate, today)}`, undo);
  }

  function repay(reminder: Reminder, amountCents: number, deposit?: Deposit): Promise<boolean> {
    const repayment = { id: newId(), amountCents, transactionId: deposit?.id ?? null, date: deposit?.date ?? today };
    const message = `${formatCents(amountCents)} back. ${leftAfterWords(reminder, amountCents)}`;
    return make({ kind: 'repay', reminder, repayment }, message, { kind: 'undoRepay', reminder, repayment });
  }

  function undoRepayment(reminder: Reminder, repayment: Repayment): Promise<boolean> {
    const message = `${formatCents(repayment.amountCents)} is no longer counted`;
    return make({ kind: 'undoRepay', reminder, repayment }, message, { kind: 'repay', reminder, repayment });
  }

  return {
    set: (transaction, terms) =>
      make(
        { kind: 'setReminder', reminder: newReminder(newId(), transaction, terms), terms },
        `Reminder set for ${dayInSentence(terms.dueDate, today)}`,
      ),
    edit: (reminder, fields) => make(changed(reminder, fields), 'Reminder saved'),
    repay,
    markDone: oneTap('markDone', markDone),
    snooze: oneTap('snooze', snooze),
    undoRepayment: oneTap('undoRepayment', undoRepayment),
    accept: oneTap('accept', (reminder, deposit) => repay(reminder, centsToTie(reminder, deposit), deposit)),
    decline: oneTap('decline', (reminder, deposit) =>
      make({ kind: 'declineDeposit', reminder, depositId: deposit.id }, 'We won’t ask about that deposit again'),
    ),
  };
}

function oneTap<Input extends unknown[]>(
  action: keyof ReminderActions,
  act: (...input: Input) => Promise<boolean>,
): typeof act {
  return async (...input) => !isDoubleTap(action) && act(...input);
}
