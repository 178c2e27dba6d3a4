import { formatCents, sumCents } from '../../../core/money';
import type { Deposit, Reminder, Repayment } from '../../../core/reminders/api';
import { type Debt, owedCents, remindersOf } from '../../../core/reminders/debts';
import type { Question } from '../../../core/reminders/questions';
import { centsToTie } from '../../../core/reminders/repayments';
import { portionsOf, settled, sharesNamed } from '../../../core/reminders/settling';
import { chargesInWords, leftAfterWords } from '../../../core/reminders/words';
import type { SingleEdit } from '../../types/reminderChanges';
import { newId } from '../../utils/newId';
import { useToday } from '../data/useSnapshot';
import { useEditing } from './useEditing';
import { changed } from './useReminderActions';

/** Each works offline, and resolves to whether the change was made. */
interface RepaymentActions {
  repay(debt: Debt, amountCents: number, deposit?: Deposit): Promise<boolean>;
  /** Counts the rest of one person's share. The last share closes the reminder. */
  markSharePaid(debt: Debt): Promise<boolean>;
  undoRepayment(reminder: Reminder, repayment: Repayment): Promise<boolean>;
  /** The deposit is a repayment that was typed in. */
  takePlaceOf(reminder: Reminder, typed: Repayment, deposit: Deposit): Promise<boolean>;
  settle(debts: readonly Debt[], deposit: Deposit): Promise<boolean>;
  accept(question: Question): Promise<boolean>;
  decline(question: Question): Promise<boolean>;
}

const adding = (reminder: Reminder, repayment: Repayment, deposit?: Deposit): SingleEdit => ({
  kind: 'repay',
  reminder,
  repayment,
  deposit,
});
const removing = (reminder: Reminder, repayment: Repayment): SingleEdit => ({ kind: 'undoRepay', reminder, repayment });

export function useRepaymentActions(): RepaymentActions {
  const make = useEditing();
  const today = useToday();

  const repaymentOn = ({ reminder, share }: Debt, amountCents: number, deposit?: Deposit): Repayment => ({
    id: newId(),
    amountCents,
    transactionId: deposit?.id ?? null,
    date: deposit?.date ?? today,
    ...(reminder.split && { shareId: share.id }),
  });

  function repay(debt: Debt, amountCents: number, deposit?: Deposit): Promise<boolean> {
    const repayment = repaymentOn(debt, amountCents, deposit);
    const message = `${formatCents(amountCents)} back. ${leftAfterWords(debt.share.remainingCents, amountCents)}`;
    return make([adding(debt.reminder, repayment, deposit)], message, [removing(debt.reminder, repayment)]);
  }

  function markSharePaid(debt: Debt): Promise<boolean> {
    const { reminder, share } = debt;
    const repayment = repaymentOn(debt, share.remainingCents);
    const [edit, undo] = [adding(reminder, repayment), removing(reminder, repayment)];
    if (reminder.remainingCents > share.remainingCents) return make([edit], `${share.fromWhom} has paid`, [undo]);
    const message = `Everyone has paid, so ${reminder.transaction.merchant} is done`;
    return make([edit, changed(reminder, { state: 'done' })], message, [changed(reminder, { state: 'open' }), undo]);
  }

  function undoRepayment(reminder: Reminder, repayment: Repayment): Promise<boolean> {
    const { amountCents, released } = repayment;
    const undo = amountCents > 0 && !released ? [adding(reminder, repayment)] : undefined;
    return make([removing(reminder, repayment)], `${formatCents(amountCents)} is no longer counted`, undo);
  }

  function takePlaceOf(reminder: Reminder, typed: Repayment, deposit: Deposit): Promise<boolean> {
    const tied = { ...typed, transactionId: deposit.id, date: deposit.date };
    const undo = [removing(reminder, tied), adding(reminder, typed)];
    return make([adding(reminder, tied, deposit)], `${formatCents(typed.amountCents)} counted once`, undo);
  }

  function settle(debts: readonly Debt[], deposit: Deposit): Promise<boolean> {
    const portions = portionsOf(debts, deposit);
    const edit = { reminders: remindersOf(portions), deposit, shares: sharesNamed(portions) };
    const backCents = sumCents(portions, ({ cents }) => cents);
    const closed = settled(edit.reminders, deposit, edit.shares).filter(({ state }) => state === 'done');
    const outcome = closed.length
      ? `${chargesInWords(closed)} marked done.`
      : leftAfterWords(owedCents(debts), backCents);
    return make([{ kind: 'settle', ...edit }], `${formatCents(backCents)} back. ${outcome}`, [
      { kind: 'unsettle', ...edit },
    ]);
  }

  function accept({ debts, deposit, typed }: Question): Promise<boolean> {
    const [debt, another] = debts;
    if (!debt || another) return settle(debts, deposit);
    return typed ? takePlaceOf(debt.reminder, typed, deposit) : repay(debt, centsToTie(debt, deposit), deposit);
  }

  return {
    repay,
    markSharePaid,
    undoRepayment,
    takePlaceOf,
    settle,
    accept,
    decline: ({ deposit, ruledOut, typed }) =>
      make(
        ruledOut.map(({ reminder, share }) => ({
          kind: 'declineDeposit',
          reminder,
          depositId: deposit.id,
          about: typed?.id ?? (reminder.split && share.id),
        })),
        typed ? 'We’ll keep those two apart' : 'We won’t ask that again',
      ),
  };
}
