import { sql } from 'kysely';
import { type Day, isDay } from '../../core/days';
import type { FoundTotals, Transaction, TransactionPage } from '../../core/inbox/api';
import { INBOX_LIMITS } from '../../core/inbox/limits';
import { newestFirst } from '../../core/inbox/order';
import type { ListFilter, PageRequest } from '../../core/inbox/schemas';
import { PAGE_SIZE } from '../../core/limits';
import { sumCents } from '../../core/money';
import type { Db } from '../db/tables';
import { invalid } from '../http/refusals';
import { TRANSACTION_COLUMNS, transactionOf } from '../transactions/transactionRows';
import { preparedSearch, rowsWanted, type Wanted, wantedBy } from './filtering';

interface PageWanted extends Wanted {
  /** With `arrival`, the row that the page comes after. */
  date?: Day;
  arrival?: number;
  long?: true;
}

const sizeOf = ({ long }: PageWanted): number => (long ? INBOX_LIMITS.longPage : PAGE_SIZE);

const readPage = preparedSearch((db, wanted: PageWanted) => {
  const { date, arrival } = wanted;
  const [first, second] = rowsWanted(db, wanted).map((rows) => {
    const page = rows
      .select(TRANSACTION_COLUMNS)
      .orderBy('date', 'desc')
      .orderBy('arrival', 'desc')
      .limit(sql.lit(sizeOf(wanted) + 1));
    if (!date || arrival === undefined) return page;
    return page.where(({ eb, refTuple, tuple }) => eb(refTuple('date', 'arrival'), '<', tuple(date, arrival)));
  });
  if (!second) return first!;
  return db
    .selectFrom(first!.as('first'))
    .selectAll()
    .unionAll(db.selectFrom(second.as('second')).selectAll());
});

/** Pages go by position in the order, not by number, so arrivals and reviews never shift them. */
export async function listTransactions(db: Db, memberId: string, request: PageRequest): Promise<TransactionPage> {
  const { cursor, size } = request;
  const wanted: PageWanted = {
    ...wantedBy(memberId, request),
    ...(cursor && readCursor(cursor)),
    ...(size && { long: true }),
  };
  const found = (await readPage(db, wanted)).map(transactionOf);
  return pageOf(wanted.text0 ? found.sort(newestFirst) : found, sizeOf(wanted));
}

export function pageOf(found: Transaction[], pageSize: number): TransactionPage {
  const last = found.length > pageSize ? found[pageSize - 1] : undefined;
  return { items: found.slice(0, pageSize), nextCursor: last ? `${last.date}_${last.arrival}` : null };
}

function readCursor(cursor: string): { date: Day; arrival: number } {
  const [, date = '', arrival] = /^(.{10})_(\d{1,15})$/.exec(cursor) ?? [];
  if (!isDay(date)) throw invalid({ cursor: 'That place in the list isn’t one we can read. Start from the top.' });
  return { date, arrival: Number(arrival) };
}

const readTotals = preparedSearch((db, wanted: Wanted) => {
  const [first, second] = rowsWanted(db, wanted).map((rows) =>
    rows.select([
      sql<number>`case when released_from is null then amount_cents else 0 end`.as('cents'),
      sql<string | null>`case when amount_cents > 0 then transfer_id when transfer_id is not null then id end`.as(
        'transfer',
      ),
    ]),
  );
  const sumOf = (test: string) =>
    sql<number>`cast(coalesce(sum(case when ${sql.raw(test)} then cents end), 0) as bigint)`;
  // One group for each transfer, under its outflow's id, and one for everything else.
  return db
    .selectFrom((second ? first!.unionAll(second) : first!).as('found'))
    .select([
      'transfer',
      sql<number>`count(*)`.as('count'),
      sumOf('cents > 0').as('inCents'),
      sumOf('cents < 0').as('outCents'),
    ])
    .groupBy('transfer');
});

export async function totalTransactions(db: Db, memberId: string, filter: ListFilter): Promise<FoundTotals> {
  const groups = await readTotals(db, wantedBy(memberId, filter));
  const transfers = groups.filter(({ transfer }) => transfer);
  const { count = 0, inCents = 0, outCents = 0 } = groups.find(({ transfer }) => !transfer) ?? {};
  const movedCents = sumCents(transfers, (sides) => sides.inCents || -sides.outCents);
  return { count: count + transfers.length, inCents, outCents, movedCents };
}
