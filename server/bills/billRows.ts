import type { Insertable } from 'kysely';
import type { Bill } from '../../core/bills/api';
import { billOf, lessonsOf, missedDates } from '../../core/bills/lessons';
import type { BillRecord, BillTerms } from '../../core/bills/records';
import { dueDayOf, tidySchedule } from '../../core/bills/schedule';
import type { Day } from '../../core/days';
import { toFlag } from '../db/columns';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row, Tables } from '../db/tables';

const sharedOf = (row: Row<'bills'>): Omit<BillTerms, 'typed' | 'varies'> => ({
  id: row.id,
  name: row.name,
  schedule: tidySchedule({ every: row.rhythm, from: row.first_due, through: row.last_due, day: row.due_day }),
  spread: row.spread === 1,
  accountId: row.account_id,
  includedInSmartBalance: row.included === 1,
  paysCardId: row.pays_card_id,
  addedOn: row.added_on,
  waitsFrom: row.waits_from,
  notYetOn: row.not_yet_on,
});

export const billOfRow = (row: Row<'bills'>): Bill =>
  Object.assign(sharedOf(row), {
    amountCents: row.amount_cents,
    dueDay: row.due_day,
    varies: row.varies === 1,
    payee: row.payee,
    category: row.category,
    lastSettled: row.last_settled,
  });

export const termsOfRow = (row: Row<'bills'>): BillTerms =>
  Object.assign(sharedOf(row), {
    varies: row.said_to_vary === 1,
    typed: { cents: row.typed_cents, today: row.typed_on, arrival: row.typed_arrival },
  });

export const missedOfRow = ({ missed }: Row<'bills'>): Day[] => (missed ? missed.split(' ') : []);

export function billColumns(memberId: string, record: BillRecord): Insertable<Tables['bills']> {
  const lessons = lessonsOf(record);
  const { schedule, ...bill } = billOf(record, lessons);
  const { typed, varies } = record.terms;
  return {
    member_id: memberId,
    id: bill.id,
    name: bill.name,
    rhythm: schedule.every,
    first_due: schedule.from,
    last_due: schedule.through ?? null,
    due_day: dueDayOf(schedule),
    spread: toFlag(bill.spread),
    account_id: bill.accountId,
    included: toFlag(bill.includedInSmartBalance),
    pays_card_id: bill.paysCardId,
    added_on: bill.addedOn,
    waits_from: bill.waitsFrom,
    not_yet_on: bill.notYetOn,
    typed_cents: typed.cents,
    typed_on: typed.today,
    typed_arrival: typed.arrival,
    said_to_vary: toFlag(varies),
    amount_cents: bill.amountCents,
    varies: toFlag(bill.varies),
    payee: bill.payee,
    category: bill.category,
    last_settled: bill.lastSettled,
    missed: missedDates(record, lessons.payee).join(' '),
  };
}

export const readBillRows = prepared((db: Db, { memberId }: OfMember) =>
  db.selectFrom('bills').selectAll().where('member_id', '=', memberId).orderBy('due_day').orderBy('id'),
);
