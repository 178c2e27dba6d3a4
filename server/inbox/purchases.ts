// The member's other purchases, which a charge is held against.
import { sql } from 'kysely';
import { type Day, firstDayOf, lastDayOf, monthOf, shiftDay } from '../../core/days';
import type { Transaction } from '../../core/inbox/api';
import { isPurchase, sameMerchant } from '../../core/inbox/flags';
import { payeeKey, payeeOf } from '../../core/movements/payee';
import { foldText } from '../../core/text';
import { holdsText, isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { TRANSACTION_COLUMNS, transactionOf } from '../transactions/transactionRows';

export interface Span {
  from: Day;
  through: Day;
}

interface Wanted extends OfMember, Partial<Span> {
  /** Text that the merchant or the bank's text holds. */
  text?: string;
  amounts?: number[];
}

/** Longer, and a name that the bank cut short would be missed. */
const LETTERS_SOUGHT = 5;
const MOST_READ = 1000;
const LATELY_DAYS = 200;

const readOutflows = prepared((db, { memberId, from, through, text, amounts }: Wanted) => {
  let rows = db
    .selectFrom('transactions')
    .select(TRANSACTION_COLUMNS)
    .where('member_id', '=', memberId)
    .where('amount_cents', '<', sql.lit(0))
    .where('released_from', 'is', null);
  if (from) rows = rows.where('date', '>=', from);
  if (through) rows = rows.where('date', '<=', through);
  if (text) rows = rows.where(holdsText(db, 'merchant_folded', text));
  if (amounts) rows = rows.where(isAnyOf(db, 'amount_cents', amounts));
  return amounts ? rows : rows.orderBy('date', 'desc').orderBy('arrival', 'desc').limit(sql.lit(MOST_READ));
});

/** The newest thousand or, by their amounts, all. */
export async function readPurchases(db: Db, wanted: Wanted): Promise<Transaction[]> {
  return (await readOutflows(db, wanted)).map(transactionOf).filter(isPurchase);
}

interface Namesake extends OfMember, Pick<Transaction, 'date' | 'arrival' | 'merchant'> {
  from: Day;
  text: string;
}

const readEarlierNamesake = prepared((db, { memberId, from, date, arrival, merchant, text }: Namesake) =>
  db
    .selectFrom('transactions')
    .select('arrival')
    .where('member_id', '=', memberId)
    .where('date', '>=', from)
    .where(({ eb, refTuple, tuple }) => eb(refTuple('date', 'arrival'), '<', tuple(date, arrival)))
    .where(holdsText(db, 'merchant_folded', text))
    .where('amount_cents', '<', sql.lit(0))
    .where('merchant', '=', merchant)
    .where('released_from', 'is', null)
    // With no order, PostgreSQL would gather all of these days before it looks at one.
    .orderBy('date', 'desc')
    .limit(sql.lit(1)),
);

/** The quick answer for nearly every charge: a recent one has the very same name. */
export async function paidLatelyUnderThisName(
  db: Db,
  memberId: string,
  { date, arrival, merchant }: Transaction,
): Promise<boolean> {
  if (payeeKey(merchant) === null) return false;
  const from = shiftDay(date, -LATELY_DAYS);
  return (
    (await readEarlierNamesake(db, { memberId, from, date, arrival, merchant, text: foldText(merchant) })).length > 0
  );
}

/** Letters that any spelling of its merchant has, so that the index can pass over the rest. */
function lettersOf(charge: Transaction): string | undefined {
  const start = payeeOf(charge)?.split(' ')[0]?.slice(0, LETTERS_SOUGHT);
  const written = foldText(`${charge.merchant} ${charge.bankText ?? ''}`);
  let letters = start;
  // A payee drops marks, so "o'malley" holds only the start of "omalley".
  while (letters && !written.includes(letters)) letters = letters.slice(0, -1);
  return letters;
}

/** The newest purchases from the merchant of this charge. Text that names no one has none. */
export async function readPurchasesLike(db: Db, charge: Transaction, wanted: Wanted): Promise<Transaction[]> {
  const text = lettersOf(charge);
  const found = text ? await readPurchases(db, { ...wanted, text }) : [];
  return found.filter((other) => sameMerchant(charge, other));
}

/** Those from its merchant in the month of its date. */
export async function readVisits(db: Db, memberId: string, charge: Transaction): Promise<Transaction[]> {
  if (!isPurchase(charge)) return [];
  const month = monthOf(charge.date);
  return readPurchasesLike(db, charge, { memberId, from: firstDayOf(month), through: lastDayOf(month) });
}
