// How a reminder changes. The server stores what these give, and the app shows it until the server has it.
import type { Instant } from '../api';
import { type Day, laterDay, shiftDay } from '../days';
import type { Transaction } from '../inbox/api';
import { sumCents } from '../money';
import { compareText, singleLine } from '../text';
import type { Decline, Reminder, ReminderTerms, Repayment } from './api';
import type { ReminderChange, ReminderRequest } from './schemas';
import { evenShareOf, shareIdOf, sharesOf } from './shares';

/** What is stored. The rest of a reminder follows from it. */
export interface ReminderFacts extends Pick<
  Reminder,
  'id' | 'state' | 'notifiedAt' | 'transaction' | 'earliestDate' | 'noteLeftOut'
> {
  terms: ReminderTerms;
  repayments: readonly Repayment[];
  declined?: readonly Decline[];
  fellShort?: boolean;
}

const PLAIN = { amountCents: null, fromWhom: null, half: false, refund: false, split: null };

export const weekAfter = (day: Day): Day => shiftDay(day, 7);

export const snoozedDate = (dueDate: Day, today: Day): Day => weekAfter(laterDay(dueDate, today));

export const hasRung = ({ dueDate, notifiedAt }: Reminder, today: Day): boolean =>
  notifiedAt !== null || dueDate < today;

export const chargedOn = ({ earliestDate, transaction }: Reminder): Day => earliestDate ?? transaction.date;

export const oldestFirst = (one: Reminder, other: Reminder): number =>
  compareText(chargedOn(one), chargedOn(other)) ||
  one.transaction.arrival - other.transaction.arrival ||
  compareText(one.id, other.id);

export const soonestFirst = (one: Reminder, other: Reminder): number =>
  compareText(one.dueDate, other.dueDate) ||
  one.transaction.arrival - other.transaction.arrival ||
  compareText(one.id, other.id);

export function reminderFrom(facts: ReminderFacts): Reminder {
  const { id, state, notifiedAt, transaction, terms, earliestDate, declined = [] } = facts;
  const repayments = [...facts.repayments].sort(
    (one, other) => compareText(one.date, other.date) || compareText(one.id, other.id),
  );
  const shares = sharesOf(terms, Math.abs(transaction.amountCents), repayments);
  const reminder: Reminder = {
    id,
    transactionId: transaction.id,
    dueDate: terms.dueDate,
    amountCents: sumCents(shares, (share) => share.amountCents),
    followsTransaction: terms.amountCents === null && !terms.split?.amountsCents,
    remainingCents: sumCents(shares, (share) => share.remainingCents),
    fromWhom: terms.fromWhom,
    state,
    notifiedAt,
    transaction,
    shares,
    repayments,
    likelyRepayments: [],
  };
  if (facts.noteLeftOut) reminder.noteLeftOut = true;
  if (terms.half) reminder.half = true;
  if (terms.refund) reminder.refund = true;
  if (terms.split) reminder.split = { includeMe: terms.split.includeMe };
  if (earliestDate && earliestDate < transaction.date) reminder.earliestDate = earliestDate;
  if (declined.length) reminder.declined = [...declined].sort((a, b) => compareText(declineKey(a), declineKey(b)));
  const isShort = reminder.remainingCents > 0 && repayments.some(({ askedCents, released }) => askedCents || released);
  if (facts.fellShort && state === 'done' && isShort) reminder.fellShort = true;
  return reminder;
}

export function termsOf(reminder: Reminder): Required<ReminderTerms> {
  const { dueDate, fromWhom, followsTransaction, shares, half = false, refund = false, split } = reminder;
  if (!split) {
    return {
      dueDate,
      amountCents: followsTransaction ? null : reminder.amountCents,
      fromWhom,
      half,
      refund,
      split: null,
    };
  }
  const people = shares.map((share) => share.fromWhom ?? '');
  const typed = !followsTransaction && { amountsCents: shares.map((share) => share.amountCents) };
  return { dueDate, ...PLAIN, split: { people, includeMe: split.includeMe, ...typed } };
}

/** With no facts given, it fills in what a reminder from an earlier release lacks. */
export const revised = (reminder: Reminder, facts: Partial<ReminderFacts> = {}): Reminder =>
  reminderFrom({ ...reminder, terms: termsOf(reminder), ...facts });

/** Of a typed amount, a half and a split, the one that was chosen last holds. */
function termsAfter(before: Required<ReminderTerms>, change: ReminderChange): ReminderTerms {
  const { dueDate = before.dueDate, fromWhom = before.fromWhom, refund = before.refund } = change;
  const repriced = change.amountCents !== undefined || Boolean(change.half || change.split);
  const amountCents = repriced ? (change.amountCents ?? null) : before.amountCents;
  const { split = change.refund ? null : before.split } = change;
  if (!split) {
    const half = amountCents === null && (change.half ?? (before.half && !repriced));
    return { dueDate, amountCents, fromWhom: singleLine(fromWhom ?? '') || null, half, refund };
  }
  const even = { people: split.people.map(singleLine), includeMe: split.includeMe ?? true };
  const ofTyped = amountCents === null ? undefined : even.people.map(() => evenShareOf(amountCents, even));
  const amountsCents = change.split?.amountsCents ?? (repriced ? ofTyped : split.amountsCents);
  return { dueDate, ...PLAIN, split: { ...even, amountsCents } };
}

/** `rangAt` is when a date that is given back with `alreadyRang` rang. */
export function withChange(reminder: Reminder, change: ReminderChange, rangAt: Instant | null = null): Reminder {
  const terms = termsAfter(termsOf(reminder), change);
  // What the one payer had paid stays theirs when others join.
  const payerId = terms.split?.people.map(shareIdOf).find((id) => id === shareIdOf(reminder.fromWhom ?? ''));
  return revised(reminder, {
    terms,
    state: change.state ?? reminder.state,
    fellShort: !change.state && reminder.fellShort,
    notifiedAt: terms.dueDate === reminder.dueDate ? reminder.notifiedAt : change.alreadyRang ? rangAt : null,
    repayments: reminder.repayments.map((paid) => (payerId ? { shareId: payerId, ...paid } : paid)),
  });
}

/** Setting a reminder again replaces all of its terms. */
export const setAgain = (reminder: Reminder, request: ReminderRequest): Reminder =>
  withChange(reminder, { ...PLAIN, ...request });

export function newReminder(id: string, transaction: Transaction, request: ReminderRequest): Reminder {
  const terms = { ...PLAIN, dueDate: request.dueDate };
  return setAgain(reminderFrom({ id, transaction, terms, state: 'open', notifiedAt: null, repayments: [] }), request);
}

const declineKey = ({ depositId, about = '' }: Decline): string => `${depositId} ${about}`;

export function withDecline(reminder: Reminder, { depositId, about }: Decline): Reminder {
  const decline = about ? { depositId, about } : { depositId };
  const others = (reminder.declined ?? []).filter((other) => declineKey(other) !== declineKey(decline));
  return revised(reminder, { declined: [...others, decline] });
}

/** Only what differs is sent, so an overdue date is left alone and another device's edit is not undone. */
export function changedTerms(before: ReminderTerms, after: ReminderTerms): ReminderChange {
  const [was, is] = [before, after].map((terms): Record<string, unknown> => ({ ...PLAIN, ...terms }));
  return Object.fromEntries(
    Object.entries(is ?? {}).filter(([term, value]) => JSON.stringify(value) !== JSON.stringify(was?.[term])),
  );
}

export function whyNothingOwed({ shares, split }: Reminder): string | null {
  if (shares.every(({ amountCents }) => amountCents > 0)) return null;
  return split ? 'That is too little to split evenly. Type each amount instead.' : 'Enter an amount above $0.00.';
}
