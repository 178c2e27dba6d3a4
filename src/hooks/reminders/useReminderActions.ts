import type { Transaction } from '../../../core/inbox/api';
import type { Reminder, ReminderTerms } from '../../../core/reminders/api';
import { changedTerms, hasRung, newReminder, snoozedDate, termsOf } from '../../../core/reminders/reminders';
import type { ReminderChange } from '../../../core/reminders/schemas';
import { chargesInWords, dayInSentence } from '../../../core/reminders/words';
import type { SingleEdit } from '../../types/reminderChanges';
import { newId } from '../../utils/newId';
import { useToday } from '../data/useSnapshot';
import { useMemberScope } from '../members/useSession';
import { useEditing } from './useEditing';

/** Each works offline, and resolves to whether the change was made. */
interface ReminderActions {
  set(transaction: Transaction, terms: ReminderTerms): Promise<boolean>;
  /** A charge that has a reminder keeps its amount, and takes the date and any name. */
  setSeveral(transactions: readonly Transaction[], terms: ReminderTerms): Promise<boolean>;
  edit(reminder: Reminder, fields: ReminderChange): Promise<boolean>;
  markDone(reminder: Reminder): Promise<boolean>;
  snooze(reminder: Reminder): Promise<boolean>;
  reopen(reminders: readonly Reminder[]): Promise<boolean>;
  /** Answers the question of whether to reopen them. */
  leaveDone(reminders: readonly Reminder[]): Promise<boolean>;
}

export const changed = (reminder: Reminder, fields: ReminderChange): SingleEdit => ({
  kind: 'changeReminder',
  reminder,
  fields,
});

export function useReminderActions(): ReminderActions {
  const make = useEditing();
  const { view } = useMemberScope().snapshots;
  const today = useToday();
  const moved = (reminders: readonly Reminder[], state: Reminder['state']): SingleEdit[] =>
    reminders.map((reminder) => changed(reminder, { state }));

  function setting(transaction: Transaction, terms: ReminderTerms): SingleEdit {
    const followsOne = view.get().snapshot?.doneReminders.some((done) => done.transactionId === transaction.id);
    const reminder = newReminder(newId(), transaction, terms);
    return { kind: 'setReminder', reminder, terms, ...(!followsOne && { madeAt: Date.now() }) };
  }

  function setSeveral(transactions: readonly Transaction[], terms: ReminderTerms): Promise<boolean> {
    const edits = transactions.map((transaction) => {
      const open = view.get().snapshot?.reminders.find(({ transactionId }) => transactionId === transaction.id);
      if (!open) return setting(transaction, terms);
      const before = termsOf(open);
      const fromWhom = open.split || open.refund ? before.fromWhom : (terms.fromWhom ?? before.fromWhom);
      return changed(open, changedTerms(before, { ...before, dueDate: terms.dueDate, fromWhom }));
    });
    return make(edits, `${edits.length} reminders set for ${dayInSentence(terms.dueDate, today)}`);
  }

  function snooze(reminder: Reminder): Promise<boolean> {
    const dueDate = snoozedDate(reminder.dueDate, today);
    const undo = changed(reminder, { dueDate: reminder.dueDate, alreadyRang: hasRung(reminder, today) });
    return make([changed(reminder, { dueDate })], `Snoozed until ${dayInSentence(dueDate, today)}`, [undo]);
  }

  return {
    set: (transaction, terms) =>
      make([setting(transaction, terms)], `Reminder set for ${dayInSentence(terms.dueDate, today)}`),
    setSeveral,
    edit: (reminder, fields) => make([changed(reminder, fields)], 'Reminder saved'),
    markDone: (reminder) =>
      make(moved([reminder], 'done'), `${reminder.transaction.merchant} marked done`, moved([reminder], 'open')),
    snooze,
    reopen: (reminders) =>
      make(moved(reminders, 'open'), `${chargesInWords(reminders)} reopened`, moved(reminders, 'done')),
    leaveDone: (reminders) => make(moved(reminders, 'done'), `${chargesInWords(reminders)} left done`),
  };
}
