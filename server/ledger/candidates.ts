// Reads the rows that a plan could touch. Every read goes by an index, so the cost follows the batch and not the history.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { type Day, shiftDay } from '../../core/days';
import { groupBy } from '../../core/groupBy';
import { equalsUnindexed, isAnyOf } from '../db/portable';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { AccountRow } from '../db/tables/ledger';
import type { FeedBatch } from './batch';
import { spanOf } from './charges';
import { FEED_COLUMNS, type FeedRow } from './drafts';
import { namedIds, type Report } from './foldChanges';
import { POSTING_DAYS } from './holds';
import { DRIFT_DAYS } from './retelling';
import { slicesInTurns } from './turns';

const ROWS_PER_READ = 1_000;
const READ_COLUMNS = ['id', 'arrival', 'created_at', ...FEED_COLUMNS] as const;

export const ALL_DAYS = { from: '0', through: '9' };

interface OnAccount {
  accountId: string;
  ids: string[];
}

const feedRows = (db: Db) => db.selectFrom('transactions').select(READ_COLUMNS);

// A literal, since only then will SQLite use an index that is limited to it.
const readOpenHolds = prepared((db, { accountIds }: { accountIds: string[] }) =>
  feedRows(db)
    .where('pending', '=', sql.lit(1))
    .where(isAnyOf(db, 'account_id', accountIds))
    .where('released_from', 'is', null),
);

const readByIds = prepared((db, { accountId, ids }: OnAccount) =>
  feedRows(db)
    .where('account_id', '=', accountId)
    .where(isAnyOf(db, 'provider_txn_id', ids)),
);

const readByHoldIds = prepared((db, { accountId, ids }: OnAccount) =>
  feedRows(db)
    .where('account_id', '=', accountId)
    .where('hold_txn_id', 'is not', null)
    .where(isAnyOf(db, 'hold_txn_id', ids)),
);

const readReleased = prepared((db, { accountId, from }: { accountId: string; from: Day }) =>
  feedRows(db).where('account_id', '=', accountId).where('released_from', 'is not', null).where('date', '>=', from),
);

interface PageRequest {
  memberId: string;
  accountId: string;
  date: Day;
  arrival: number;
  through: Day;
  belowGeneration: number;
}

const readPage = prepared((db, page: PageRequest) =>
  feedRows(db)
    .where('member_id', '=', page.memberId)
    .where(sql<boolean>`(date, arrival) > (${page.date}, ${page.arrival})`)
    .where('date', '<=', page.through)
    .where(equalsUnindexed('account_id', page.accountId))
    .where('generation', '<', page.belowGeneration)
    .orderBy('date')
    .orderBy('arrival')
    .limit(ROWS_PER_READ),
);

/** One account's rows over some days, oldest first. */
export async function readAccountDays(
  db: Db,
  account: AccountRow,
  { from, through }: { from: Day; through: Day },
  belowGeneration = account.generation + 1,
): Promise<FeedRow[]> {
  const rows: FeedRow[] = [];
  for (;;) {
    const { date = from, arrival = 0 } = rows.at(-1) ?? {};
    const { member_id: memberId, id: accountId } = account;
    const page = await readPage(db, { memberId, accountId, date, arrival, through, belowGeneration });
    rows.push(...page);
    if (page.length < ROWS_PER_READ) return rows;
    await nextTurn();
  }
}

export async function readCandidates(db: Db, { accounts, reports, removedIds }: FeedBatch): Promise<FeedRow[]> {
  if (!accounts.length) return [];
  const found = new Map<string, FeedRow>();
  const keep = (rows: FeedRow[]): void => rows.forEach((row) => found.set(row.id, row));
  const holds = await readOpenHolds(db, { accountIds: accounts.map(({ id }) => id) });
  keep(holds);

  async function readFor(account: AccountRow, here: Report[]): Promise<void> {
    const accountId = account.id;
    const knownIds = new Set<string>();
    await slicesInTurns([...here.map(({ item }) => item.id), ...removedIds], async (ids) => {
      const rows = await readByIds(db, { accountId, ids });
      for (const row of rows) knownIds.add(row.provider_txn_id);
      keep(rows);
    });
    const unknown = here.filter(({ item }) => !knownIds.has(item.id));
    const holdIds = unknown.flatMap((each) => (each.item.pending ? [each.item.id, ...namedIds(each)] : namedIds(each)));
    await slicesInTurns(holdIds, async (ids) => {
      keep(await readByIds(db, { accountId, ids }));
      keep(await readByHoldIds(db, { accountId, ids }));
    });

    const named = new Set(holdIds);
    const isGoing = ({ provider_txn_id: id }: FeedRow): boolean => removedIds.has(id) && !named.has(id);
    const going = spanOf(holds.filter((hold) => hold.account_id === accountId && isGoing(hold)));
    if (going)
      keep(await readAccountDays(db, account, { ...ALL_DAYS, from: shiftDay(going.from, -POSTING_DAYS.before) }));

    const told = spanOf(unknown.map(({ item }) => item));
    if (!told) return;
    keep(await readReleased(db, { accountId, from: shiftDay(told.from, -POSTING_DAYS.after) }));
    if (account.generation === 0) return;
    const near = { from: shiftDay(told.from, -DRIFT_DAYS), through: shiftDay(told.through, DRIFT_DAYS) };
    keep(await readAccountDays(db, account, near, account.generation));
  }

  const reportsOn = groupBy(reports, ({ item }) => item.accountId);
  for (const account of accounts) await readFor(account, reportsOn.get(account.provider_account_id) ?? []);
  return [...found.values()];
}
