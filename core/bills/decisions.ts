// What the member says about an occurrence. Matching runs afterwards, and takes up whatever this has freed.
import { type Day, shiftDay } from '../days';
import { namesPayee, sameKey } from '../movements/payee';
import type { BillDecision } from './api';
import { sharesOfMultiple } from './byPayee';
import { type MatchedAccount, isLargerCardPayment } from './matchingRound';
import { lessonsOf, type Payee } from './lessons';
import { BILL_LIMITS } from './limits';
import { follow, openDatesFor } from './reach';
import {
  type Arrived,
  type BillRecord,
  copyOf,
  dropTies,
  newTie,
  paymentsByDueDate,
  paymentsOn,
  paysInFull,
  type Tie,
} from './records';

export interface Ruling {
  billId: string;
  dueDate: Day;
  decision: BillDecision['decision'];
  row: Arrived | null;
  today: Day;
  accounts: readonly MatchedAccount[];
}

/** Each of these says that the member knows it is still to pay, so Home leaves it alone for a while. */
const STILL_TO_PAY: readonly Ruling['decision'][] = ['notYet', 'part', 'returnSeen'];

export function decide(before: readonly BillRecord[], ruling: Ruling): BillRecord[] {
  const records = before.map(copyOf);
  const record = records.find(({ terms }) => terms.id === ruling.billId);
  if (!record) return records;
  const { dueDate, decision, row, today } = ruling;
  const { payee } = lessonsOf(record);
  const here = (tie: Tie): boolean => tie.dueDate === dueDate;
  const isIt = (tie: Tie): boolean => tie.payment.id === row?.id;
  const bySay = ({ role, basis, payment }: Tie): boolean =>
    role !== 'rejected' && (basis === 'member' || payment.id === null);

  switch (decision) {
    case 'paid':
    case 'part':
      if (row) namePayment(records, record, row, ruling);
      else record.marks.set(dueDate, 'paid');
      break;
    case 'skipped':
      dropTies(record, (tie) => here(tie) && tie.basis === 'member' && tie.role !== 'rejected' && !tie.part);
      record.marks.set(dueDate, 'skipped');
      break;
    case 'notThisOne':
      if (row) reject(record, row, dueDate);
      break;
    case 'unpaid':
    case 'auto': {
      const forgets = (tie: Tie): boolean => bySay(tie) || (decision === 'auto' && tie.role === 'rejected');
      const named = record.ties.filter((tie) => (row ? isIt(tie) : here(tie)) && forgets(tie));
      dropTies(
        record,
        (tie) => named.includes(tie) || (bySay(tie) && named.some(({ arrival }) => arrival === tie.arrival)),
      );
      if (!row) record.marks.delete(dueDate);
      break;
    }
    case 'stopped':
      record.terms = { ...record.terms, schedule: { ...record.terms.schedule, through: lastPaid(record) } };
      break;
    case 'newPrice':
    case 'onlyOnce':
      for (const tie of paymentsOn(record.ties, dueDate)) {
        if (!tie.part) Object.assign(tie, { answered: true, onlyOnce: decision === 'onlyOnce' });
      }
      break;
    case 'returnSeen':
      for (const tie of record.ties) if (here(tie) && tie.role === 'returned') tie.answered = true;
  }
  if (STILL_TO_PAY.includes(decision)) record.terms = { ...record.terms, notYetOn: today };
  if (decision !== 'paid' && decision !== 'part') forgetLostPayee(record, payee);
  return records;
}

/** What was tied only because of a payee goes when the payment that taught it does. */
function forgetLostPayee(record: BillRecord, payee: Payee | null): void {
  if (!payee || sameKey(payee.key, lessonsOf(record).payee?.key ?? null)) return;
  dropTies(record, ({ basis, payment }) => basis === 'payee' && namesPayee(payment, payee.key));
}

/** A payment pays one bill, so naming it here takes it from any other. */
function namePayment(
  records: BillRecord[],
  record: BillRecord,
  row: Arrived,
  { dueDate, decision, accounts }: Ruling,
): void {
  const part = decision === 'part';
  const isIt = (tie: Tie): boolean => tie.payment.id === row.id;
  const known = records.flatMap(({ ties }) => ties.filter(isIt));
  const same = paymentsOn(record.ties, dueDate).find(isIt);
  for (const each of records) dropTies(each, (tie) => isIt(tie) && (each === record || tie.role !== 'rejected'));
  dropTies(record, (tie) => tie.dueDate === dueDate && (tie.role === 'released' || (tie.role === 'pays' && !tie.part)));
  record.marks.delete(dueDate);

  const bill = follow(record);
  const cents = -row.amountCents;
  const dueCents = same?.dueCents ?? bill.lessons.amountCents;
  const dates = [...new Set([dueDate, ...openDatesFor(bill, row.date)])];
  const shares = (!part && !bill.lessons.varies && sharesOfMultiple(bill, dates, cents)) || [{ dueDate, cents }];
  const fields = {
    basis: 'member',
    dueCents,
    part,
    arrival: same?.arrival ?? row.arrival,
    answered: part,
    onlyOnce: same?.onlyOnce ?? isLargerCardPayment(accounts, bill, cents),
    returnId: known.find(({ returnId }) => returnId)?.returnId ?? null,
  } as const;
  record.ties.push(...shares.map((share) => newTie(row, { ...fields, ...share })));
}

function reject(record: BillRecord, row: Arrived, dueDate: Day): void {
  dropTies(record, ({ payment }) => payment.id === row.id);
  const kept = record.ties.filter(({ role }) => role === 'rejected').sort((one, other) => other.arrival - one.arrival);
  const oldest = kept.slice(BILL_LIMITS.rejectionsPerBill - 1);
  dropTies(record, (tie) => oldest.includes(tie));
  record.ties.push(newTie(row, { dueDate, role: 'rejected', basis: 'member', dueCents: record.terms.typed.cents }));
}

/** With none paid, the day before the first due date, which leaves it none. */
function lastPaid({ terms, ties, marks }: BillRecord): Day {
  const marked = [...marks].flatMap(([dueDate, mark]) => (mark === 'paid' ? dueDate : []));
  const paid = [...paymentsByDueDate(ties)].flatMap(([dueDate, payments]) => (paysInFull(payments) ? dueDate : []));
  return [...marked, ...paid].sort().at(-1) ?? shiftDay(terms.schedule.from, -1);
}
