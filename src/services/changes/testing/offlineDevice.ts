// A device that makes any change that its screens would allow, without sending it.
import fc from 'fast-check';
import type { Transaction } from '../../../../core/inbox/api';
import type { ReminderTerms } from '../../../../core/reminders/api';
import { debtsIn } from '../../../../core/reminders/debts';
import { changedTerms, newReminder, termsOf } from '../../../../core/reminders/reminders';
import { typedTwins } from '../../../../core/reminders/repayments';
import { sharesNamed } from '../../../../core/reminders/settling';
import type { Snapshot } from '../../../../core/snapshot';
import type { Change } from '../../../types/changes';
import { newId } from '../../../utils/newId';
import { overlayRemindersPart } from '../overlayReminders';
import { overlayInbox, overlayTransaction } from '../overlayTransactions';

const PLAIN = { dueDate: '2027-03-20', amountCents: null, fromWhom: null };
const TERMS: ReminderTerms[] = [
  { ...PLAIN, fromWhom: 'Sam' },
  { ...PLAIN, fromWhom: 'Jo', half: true, dueDate: '2027-03-25' },
  { ...PLAIN, amountCents: 30_00 },
  { ...PLAIN, refund: true },
  { ...PLAIN, split: { people: ['Sam', 'Jo'], includeMe: true } },
  { ...PLAIN, split: { people: ['Priya', 'Sam'], includeMe: false, amountsCents: [10_00, 20_00] } },
];

const ACTS =
  'review reviewAll unreview note set set edit close reopen type tie tie twin undo decline settle settle unsettle';

export const aStep = fc.record({
  act: fc.constantFrom(...ACTS.split(' ')),
  one: fc.noBias(fc.nat(999)),
  other: fc.noBias(fc.nat(999)),
  cents: fc.constantFrom(10_00, 20_00, 30_00, 45_00),
});
export type Step = typeof aStep extends fc.Arbitrary<infer Value> ? Value : never;

const pick = <Item>(items: readonly Item[], index: number): Item | undefined => items[index % items.length];

export class OfflineDevice {
  readonly unsent: Change[] = [];

  constructor(
    private readonly snapshot: Snapshot,
    private readonly transactions: Transaction[],
  ) {}

  shown(over = this.snapshot): Snapshot {
    return { ...over, inbox: overlayInbox(over.inbox, this.unsent), ...overlayRemindersPart(over, this.unsent) };
  }

  take(steps: Step[]): this {
    for (const step of steps) {
      const change = this.inboxChange(step) ?? this.reminderChange(step) ?? this.repaymentChange(step);
      // As it would come back from storage.
      if (change) this.unsent.push(JSON.parse(JSON.stringify(change)));
    }
    return this;
  }

  private inboxChange({ act, one, other }: Step): Change | undefined {
    const seen = overlayTransaction(pick(this.transactions, one)!, this.unsent);
    const { items, lastArrival, toReviewCount, worthALookCount } = this.shown().inbox;
    const last = this.unsent.findLast(({ kind }) => /review/i.test(kind));
    if (act === 'review')
      return { kind: 'review', transactions: [seen], state: seen.state === 'reviewed' ? 'toReview' : 'reviewed' };
    if (act === 'unreview' && last?.kind === 'reviewAll') return { kind: 'undoReviewAll', batch: last.batch };
    if (act === 'reviewAll' && toReviewCount > worthALookCount) {
      const head = items.filter(({ flag }) => !flag);
      return { kind: 'reviewAll', batch: { id: newId(), throughArrival: lastArrival, count: head.length, head } };
    }
    if (act !== 'note') return undefined;
    const note = other % 3 ? `Note ${other}` : null;
    return { kind: 'note', transactionId: seen.id, merchant: seen.merchant, note, replaces: [seen.note ?? ''] };
  }

  private reminderChange({ act, one, other }: Step): Change | undefined {
    const { reminders, doneReminders } = this.shown();
    const [open, done, terms] = [pick(reminders, one), pick(doneReminders, one), pick(TERMS, other)!];
    if (act === 'edit' && open)
      return { kind: 'changeReminder', reminder: open, fields: changedTerms(termsOf(open), terms) };
    if (act === 'close' && open) return { kind: 'changeReminder', reminder: open, fields: { state: 'done' } };
    if (act === 'reopen' && done) return { kind: 'changeReminder', reminder: done, fields: { state: 'open' } };
    const free = this.transactions.filter(
      ({ id, amountCents }) => amountCents < 0 && reminders.every(({ transactionId }) => transactionId !== id),
    );
    const charge = act === 'set' && pick(free, one);
    if (!charge) return undefined;
    return {
      kind: 'setReminder',
      reminder: newReminder(newId(), overlayTransaction(charge, this.unsent), terms),
      terms,
    };
  }

  private repaymentChange({ act, one, other, cents }: Step): Change | undefined {
    const { reminders, doneReminders, reminderDeposits, today } = this.shown();
    const settling = this.unsent.findLast((change) => change.kind === 'settle');
    if (act === 'unsettle' && settling && 'reminders' in settling) return { ...settling, kind: 'unsettle' };
    if (act === 'undo') {
      const reminder = pick(
        [...reminders, ...doneReminders].filter(({ repayments }) => repayments.length),
        one,
      );
      return reminder && { kind: 'undoRepay', reminder, repayment: pick(reminder.repayments, other)! };
    }

    const [debt, deposit] = [pick(debtsIn(reminders), one), pick(reminderDeposits, other)];
    if (!debt || !deposit) return undefined;
    const { reminder, share } = debt;
    const shareId = reminder.split && share.id;
    const typed = { id: newId(), amountCents: cents, transactionId: null, date: today, shareId };
    const tied = { transactionId: deposit.id, date: deposit.date };
    const [twin] = typedTwins(debt, deposit);
    if (act === 'type') return { kind: 'repay', reminder, repayment: typed };
    if (act === 'tie') return { kind: 'repay', reminder, deposit, repayment: { ...typed, ...tied } };
    if (act === 'twin' && twin) return { kind: 'repay', reminder, deposit, repayment: { ...twin, ...tied } };
    if (act === 'decline') return { kind: 'declineDeposit', reminder, depositId: deposit.id, about: shareId };
    if (act !== 'settle') return undefined;
    const covered = reminders.filter((each, index) => each === reminder || (one >> index) & 1);
    return { kind: 'settle', reminders: covered, deposit, shares: sharesNamed([debt]) };
  }
}
