import { sql } from 'kysely';
import type { SettlingPayment } from '../../core/api';
import { SETTLING_DAYS, stillSettling, unansweredCardPayments } from '../../core/cardPayments';
import { shiftDay } from '../../core/days';
import { createMemberCache } from '../members/memberCache';
import type { MemberView } from '../members/readMember';

const keptPayments = createMemberCache<SettlingPayment[]>();

export function readSettlingPayments(view: MemberView): Promise<SettlingPayment[]> {
  return keptPayments(view.member.id, view.ledgerStamp, () => findSettlingPayments(view));
}

async function findSettlingPayments({ tx, member, today, liveAccounts }: MemberView): Promise<SettlingPayment[]> {
  const isCard = new Map(liveAccounts.map(({ id, type }) => [id, type === 'creditCard']));
  // Older payments are read too, so that each takes its own credit and leaves none to answer a newer payment.
  const recent = tx
    .selectFrom('transactions')
    .select(['account_id', 'amount_cents as amountCents', 'date'])
    .where('member_id', '=', member.id)
    .where('date', '>=', shiftDay(today, -4 * SETTLING_DAYS))
    .where('released_from', 'is', null);
  const classed = await recent.where('card_payment', '=', sql.lit(1)).execute();
  const payments = classed.filter((row) => row.amountCents < 0 && isCard.get(row.account_id) === false);
  if (!payments.length) return [];
  const inflows = await recent.where('amount_cents', '>', sql.lit(0)).execute();
  const credits = inflows.filter((row) => isCard.get(row.account_id));
  return unansweredCardPayments(payments, credits).filter((payment) => stillSettling(payment, today));
}
