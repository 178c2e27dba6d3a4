import { sql } from 'kysely';
import { type Day, isDay } from '../../core/days';
import type { ReviewState, Transaction, TransactionPage } from '../../core/inbox/api';
import { newestFirst } from '../../core/inbox/order';
import { PAGE_SIZE } from '../../core/limits';
import { foldText } from '../../core/text';
import { equalsUnindexed, holdsText } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { invalid } from '../http/refusals';
import { TRANSACTION_COLUMNS, transactionOf } from '../transactions/transactionRows';

interface ListFilter {
  state?: ReviewState;
  q?: string;
  cursor?: string;
}

interface PageWanted extends OfMember {
  state?: ReviewState;
  /** With `arrival`, the row that the page comes after. */
  date?: Day;
  arrival?: number;
  inMerchant?: string;
  inNote?: string;
}

function pageQuery(db: Db, { memberId, state, date, arrival, inMerchant, inNote }: PageWanted) {
  let query = db
    .selectFrom('transactions')
    .select(TRANSACTION_COLUMNS)
    .where('member_id', '=', memberId)
    .orderBy('date', 'desc')
    .orderBy('arrival', 'desc');
  if (date && arrival !== undefined) {
    query = query.where(({ eb, refTuple, tuple }) => eb(refTuple('date', 'arrival'), '<', tuple(date, arrival)));
  }
  if (inMerchant) query = query.where(holdsText(db, 'merchant_folded', inMerchant));
  if (inNote) query = query.where('note_folded', 'is not', null).where(holdsText(db, 'note_folded', inNote));
  if (!state) return query;
  return inMerchant || inNote ? query.where(equalsUnindexed('state', state)) : query.where('state', '=', state);
}

/** Pages go by position in the order, not by number, so arrivals and reviews never shift them. */
export function transactionLister(
  pageSize: number,
): (db: Db, memberId: string, filter: ListFilter) => Promise<TransactionPage> {
  const readRows = prepared((db, wanted: PageWanted) => pageQuery(db, wanted).limit(sql.lit(pageSize + 1)));
  return async (db, memberId, { state, q = '', cursor }) => {
    const wanted = { memberId, state, ...(cursor && readCursor(cursor)) };
    const text = foldText(q).trim();
    if (!text) return pageOf((await readRows(db, wanted)).map(transactionOf), pageSize);

    // Apart, each half reads only an index until it has a hit. Joined by `or`, they would read every row.
    const halves = await Promise.all([
      readRows(db, { ...wanted, inMerchant: text }),
      readRows(db, { ...wanted, inNote: text }),
    ]);
    const hits = new Map(halves.flat().map((row) => [row.id, transactionOf(row)]));
    return pageOf([...hits.values()].sort(newestFirst), pageSize);
  };
}

export const listTransactions = transactionLister(PAGE_SIZE);

function pageOf(found: Transaction[], pageSize: number): TransactionPage {
  const last = found.length > pageSize ? found[pageSize - 1] : undefined;
  return { items: found.slice(0, pageSize), nextCursor: last ? `${last.date}_${last.arrival}` : null };
}

function readCursor(cursor: string): { date: Day; arrival: number } {
  const [, date = '', arrival] = /^(.{10})_(\d{1,15})$/.exec(cursor) ?? [];
  if (!isDay(date)) throw invalid({ cursor: 'That place in the list isn’t one we can read. Start from the top.' });
  return { date, arrival: Number(arrival) };
}
