// Lays the member's changes over reminders from the server, with the same rules that the server will apply to them.
import type { Deposit, Reminder, RemindersPart } from '../../../core/reminders/api';
import { withLikelyRepayments } from '../../../core/reminders/offers';
import { revised, setAgain, soonestFirst, withChange, withDecline } from '../../../core/reminders/reminders';
import { claimedCents, recounted, withoutRepayment, withRepayment } from '../../../core/reminders/repayments';
import { settled, unsettled } from '../../../core/reminders/settling';
import type { Change } from '../../types/changes';
import type { ReminderEdit, SettlingEdit, SingleEdit } from '../../types/reminderChanges';
import { overlayTransaction } from './overlayTransactions';
import { isReminderEdit } from './reminderEdits';

const isOpen = ({ state }: Reminder): boolean => state === 'open';

/** The reminders that the device knows, open and done. A reply may already hold a change, so each is safe twice. */
class KnownReminders {
  /** The latest to be closed come first. */
  known: Reminder[];
  private readonly deposits: Map<string, Deposit>;
  /** What each deposit has for the known reminders, once those that the device has not seen have had theirs. */
  private readonly roomCents: Map<string, number>;

  constructor({ reminders, doneReminders, reminderDeposits }: RemindersPart) {
    this.known = [...reminders, ...doneReminders];
    this.deposits = new Map(reminderDeposits.map((deposit) => [deposit.id, deposit]));
    this.roomCents = new Map(
      reminderDeposits.map(({ id, unclaimedCents }) => [id, unclaimedCents + claimedCents(this.known, id)]),
    );
  }

  /** With what it has left now. For one that the server did not list, the change's own copy stands in. */
  deposit(seen: Deposit): Deposit {
    const roomCents = this.roomCents.get(seen.id) ?? seen.amountCents;
    const deposit = this.deposits.get(seen.id) ?? seen;
    return { ...deposit, unclaimedCents: roomCents - claimedCents(this.known, seen.id) };
  }

  apply(edit: ReminderEdit): void {
    if ('reminders' in edit) return this.applySettling(edit);
    const reopens = edit.kind === 'changeReminder' && edit.fields.state === 'open';
    const before = this.find(edit.reminder, edit.kind === 'setReminder' || reopens);
    if (!before) return;
    this.replace([before], [this.edited(before, edit)]);
    if (edit.kind === 'undoRepay') this.recount(edit.repayment.transactionId);
  }

  private edited(reminder: Reminder, edit: SingleEdit): Reminder {
    switch (edit.kind) {
      case 'setReminder':
        return isOpen(reminder) ? setAgain(reminder, edit.terms) : reminder;
      case 'changeReminder':
        return withChange(reminder, edit.fields, edit.reminder.notifiedAt);
      case 'repay': {
        const seen = edit.deposit ?? this.deposits.get(edit.repayment.transactionId ?? '');
        const repaid = withRepayment(reminder, edit.repayment, seen && this.deposit(seen));
        return 'problem' in repaid ? reminder : repaid;
      }
      case 'undoRepay':
        return withoutRepayment(reminder, edit.repayment.id);
      case 'declineDeposit':
        return withDecline(reminder, edit);
    }
  }

  private applySettling({ kind, reminders, deposit, shares }: SettlingEdit): void {
    const found = new Map(reminders.map((seen) => [seen.id, this.find(seen, false)]));
    const before = [...found.values()].filter((reminder) => reminder !== undefined);
    const chosen = shares?.map((share) => ({ ...share, reminderId: found.get(share.reminderId)?.id ?? '' }));
    if (kind === 'settle') return this.replace(before, settled(before, this.deposit(deposit), chosen));
    this.replace(
      before,
      before.map((reminder) => unsettled(reminder, deposit.id, chosen)),
    );
    this.recount(deposit.id);
  }

  /** The server may know an open one under another id. One that it did not list is taken as the member saw it. */
  private find(seen: Reminder, opens: boolean): Reminder | undefined {
    const found =
      this.known.find(({ id }) => id === seen.id) ?? (isOpen(seen) ? this.openOn(seen.transactionId) : undefined);
    if (found || (isOpen(seen) && !opens)) return found;
    const taken = revised(seen);
    for (const [id, cents] of this.roomCents) this.roomCents.set(id, cents + claimedCents([taken], id));
    this.known.push(taken);
    return taken;
  }

  private openOn(transactionId: string): Reminder | undefined {
    return this.known.find((reminder) => isOpen(reminder) && reminder.transactionId === transactionId);
  }

  /** Like the server, it does nothing if a transaction would have two open reminders. */
  private replace(before: readonly Reminder[], after: readonly Reminder[]): void {
    if (after.some((each) => isOpen(each) && (this.openOn(each.transactionId) ?? each).id !== each.id)) return;
    const closed = after.filter((each) => !isOpen(each) && before.some((was) => was.id === each.id && isOpen(was)));
    const others = this.known.map((reminder) => after.find(({ id }) => id === reminder.id) ?? reminder);
    this.known = [...closed, ...others.filter((reminder) => !closed.includes(reminder))];
  }

  private recount(depositId: string | null): void {
    const roomCents = this.roomCents.get(depositId ?? '');
    if (depositId && roomCents !== undefined) this.known = recounted(this.known, depositId, roomCents);
  }
}

function withEdits(part: RemindersPart, edits: readonly ReminderEdit[]): RemindersPart {
  const reminders = new KnownReminders(part);
  for (const edit of edits) reminders.apply(edit);
  const reminderDeposits = part.reminderDeposits.map((deposit) => reminders.deposit(deposit));
  const known = withLikelyRepayments(reminders.known, reminderDeposits);
  return {
    reminders: known.filter(isOpen).sort(soonestFirst),
    doneReminders: known.filter((reminder) => !isOpen(reminder)),
    reminderDeposits,
    knownPayers: part.knownPayers,
  };
}

export function overlayRemindersPart(fetched: RemindersPart, changes: readonly Change[]): RemindersPart {
  const edits = changes.filter(isReminderEdit);
  const { reminders, doneReminders, reminderDeposits, knownPayers } = edits.length
    ? withEdits(fetched, edits)
    : fetched;

  const withReviews = (reminder: Reminder): Reminder =>
    edits.length < changes.length
      ? { ...reminder, transaction: overlayTransaction(reminder.transaction, changes) }
      : reminder;
  return {
    reminders: reminders.map(withReviews),
    doneReminders: doneReminders.map(withReviews),
    reminderDeposits,
    knownPayers,
  };
}

/** Of reminders that were fetched apart from the snapshot, those that are done once the changes are made. */
export function overlayDone(fetched: Reminder[], changes: readonly Change[]): Reminder[] {
  const part = { reminders: fetched, doneReminders: [], reminderDeposits: [], knownPayers: [] };
  const { doneReminders } = withEdits(part, changes.filter(isReminderEdit));
  return doneReminders.filter(({ id }) => fetched.some((reminder) => reminder.id === id));
}
