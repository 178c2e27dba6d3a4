import type { Deposit, Reminder, RemindersPart } from '../../core/reminders/api';
import { REMINDER_LIMITS } from '../../core/reminders/limits';
import { withLikelyRepayments } from '../../core/reminders/offers';
import { chargedOn, revised } from '../../core/reminders/reminders';
import { mayRepay } from '../../core/reminders/sources';
import type { MemberView } from '../members/readMember';
import { readDepositsFor } from './deposits';
import { readKnownPayers, readReminders } from './reading';

const NOTE_BYTES = 20_000;
const DECLINES_LISTED = 300;

/** Those that are asked about or counted come first. Pay, interest and transfers matter only once they are counted. */
function depositsToList(deposits: readonly Deposit[], reminders: readonly Reminder[]): Deposit[] {
  const asked = new Set(reminders.flatMap(({ likelyRepayments }) => likelyRepayments.map(({ id }) => id)));
  const counted = new Set(reminders.flatMap(({ repayments }) => repayments.map((paid) => paid.transactionId)));
  const listed = new Set([
    ...deposits.filter(({ id }) => asked.has(id)),
    ...deposits.filter(({ id }) => counted.has(id)),
    ...deposits.filter((deposit) => mayRepay(deposit) && deposit.unclaimedCents > 0),
  ]);
  const kept = new Set([...listed].slice(0, REMINDER_LIMITS.depositsListed));
  return deposits.filter((deposit) => kept.has(deposit));
}

/** Leaves out the notes and refusals that a very full list has no room for, and the deposits that those refusals need. */
function withinBounds(reminders: readonly Reminder[], deposits: readonly Deposit[]): [Reminder[], Deposit[]] {
  const declines = reminders.flatMap(({ declined = [] }) => declined);
  let declinesLeft = DECLINES_LISTED;
  const fitting = deposits.filter(({ id }) => {
    const count = declines.filter(({ depositId }) => depositId === id).length;
    if (count > declinesLeft) return false;
    declinesLeft -= count;
    return true;
  });
  const ids = new Set(fitting.map(({ id }) => id));

  let noteBytes = 0;
  const slim = reminders.map((reminder) => {
    const { transaction, likelyRepayments } = reminder;
    noteBytes += transaction.note ? Buffer.byteLength(JSON.stringify(transaction.note)) : 0;
    const noteless = transaction.note &&
      noteBytes > NOTE_BYTES && { transaction: { ...transaction, note: null }, noteLeftOut: true as const };
    const declined = reminder.declined?.filter(({ depositId }) => ids.has(depositId));
    return noteless || declined ? { ...revised(reminder, { declined, ...noteless }), likelyRepayments } : reminder;
  });
  return [slim, fitting];
}

export async function readRemindersPart(view: MemberView): Promise<RemindersPart> {
  const { tx, member } = view;
  const open = await readReminders(tx, member.id, { open: true });
  const done = await readReminders(tx, member.id, { latestDone: true });
  if (!open.length && !done.length) return { reminders: [], doneReminders: [], reminderDeposits: [], knownPayers: [] };

  const known = await readDepositsFor(view, open);
  const offered = withLikelyRepayments([...open, ...done], known);
  const [all, deposits] = withinBounds(offered, depositsToList(known, offered));
  return {
    reminders: all.slice(0, open.length),
    doneReminders: all.slice(open.length),
    reminderDeposits: deposits,
    knownPayers: await readKnownPayers(tx, member.id),
  };
}

/** As a write answers with it. What it is offered depends on the member's other reminders. */
export async function withOffers(view: MemberView, reminder: Reminder): Promise<Reminder> {
  const deposits = reminder.state === 'open' ? await readDepositsFor(view, [reminder]) : [];
  if (!deposits.some((deposit) => mayRepay(deposit) && deposit.date >= chargedOn(reminder))) return reminder;
  const open = await readReminders(view.tx, view.member.id, { open: true });
  return withLikelyRepayments(open, deposits).find(({ id }) => id === reminder.id) ?? reminder;
}
