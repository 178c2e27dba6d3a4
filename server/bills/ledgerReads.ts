// The part of the ledger that matching looks at.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { bearsOn } from '../../core/bills/amongFew';
import { lessonsOf } from '../../core/bills/lessons';
import type { MatchingLedger } from '../../core/bills/matching';
import type { Arrived, BillRecord } from '../../core/bills/records';
import { dateOfTurn, isRarerThanMonthly, turnAt } from '../../core/bills/schedule';
import { type Day, shiftDay } from '../../core/days';
import type { Movement } from '../../core/movements/api';
import type { Worded } from '../../core/movements/payee';
import { isAnyOf } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import type { MemberView } from '../members/readMember';
import { MOVEMENT_COLUMNS, movementOf } from '../transactions/transactionRows';

/** What else a merchant is paid for is judged over this many days. */
const DAYS_OF_CONTEXT = 60;
const DAYS_OF_YEARLY_CONTEXT = 380;
const RARE_TURNS_BACK = [0, 1, 2];
const DAYS_AROUND_A_RARE_DATE = 14;
const ROWS_PER_PAGE = 2000;

const COLUMNS = [...MOVEMENT_COLUMNS, 'arrival', 'transfer_account_id'] as const;

const rowsOf = (db: Db, memberId: string) =>
  db.selectFrom('transactions').select(COLUMNS).where('member_id', '=', memberId).where('released_from', 'is', null);

type StoredRow = Pick<Row<'transactions'>, (typeof COLUMNS)[number]>;
const arrivedOf = (row: StoredRow): Arrived =>
  Object.assign(movementOf(row), { arrival: row.arrival, toAccountId: row.transfer_account_id });

interface Span extends OfMember {
  from: Day;
  through: Day;
}

type PageWanted = OfMember & Pick<Arrived, 'date' | 'arrival'> & { merchants?: string[] };

const readPageAfter = prepared((db, { memberId, date, arrival, merchants }: PageWanted) =>
  rowsOf(db, memberId)
    .where((eb) => eb(eb.refTuple('date', 'arrival'), '>', eb.tuple(date, arrival)))
    .$if(!!merchants, (rows) =>
      rows.where((eb) => eb('amount_cents', '>', sql.lit(0)).or(isAnyOf(db, 'merchant', merchants ?? []))),
    )
    .orderBy('date')
    .orderBy('arrival')
    .limit(sql.lit(ROWS_PER_PAGE)),
);

const readWordings = prepared((db, { memberId, from }: OfMember & { from: Day }) =>
  db
    .selectFrom('transactions')
    .select(['merchant', 'bank_text'])
    .distinct()
    .where('member_id', '=', memberId)
    .where('date', '>=', from),
);

async function readMerchants(
  { tx, member }: MemberView,
  from: Day,
  wanted: (text: Worded) => boolean,
): Promise<string[]> {
  const rows = await readWordings(tx, { memberId: member.id, from });
  return rows.flatMap(({ merchant, bank_text }) =>
    wanted({ merchant, bankText: bank_text ?? undefined }) ? merchant : [],
  );
}

const inSpan = (db: Db, { memberId, from, through }: Span) =>
  rowsOf(db, memberId).where((eb) => eb.between('date', from, through));

const readSized = prepared((db, { least, most, ...span }: Span & { least: number; most: number }) =>
  inSpan(db, span).where((eb) => eb.between('amount_cents', least, most)),
);

/** The ones that are not released. */
export async function readArrived({ tx, member }: MemberView, ids: readonly string[]): Promise<Arrived[]> {
  if (ids.length === 0) return [];
  const rows = tx.selectFrom('transactions').select([...COLUMNS, 'member_id', 'released_from']);
  const found = await rows.where(isAnyOf(tx, 'id', ids)).execute();
  return found.filter((row) => row.member_id === member.id && row.released_from === null).map(arrivedOf);
}

/** Given `merchants`, it leaves out the outflows to all others. */
export async function readMovementsFrom(view: MemberView, from: Day, merchants?: string[]): Promise<Arrived[]> {
  const movements: Arrived[] = [];
  for (let last: StoredRow | undefined; ; await nextTurn()) {
    const { date = from, arrival = 0 } = last ?? {};
    const rows = await readPageAfter(view.tx, { memberId: view.member.id, date, arrival, merchants });
    movements.push(...live(view, rows));
    last = rows[ROWS_PER_PAGE - 1];
    if (!last) return movements;
  }
}

function live({ liveAccounts }: MemberView, rows: readonly StoredRow[]): Arrived[] {
  const liveIds = new Set(liveAccounts.map(({ id }) => id));
  return rows.filter((row) => liveIds.has(row.account_id)).map(arrivedOf);
}

export interface Reach {
  since: Day;
  /** Also reads the last few payments of bills that are rarer than monthly. */
  withRareBills: boolean;
  /** Also reads a year of outflows of just these amounts, which may be a rhythm of their own. */
  amounts: readonly number[];
  /** Reads only the outflows that bear on these, or on what is tied. */
  around?: readonly Movement[];
}

export async function readMatchingLedger(
  view: MemberView,
  records: readonly BillRecord[],
  reach: Reach,
): Promise<MatchingLedger> {
  const { tx, member, today } = view;
  const from = shiftDay(reach.since, -DAYS_OF_CONTEXT);
  const older = { memberId: member.id, from: shiftDay(today, -DAYS_OF_YEARLY_CONTEXT), through: shiftDay(from, -1) };
  const rows: StoredRow[] = [];
  if (reach.amounts.length > 0) {
    rows.push(
      ...(await inSpan(tx, older)
        .where(isAnyOf(tx, 'amount_cents', reach.amounts))
        .execute()),
    );
  }
  for (const record of records) {
    const { schedule } = record.terms;
    if (!reach.withRareBills || !isRarerThanMonthly(schedule.every)) continue;
    const { amountCents } = lessonsOf(record);
    const sizes = { least: -amountCents * 2, most: -Math.floor(amountCents / 2) };
    for (const back of RARE_TURNS_BACK) {
      const dueDate = dateOfTurn(schedule, turnAt(schedule, today) - back);
      const span = {
        from: shiftDay(dueDate, -DAYS_AROUND_A_RARE_DATE),
        through: shiftDay(dueDate, DAYS_AROUND_A_RARE_DATE),
      };
      if (span.from < from) rows.push(...(await readSized(tx, { memberId: member.id, ...span, ...sizes })));
    }
  }
  const earlier = new Map(rows.flatMap((row) => (row.date < from ? [[row.id, row]] : [])));
  const merchants = reach.around && (await readMerchants(view, from, bearsOn(reach.around, records)));
  const movements = [...live(view, [...earlier.values()]), ...(await readMovementsFrom(view, from, merchants))];

  const tiedIds = new Set(records.flatMap(({ ties }) => ties.flatMap(({ payment }) => payment.id ?? [])));
  const tied = new Map(movements.filter(({ id }) => tiedIds.has(id)).map((row) => [row.id, row]));
  const others = [...tiedIds].filter((id) => !tied.has(id));
  for (const row of await readArrived(view, others)) tied.set(row.id, row);
  return { accounts: view.liveAccounts, movements, tied, since: reach.since };
}
