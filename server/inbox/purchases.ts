// The member's other purchases, which a charge is held against.
import { sql } from 'kysely';
import { type Day, firstDayOf, lastDayOf, monthOf } from '../../core/days';
import type { Transaction } from '../../core/inbox/api';
import { isPurchase, sameMerchant } from '../../core/inbox/flags';
import { payeeOf } from '../../core/movements/payee';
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
  most?: number;
}

/** Longer, and a name that the bank cut short would be missed. */
const LETTERS_SOUGHT = 5;
const MOST_READ = 1000;

const readOutflows = prepared((db, { memberId, from, through, text, amounts, most }: Wanted) => {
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
  return most ? rows.orderBy('date', 'desc').orderBy('arrival', 'desc').limit(most) : rows;
});

/** With `most`, the newest. */
export async function readPurchases(db: Db, wanted: Wanted): Promise<Transaction[]> {
  return (await readOutflows(db, wanted)).map(transactionOf).filter(isPurchase);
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
  const found = text ? await readPurchases(db, { most: MOST_READ, ...wanted, text }) : [];
  return found.filter((other) => sameMerchant(charge, other));
}

/** Those from its merchant in the month of its date. */
export async function readVisits(db: Db, memberId: string, charge: Transaction): Promise<Transaction[]> {
  if (!isPurchase(charge)) return [];
  const month = monthOf(charge.date);
  return readPurchasesLike(db, charge, { memberId, from: firstDayOf(month), through: lastDayOf(month) });
}
