import { formatCents } from '../../core/money';
import type { RefusedChange } from '../types/changes';

/** What could not be saved and why, with whatever the member typed, so that none of it is lost. */
export function refusalWords({ change, reason }: RefusedChange): { title: string; message: string } {
  const notice = (what: string, ...typed: (string | number | null | undefined)[]) => {
    const kept = typed.flatMap((part) => (typeof part === 'number' ? formatCents(part) : part || [])).join(' · ');
    return { title: `${what} wasn’t saved`, message: kept ? `${reason}\nYou entered: ${kept}` : reason };
  };
  if (change.kind === 'note') return notice(`Your note on ${change.merchant}`, change.note);
  if ('reminders' in change) return notice(`A repayment from ${change.deposit.merchant}`);
  if (!('reminder' in change)) return notice('A review mark');

  const { merchant } = change.reminder.transaction;
  if (change.kind === 'repay') return notice(`A repayment for ${merchant}`, change.repayment.amountCents);
  const terms = change.kind === 'setReminder' ? change.terms : change.kind === 'changeReminder' ? change.fields : null;
  return notice(`Your reminder for ${merchant}`, terms?.amountCents, terms?.fromWhom, ...(terms?.split?.people ?? []));
}
