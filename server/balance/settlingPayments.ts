import { sql } from 'kysely';
import type { SettlingPayment } from '../../core/balance/api';
import { SETTLING_DAYS, stillSettling, unansweredCardPayments } from '../../core/balance/cardPayments';
import { type Day, shiftDay } from '../../core/days';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { MemberView } from '../members/readMember';

interface Recent extends OfMember {
  since: Day;
}

const movements = (db: Db, { memberId, since }: Recent) =>
  db
    .selectFrom('transactions')
    .select(['account_id', 'amount_cents as amountCents', 'date'])
    .where('member_id', '=', memberId)
    .where('date', '>=', since)
    .where('released_from', 'is', null);

const readClassedPayments = prepared((db, recent: Recent) =>
  movements(db, recent).where('category', '=', sql.lit('cardPayment' as const)),
);
const readInflows = prepared((db, recent: Recent) => movements(db, recent).where('amount_cents', '>', sql.lit(0)));

export async function readSettlingPayments({
  tx,
  member,
  today,
  liveAccounts,
}: MemberView): Promise<SettlingPayment[]> {
  const isCard = new Map(liveAccounts.map(({ id, type }) => [id, type === 'creditCard']));
  // Older payments are read too, so that each takes its own credit and leaves none to answer a newer payment.
  const recent = { memberId: member.id, since: shiftDay(today, -4 * SETTLING_DAYS) };
  const classed = await readClassedPayments(tx, recent);
  const payments = classed.filter((row) => row.amountCents < 0 && isCard.get(row.account_id) === false);
  if (!payments.length) return [];
  const inflows = await readInflows(tx, recent);
  const credits = inflows.filter((row) => isCard.get(row.account_id));
  return unansweredCardPayments(payments, credits).filter((payment) => stillSettling(payment, today));
}
