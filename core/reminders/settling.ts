// One deposit across several reminders.
import type { Deposit, Reminder, Repayment } from './api';
import { type Debt, debtsIn } from './debts';
import { idFrom, partNamed } from './names';
import { offersFor } from './offers';
import { oldestFirst, revised } from './reminders';
import { isCountedOn } from './repayments';
import type { Settlement } from './schemas';

export interface Portion extends Debt {
  cents: number;
}

/** The same wherever it is worked out, so that settling twice is settling once. */
const settledId = (depositId: string, { share }: Debt): string => `settled-${idFrom(`${depositId} ${share.id}`)}`;

/** Names these shares in a settlement. A reminder that is not split needs only its id. */
export const sharesNamed = (debts: readonly Debt[]): Settlement['shares'] =>
  debts.flatMap(({ reminder, share }) => (reminder.split ? { reminderId: reminder.id, shareId: share.id } : []));

function chosenDebts(reminders: readonly Reminder[], shares: Settlement['shares']): Debt[] {
  return debtsIn(reminders).filter(({ reminder, share }) => {
    const chosen = (shares ?? []).filter(({ reminderId }) => reminderId === reminder.id);
    return !reminder.split || !chosen.length || chosen.some(({ shareId }) => shareId === share.id);
  });
}

/** Of a split: the shares of those whom the deposit names, or else those that add up to it, or else all. */
function likeliestDebts(reminders: readonly Reminder[], deposit: Deposit): Debt[] {
  // The member has said that it paid them back, whatever it looks like.
  const [offer] = offersFor(reminders, [{ ...deposit, source: undefined }]).filter(({ typed }) => !typed);
  return reminders.flatMap((reminder) => {
    const all = debtsIn([reminder]);
    const named = all.filter(({ share }) => partNamed(share.fromWhom ?? '', deposit) > 0);
    const adding = offer?.debts.filter((debt) => debt.reminder === reminder) ?? [];
    return [named, adding].find((debts) => debts.length) ?? all;
  });
}

/** How far the deposit goes among these, oldest first. Those that it does not reach are left out. */
export function portionsOf(debts: readonly Debt[], deposit: Deposit): Portion[] {
  let leftCents = deposit.unclaimedCents;
  return [...debts]
    .sort((one, other) => oldestFirst(one.reminder, other.reminder))
    .flatMap((debt) => {
      const cents = isCountedOn(debt, deposit.id) ? 0 : Math.min(debt.share.remainingCents, leftCents);
      leftCents -= cents;
      return cents > 0 ? { ...debt, cents } : [];
    });
}

/** Counts the deposit across the open ones, and closes those that are then fully repaid. */
export function settled(reminders: readonly Reminder[], deposit: Deposit, shares?: Settlement['shares']): Reminder[] {
  const open = reminders.filter(({ state }) => state === 'open');
  const portions = portionsOf(shares?.length ? chosenDebts(open, shares) : likeliestDebts(open, deposit), deposit);
  return reminders.map((reminder) => {
    const added = portions
      .filter((portion) => portion.reminder === reminder)
      .map((portion): Repayment => ({
        id: settledId(deposit.id, portion),
        amountCents: portion.cents,
        transactionId: deposit.id,
        date: deposit.date,
        ...(reminder.split && { shareId: portion.share.id }),
      }));
    // One that was settled before and is open has been reopened by the member.
    if (!added.length && settledOn(reminder, deposit.id).size) return reminder;
    const repaid = revised(reminder, { repayments: [...reminder.repayments, ...added] });
    return repaid.remainingCents ? repaid : revised(repaid, { state: 'done' });
  });
}

function settledOn(reminder: Reminder, depositId: string, shares?: Settlement['shares']): Set<Repayment> {
  const ids = chosenDebts([reminder], shares).map((debt) => settledId(depositId, debt));
  return new Set(reminder.repayments.filter(({ id }) => ids.includes(id)));
}

/** Takes a settlement back from one reminder, and opens it again. */
export function unsettled(reminder: Reminder, depositId: string, shares?: Settlement['shares']): Reminder {
  const undone = settledOn(reminder, depositId, shares);
  if (!undone.size) return reminder;
  return revised(reminder, { state: 'open', repayments: reminder.repayments.filter((paid) => !undone.has(paid)) });
}
