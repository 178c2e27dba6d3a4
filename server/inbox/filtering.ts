// The queries that find what a list's filter lets through.
import { type Compilable, type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { ReviewState } from '../../core/inbox/api';
import type { ListFilter } from '../../core/inbox/schemas';
import { searchPieces } from '../../core/inbox/search';
import { equalsUnindexed, holdsText, isPostgres } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';

/** A longer search is built each time, since every mix of words and amounts would be kept for good. */
const MOST_VALUES_PREPARED = 10;

/** A search's pieces are numbered from 0, each with its text and perhaps its amount. */
export interface Wanted extends OfMember {
  state?: ReviewState;
  accountId?: string;
  [text: `text${number}`]: string | undefined;
  [cents: `cents${number}`]: number | undefined;
}

type Rows = SelectQueryBuilder<Tables, 'transactions', object>;

export function wantedBy(memberId: string, { state, accountId, q = '' }: ListFilter): Wanted {
  const wanted: Wanted = { memberId, state, accountId };
  searchPieces(q).forEach(({ text, cents }, index) => {
    wanted[`text${index}`] = text;
    if (cents !== undefined) wanted[`cents${index}`] = cents;
  });
  return wanted;
}

function everyPieceIn(db: Db, columns: string[], wanted: Wanted): Expression<SqlBool> {
  const tests = [];
  for (let index = 0, text; (text = wanted[`text${index}`]); index++) {
    const cents = wanted[`cents${index}`];
    const places = columns.map((column) => holdsText(db, column, text));
    if (cents !== undefined) places.push(sql`abs(amount_cents) = ${cents}`);
    tests.push(sql`(${sql.join(places, sql` or `)})`);
  }
  return sql`(${sql.join(tests, sql` and `)})`;
}

/**
 * One query or, for a search, two that share no row: what the bank's words answer, and what needs the note too.
 * Apart, each reads only an index until it has a hit. Joined by `or`, they would read every row.
 */
export function rowsWanted(db: Db, wanted: Wanted): Rows[] {
  const { memberId, state, accountId, text0: searching } = wanted;
  let rows: Rows = db.selectFrom('transactions').where('member_id', '=', memberId);
  // SQLite would sort the account's whole history for each page, and PostgreSQL needs the plain column to avoid that.
  if (accountId)
    rows = isPostgres(db)
      ? rows.where('account_id', '=', accountId)
      : rows.where(equalsUnindexed('account_id', accountId));
  if (state) rows = searching ? rows.where(equalsUnindexed('state', state)) : rows.where('state', '=', state);
  if (!searching) return [rows];
  // Every day passes. It draws SQLite to the index that holds the text, also when no order is asked for.
  rows = rows.where('date', '>', sql.lit(''));
  const withoutNote = everyPieceIn(db, ['merchant_folded'], wanted);
  const withNote = everyPieceIn(db, ['merchant_folded', 'note_folded'], wanted);
  const noted = rows.where('note_folded', 'is not', null);
  return [rows.where(withoutNote), noted.where(withNote).where(sql<SqlBool>`not ${withoutNote}`)];
}

export function preparedSearch<Values extends Wanted, Result>(
  build: (db: Db, values: Values) => Compilable<Result>,
): (db: Db, values: Values) => Promise<Result[]> {
  const usual = prepared(build);
  return (db, values) => (Object.keys(values).length > MOST_VALUES_PREPARED ? prepared(build) : usual)(db, values);
}
