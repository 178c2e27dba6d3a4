import { sql } from 'kysely';
import type { ReviewState, Transaction, TransactionPage } from '../../core/api';
import { type Day, isDay } from '../../core/days';
import { newestFirst } from '../../core/inboxOrder';
import { PAGE_SIZE } from '../../core/limits';
import { foldText } from '../../core/text';
import { equalsUnindexed, holdsText } from '../db/portable';
import type { Db } from '../db/tables';
import { invalid } from '../http/refusals';
import { TRANSACTION_COLUMNS, transactionOf } from './transactionRows';

interface ListFilter {
  state?: ReviewState;
  q?: string;
  cursor?: string;
}

/** Pages go by position in the order, not by number, so arrivals and reviews never shift them. */
export async function listTransactions(
  db: Db,
  memberId: string,
  { state, q = '', cursor }: ListFilter,
  pageSize = PAGE_SIZE,
): Promise<TransactionPage> {
  let query = db
    .selectFrom('transactions')
    .select(TRANSACTION_COLUMNS)
    .where('member_id', '=', memberId)
    .orderBy('date', 'desc')
    .orderBy('arrival', 'desc')
    .limit(sql.lit(pageSize + 1));
  if (cursor) {
    const [date, arrival] = readCursor(cursor);
    query = query.where(({ eb, refTuple, tuple }) => eb(refTuple('date', 'arrival'), '<', tuple(date, arrival)));
  }

  const text = foldText(q).trim();
  if (!text) {
    const rows = await (state ? query.where('state', '=', state) : query).execute();
    return pageOf(rows.map(transactionOf), pageSize);
  }

  // Apart, each half reads only an index until it has a hit. Joined by `or`, they would read every row.
  if (state) query = query.where(equalsUnindexed('state', state));
  const byMerchant = await query.where(holdsText(db, 'merchant_folded', text)).execute();
  const byNote = await query
    .where('note_folded', 'is not', null)
    .where(holdsText(db, 'note_folded', text))
    .execute();
  const hits = new Map([...byMerchant, ...byNote].map((row) => [row.id, transactionOf(row)]));
  return pageOf([...hits.values()].sort(newestFirst), pageSize);
}

function pageOf(found: Transaction[], pageSize: number): TransactionPage {
  const last = found.length > pageSize ? found[pageSize - 1] : undefined;
  return { items: found.slice(0, pageSize), nextCursor: last ? `${last.date}_${last.arrival}` : null };
}

function readCursor(cursor: string): [Day, number] {
  const [, date = '', arrival] = /^(.{10})_(\d{1,15})$/.exec(cursor) ?? [];
  if (!isDay(date)) throw invalid({ cursor: 'That place in the list isn’t one we can read. Start from the top.' });
  return [date, Number(arrival)];
}
