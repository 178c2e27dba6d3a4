// Adding and changing a bill. A change reaches only the occurrences that are not yet paid.
import { type Day, daysApart, earlierDay, laterDay, monthOf, shiftDay } from '../days';
import { MOST_DAYS_WAITING } from './calendar';
import { lessonsOf, missedDates } from './lessons';
import { type NewBill, newBill } from './newBill';
import { DAYS_ON_TIME, follow, isInRange, nearestDueDate, vacancyOf } from './reach';
import {
  type Arrived,
  type BillRecord,
  copyOf,
  dropTies,
  type Moment,
  newTie,
  paymentsByDueDate,
  paymentsOn,
  paysInFull,
} from './records';
import {
  dateOfTurn,
  dueDates,
  dueDayOf,
  isRarerThanMonthly,
  isWeekly,
  monthlyOn,
  onDueDay,
  type Schedule,
  tidySchedule,
  turnAt,
} from './schedule';
import type { BillChange } from './schemas';

export function newRecord(fields: NewBill, now: Moment): BillRecord {
  const { amountCents, dueDay, payee, category, lastSettled, ...terms } = newBill(fields, now.today);
  return { terms: { ...terms, typed: { ...now, cents: amountCents } }, ties: [], marks: new Map() };
}

/**
 * Gives a bill the payments that it was found or made from, each at its nearest due date.
 * One that the member gave to another bill, or ruled out for this one, is passed over.
 */
export function withPayments(before: readonly BillRecord[], billId: string, rows: readonly Arrived[]): BillRecord[] {
  const records = before.map(copyOf);
  const record = records.find(({ terms }) => terms.id === billId);
  if (!record) return records;
  const { schedule, typed } = record.terms;
  const placed = rows.map((row) => ({ row, dueDate: nearestDueDate(schedule, row.date) }));
  placed.sort((one, other) => daysApart(one.dueDate, one.row.date) - daysApart(other.dueDate, other.row.date));

  for (const { row, dueDate } of placed) {
    const spokenFor = records.some((each) =>
      each.ties.some(
        ({ payment, role, basis }) =>
          payment.id === row.id && (role === 'rejected' ? each === record : role !== 'question' && basis !== 'amount'),
      ),
    );
    const held = paymentsOn(record.ties, dueDate);
    if (spokenFor || held.some(({ basis }) => basis !== 'amount')) continue;
    if (schedule.every === 'once' && !isInRange('once', dueDate, row.date)) continue;
    for (const each of records)
      dropTies(each, (tie) => held.includes(tie) || (tie.payment.id === row.id && tie.role !== 'rejected'));
    record.ties.push(newTie(row, { dueDate, basis: 'found', dueCents: typed.cents }));
  }
  return records;
}

export function editRecord(before: BillRecord, change: BillChange, now: Moment): BillRecord {
  const record = copyOf(before);
  const { terms } = before;
  const learned = lessonsOf(before);
  const schedule = scheduleAfter(terms.schedule, change, now.today);
  const { accountId = terms.accountId, paysCardId = terms.paysCardId, spread = terms.spread } = change;
  const { includedInSmartBalance = terms.includedInSmartBalance, name = terms.name } = change;
  // A bill that stops varying keeps the amount that it has reached.
  const typedCents = change.amountCents ?? (learned.varies && change.varies === false ? learned.amountCents : null);

  record.terms = {
    ...terms,
    name: name.trim(),
    schedule,
    accountId,
    paysCardId,
    includedInSmartBalance,
    spread: spread && isRarerThanMonthly(schedule.every),
    varies: change.varies ?? (typedCents === null ? terms.varies : learned.varies),
    typed: typedCents === null ? terms.typed : { ...now, cents: typedCents },
  };
  for (const payments of paymentsByDueDate(record.ties).values()) {
    if (typedCents !== null && !paysInFull(payments)) for (const tie of payments) tie.dueCents = typedCents;
  }
  if (schedule !== terms.schedule) {
    moveDates(record, terms.schedule, schedule);
    record.terms.waitsFrom = waitsFromAfter(before, schedule, now.today);
  }
  return record;
}

/** A program may send a whole bill back, so of `schedule` and `dueDay` the one that differs counts. */
function scheduleAfter(schedule: Schedule, change: BillChange, today: Day): Schedule {
  const given = change.schedule && tidySchedule(change.schedule);
  if (given && JSON.stringify(given) !== JSON.stringify(tidySchedule(schedule))) return given;
  if (change.dueDay === undefined || change.dueDay === dueDayOf(schedule)) return schedule;
  return schedule.every === 'month' ? onDueDay(schedule, change.dueDay) : monthlyOn(change.dueDay, today);
}

/** Moves what is known of each occurrence to its date in the new schedule. */
function moveDates(record: BillRecord, old: Schedule, schedule: Schedule): void {
  const known = [...new Set([...record.ties.map(({ dueDate }) => dueDate), ...record.marks.keys()])];
  const moves = known.map((from) => ({ from, to: movedDate(old, schedule, from) }));
  moves.sort((one, other) => daysApart(one.from, one.to) - daysApart(other.from, other.to));
  const newDates = new Map<Day, Day>();
  const taken = new Set<Day>();
  for (const { from, to } of moves) {
    const settles = record.marks.has(from) || paymentsOn(record.ties, from).length > 0;
    if (settles && taken.has(to)) continue;
    if (settles) taken.add(to);
    newDates.set(from, to);
  }
  for (const tie of record.ties) tie.dueDate = newDates.get(tie.dueDate) ?? tie.dueDate;
  record.marks = new Map([...record.marks].map(([dueDate, mark]) => [newDates.get(dueDate) ?? dueDate, mark]));
}

/** What was waiting goes on waiting at its new date, and a new rhythm brings no other past date with it. */
function waitsFromAfter(before: BillRecord, schedule: Schedule, today: Day): Day {
  const { schedule: old, waitsFrom, addedOn } = before.terms;
  const bill = follow(before);
  const missed = missedDates(before, bill.lessons.payee);
  const toPay = dueDates(old, shiftDay(today, -MOST_DAYS_WAITING), dateOfTurn(old, turnAt(old, today) + 1)).find(
    (dueDate) => (dueDate >= waitsFrom || missed.includes(dueDate)) && vacancyOf(bill, dueDate) === 'open',
  );
  const moved = toPay ? movedDate(old, schedule, toPay) : today;
  const kept = toPay && toPay < addedOn ? moved : laterDay(moved, addedOn);
  return earlierDay(kept, old.every === schedule.every ? waitsFrom : today);
}

/** A bill that counts in months keeps its month, and any other takes the nearest date. With none, the date stays. */
function movedDate(old: Schedule, schedule: Schedule, dueDate: Day): Day {
  if (old.every === 'once' && schedule.every === 'once') return dueDate === old.from ? schedule.from : dueDate;
  if (!isWeekly(old.every) && !isWeekly(schedule.every)) {
    const inMonth = dateOfTurn(schedule, turnAt(schedule, `${monthOf(dueDate)}-31`));
    if (monthOf(inMonth) === monthOf(dueDate)) return inMonth;
  }
  const nearest = nearestDueDate(schedule, dueDate);
  const reach = old.every === schedule.every ? MOST_DAYS_WAITING : DAYS_ON_TIME;
  return daysApart(nearest, dueDate) <= reach ? nearest : dueDate;
}
