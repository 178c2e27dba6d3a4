import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { shiftDay } from '../../core/days';
import { groupBy } from '../../core/groupBy';
import { foldText } from '../../core/text';
import { insertMany, isAnyOf, rowsAsJson } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { MemberChange } from '../members/changeMember';
import { type FoldedChanges, namedIds } from './foldChanges';
import { FEED_COLUMNS, type FedAccount, type FeedRow } from './ledgerDraft';
import { POSTING_DAYS } from './likeness';
import type { TransactionPlan } from './planTransactions';

const ROWS_PER_WRITE = 1_000;
const READ_COLUMNS = ['id', 'arrival', ...FEED_COLUMNS];
const EMPTY_ROW = Object.fromEntries(READ_COLUMNS.map((column) => [column, null]));

interface FeedReply {
  rows: string | null;
}

interface OnAccount {
  accountId: string;
  ids: string[];
}

const feedRows = (tx: Db) => tx.selectFrom('transactions').select(rowsAsJson(tx, READ_COLUMNS).as('rows'));

// A literal, since only then will SQLite use an index that is limited to it.
const holds = (tx: Db) => feedRows(tx).where('pending', '=', sql.lit(1));

const readOpenHolds = prepared((tx, { accountIds }: { accountIds: string[] }) =>
  holds(tx)
    .where(isAnyOf(tx, 'account_id', accountIds))
    .where('released_from', 'is', null),
);

const readByIds = prepared((tx, { accountId, ids }: OnAccount) =>
  feedRows(tx)
    .where('account_id', '=', accountId)
    .where(isAnyOf(tx, 'provider_txn_id', ids)),
);

const readByHoldIds = prepared((tx, { accountId, ids }: OnAccount) =>
  feedRows(tx)
    .where('account_id', '=', accountId)
    .where('hold_txn_id', 'is not', null)
    .where(isAnyOf(tx, 'hold_txn_id', ids)),
);

/** The rows that a plan could touch. Every read goes by an index, so the cost follows the sync and not the history. */
export async function readCandidates(
  { tx, member }: MemberChange,
  accounts: readonly FedAccount[],
  { reports, removedIds }: FoldedChanges,
): Promise<FeedRow[]> {
  if (!accounts.length || member.last_arrival === 0) return [];
  const found = new Map<string, FeedRow>();
  const read = async (reading: Promise<FeedReply[]>): Promise<FeedRow[]> => {
    const rows = feedRowsOf(await reading);
    for (const row of rows) found.set(row.id, row);
    return rows;
  };
  await read(readOpenHolds(tx, { accountIds: accounts.map(({ id }) => id) }));

  const reportsOn = groupBy(reports, ({ item }) => item.accountId);
  for (const account of accounts) {
    const here = reportsOn.get(account.provider_account_id) ?? [];
    const accountId = account.id;
    const ids = [...here.map(({ item }) => item.id), ...removedIds];
    const known = ids.length ? await read(readByIds(tx, { accountId, ids })) : [];
    const knownIds = new Set(known.map((row) => row.provider_txn_id));
    const unknown = here.filter(({ item }) => !knownIds.has(item.id));
    if (!unknown.length) continue;

    const holdIds = unknown.flatMap((report) =>
      report.item.pending ? [report.item.id, ...namedIds(report)] : namedIds(report),
    );
    if (holdIds.length) {
      await read(readByIds(tx, { accountId, ids: holdIds }));
      await read(readByHoldIds(tx, { accountId, ids: holdIds }));
    }
    if (account.generation === 0) continue;
    const dates = [...new Set(unknown.map(({ item }) => item.date))].sort();
    const releasedSince = shiftDay(dates[0] ?? '', -POSTING_DAYS.after);
    await read(
      holds(tx)
        .where('account_id', '=', account.id)
        .where('released_from', 'in', ['toReview', 'reviewed'])
        .where('date', '>=', releasedSince)
        .execute(),
    );
    await read(
      feedRows(tx)
        .where('member_id', '=', member.id)
        .where(isAnyOf(tx, 'date', dates))
        // As an expression, so that the dates choose the index.
        .where(sql`account_id || ''`, '=', account.id)
        .where('generation', '<', account.generation)
        .execute(),
    );
  }
  return [...found.values()];
}

function feedRowsOf([reply]: FeedReply[]): FeedRow[] {
  return (JSON.parse(reply?.rows ?? '[]') as unknown[][]).map((values) => {
    const row: Record<string, unknown> = { ...EMPTY_ROW };
    READ_COLUMNS.forEach((column, index) => (row[column] = values[index]));
    return row as FeedRow;
  });
}

const noteArrivals = prepared((tx, { memberId, last }: OfMember & { last: number }) =>
  tx.updateTable('members').set({ last_arrival: last }).where('id', '=', memberId),
);

export async function saveTransactions(change: MemberChange, plan: TransactionPlan): Promise<void> {
  const { added, changed, changedColumns } = plan;
  if (!added.length && !changed.length) return;
  const { tx, member } = change;
  const created_at = Date.now();
  const folded = new Map<string, string>();
  const complete = (row: FeedRow) => {
    const searched = row.bank_text ? `${row.merchant} ${row.bank_text}` : row.merchant;
    const merchant_folded = folded.get(searched) ?? foldText(searched);
    folded.set(searched, merchant_folded);
    return Object.assign(row, { member_id: member.id, merchant_folded, created_at });
  };
  const write = async (rows: FeedRow[], overwriting: (keyof ReturnType<typeof complete>)[]): Promise<void> => {
    for (let start = 0; start < rows.length; start += ROWS_PER_WRITE) {
      // SQLite answers without yielding, so a long history would otherwise keep everyone's reads waiting.
      if (start > 0) await nextTurn();
      await insertMany(tx, 'transactions', rows.slice(start, start + ROWS_PER_WRITE).map(complete), overwriting);
    }
  };
  // Writing a column rewrites its indexes, even when its value stays.
  const reworded = changedColumns.has('merchant') || changedColumns.has('bank_text');
  await write(changed, reworded ? [...changedColumns, 'merchant_folded'] : [...changedColumns]);
  await write(added, []);
  if (added.length) await noteArrivals(tx, { memberId: member.id, last: member.last_arrival + added.length });
}
