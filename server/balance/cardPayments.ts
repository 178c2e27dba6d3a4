// Stores which card payments are on their way, and which card each payee pays.
import { sql } from 'kysely';
import type { SettlingPayment } from '../../core/balance/api';
import {
  cardOfPayee,
  type CardPayments,
  type CardSide,
  PAYEE_HISTORY_DAYS,
  readsAsReversal,
  traceCardPayments,
} from '../../core/balance/cardPayments';
import { SETTLING_DAYS, stillSettling } from '../../core/balance/settling';
import { type Day, shiftDay } from '../../core/days';
import { isEverydaySpending, readsAsCardPayment, readsAsReturned } from '../../core/movements/kinds';
import type { CardBillPayment } from '../bills/reading';
import { insertMany } from '../db/insertMany';
import { type OfMember, prepared } from '../db/prepared';
import type { ChangeInView, LedgerEntry } from '../members/following';
import type { MemberView } from '../members/readMember';
import { readCardPayees } from '../transactions/cardPayees';
import { MOVEMENT_COLUMNS, movementOf } from '../transactions/transactionRows';

export interface CardTrace extends CardPayments {
  movements: CardSide[];
}

const MOST_SETTLING = 50;

const tracedSince = (today: Day): Day => shiftDay(today, -PAYEE_HISTORY_DAYS - SETTLING_DAYS);

type Since = OfMember & { since: Day };

const readMovements = prepared((db, { memberId, since }: Since) =>
  db
    .selectFrom('transactions')
    .select([...MOVEMENT_COLUMNS, 'pending', 'arrival'])
    .where('member_id', '=', memberId)
    .where('date', '>=', since)
    .where('amount_cents', '<>', sql.lit(0))
    .where('released_from', 'is', null),
);

const readSettling = prepared((db, { memberId, since }: Since) =>
  db
    .selectFrom('settling_payments')
    .innerJoin('transactions', 'transactions.id', 'transaction_id')
    .select(['amount_cents', 'date', 'card_id'])
    .where('settling_payments.member_id', '=', memberId)
    .where(sql`date || ''`, '>=', since)
    .orderBy('arrival'),
);

const idsOf = ({ liveAccounts }: MemberView, type: 'checking' | 'creditCard'): Set<string> =>
  new Set(liveAccounts.filter((account) => account.type === type).map(({ id }) => id));

export async function readSettlingPayments({ tx, member, today }: MemberView): Promise<SettlingPayment[]> {
  const rows = await readSettling(tx, { memberId: member.id, since: shiftDay(today, -SETTLING_DAYS) });
  return rows.map(({ amount_cents, date, card_id }) => {
    return { amountCents: Math.abs(amount_cents), date, cardId: card_id, ...(amount_cents > 0 && { cardFirst: true }) };
  });
}

/** Whether any of these could be one side of a card payment. Most news is purchases, and needs no tracing. */
export async function touchesCardPayments(view: MemberView, entries: readonly LedgerEntry[]): Promise<boolean> {
  const [checking, cards] = [idsOf(view, 'checking'), idsOf(view, 'creditCard')];
  const since = tracedSince(view.today);
  const sides = entries.filter(
    (entry) =>
      entry.date >= since &&
      (cards.has(entry.accountId) ? entry.amountCents > 0 || readsAsReversal(entry) : checking.has(entry.accountId)),
  );
  if (sides.some((side) => readsAsCardPayment(side) || readsAsReturned(side) || readsAsReversal(side))) return true;
  const unclear = sides.filter((side) => side.amountCents > 0 || !isEverydaySpending(side));
  if (!unclear.length) return false;
  const settling = new Set((await readSettlingPayments(view)).map(({ amountCents }) => amountCents));
  if (unclear.some(({ amountCents }) => settling.has(Math.abs(amountCents)))) return true;
  const recent = unclear.filter((side) => checking.has(side.accountId) && stillSettling(side, view.today));
  if (!recent.length) return false;
  const cardPayees = await readCardPayees(view.tx, view.member.id);
  return recent.some((side) => cardOfPayee(cardPayees, side));
}

export async function traceCards(change: ChangeInView, billed: readonly CardBillPayment[]): Promise<CardTrace> {
  const { tx, member, today } = change;
  const [checking, cards] = [idsOf(change, 'checking'), idsOf(change, 'creditCard')];
  const movements = (await readMovements(tx, { memberId: member.id, since: tracedSince(today) })).map((row) =>
    Object.assign(movementOf(row), { pending: row.pending === 1, arrival: row.arrival }),
  );
  const traced = traceCardPayments(
    {
      inChecking: movements.filter(({ accountId }) => checking.has(accountId)),
      onCards: movements.filter(({ accountId }) => cards.has(accountId)),
      billedCards: new Map(billed.flatMap(({ cardId, transactionIds }) => transactionIds.map((id) => [id, cardId]))),
    },
    today,
  );
  await store(change, traced);
  return { ...traced, movements };
}

async function store({ tx, member }: ChangeInView, { settling, cardFirst, cardPayees }: CardPayments): Promise<void> {
  const member_id = member.id;
  await tx.deleteFrom('settling_payments').where('member_id', '=', member_id).execute();
  await tx.deleteFrom('card_payees').where('member_id', '=', member_id).execute();
  await insertMany(
    tx,
    'settling_payments',
    [...settling, ...cardFirst.map((payment) => ({ payment, cardId: null }))]
      .slice(0, MOST_SETTLING)
      .map(({ payment, cardId }) => ({ transaction_id: payment.id, member_id, card_id: cardId })),
  );
  await insertMany(
    tx,
    'card_payees',
    [...cardPayees].map(([payee, card_id]) => ({ member_id, payee, card_id })),
  );
}
