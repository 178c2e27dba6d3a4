import { sql } from 'kysely';
import type { BalancePart, Deposit } from '../../core/balance/api';
import { PAY_HISTORY_DAYS } from '../../core/balance/pay';
import { type Day, shiftDay } from '../../core/days';
import { readsAsReturned } from '../../core/movements/kinds';
import { payeeOf, sameKey } from '../../core/movements/payee';
import { compareText } from '../../core/text';
import { isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { MemberView } from '../members/readMember';
import { MOVEMENT_COLUMNS, movementOf } from '../transactions/transactionRows';
import { readSettlingPayments } from './cardPayments';
import { readCardDebts } from './carriedDebt';

const MOST_DEPOSITS = 60;

const readInflows = prepared((db, { memberId, since, accountIds }: OfMember & { since: Day; accountIds: string[] }) =>
  db
    .selectFrom('transactions')
    .select(MOVEMENT_COLUMNS)
    .where('member_id', '=', memberId)
    .where('date', '>=', since)
    .where('amount_cents', '>', sql.lit(0))
    .where('released_from', 'is', null)
    .where(isAnyOf(db, 'account_id', accountIds))
    // Small deposits, however many, must not push the pay out.
    .orderBy('amount_cents', 'desc')
    .orderBy('arrival', 'desc')
    .limit(sql.lit(MOST_DEPOSITS)),
);

async function readDeposits({ tx, member, today, liveAccounts }: MemberView): Promise<Deposit[]> {
  const accountIds = liveAccounts.filter(({ type }) => type === 'checking').map(({ id }) => id);
  const rows = await readInflows(tx, { memberId: member.id, since: shiftDay(today, -PAY_HISTORY_DAYS), accountIds });
  const payers: string[] = [];
  const deposits = rows.map(movementOf).filter((movement) => !readsAsReturned(movement));
  deposits.sort((one, other) => compareText(other.date, one.date));
  return deposits.map((movement) => {
    const { accountId, date, amountCents, category } = movement;
    const key = category === 'transfer' ? null : payeeOf(movement);
    // One payer keeps one key, however the bank cuts its name.
    const known = payers.find((payer) => sameKey(payer, key));
    if (key && !known) payers.push(key);
    return { accountId, date, amountCents, payer: known ?? key, classedAsPay: category === 'pay' };
  });
}

export async function readBalancePart(view: MemberView): Promise<BalancePart> {
  const hasCards = view.liveAccounts.some(({ type }) => type === 'creditCard');
  return {
    settlingPayments: hasCards ? await readSettlingPayments(view) : [],
    deposits: await readDeposits(view),
    payConfirmedOn: view.member.pay_confirmed_on,
    cardDebts: hasCards ? await readCardDebts(view) : [],
  };
}
