import { sql } from 'kysely';
import { shiftDay } from '../../core/days';
import { foldText } from '../../core/text';
import { insertMany, isAnyOf } from '../db/portable';
import type { Db } from '../db/tables';
import type { MemberChange } from '../members/changeMember';
import type { BankTransaction } from '../providers/bankProvider';
import type { FoldedChanges } from './foldChanges';
import { FEED_COLUMNS, type FedAccount, type FeedRow } from './ledgerDraft';
import { POSTING_DAYS } from './likeness';
import { groupBy } from './pairing';
import type { TransactionPlan } from './planTransactions';

const ROWS_PER_WRITE = 1_000;

/** The rows that a plan could touch. Every read goes by an index, so the cost follows the sync and not the history. */
export async function readCandidates(
  { tx, member }: MemberChange,
  accounts: readonly FedAccount[],
  { reports, removedIds }: FoldedChanges,
): Promise<FeedRow[]> {
  if (!accounts.length || member.last_arrival === 0) return [];
  const found = new Map<string, FeedRow>();
  const read = async (query: ReturnType<typeof feedRows>): Promise<FeedRow[]> => {
    const rows = await query.execute();
    for (const row of rows) found.set(row.id, row);
    return rows;
  };
  const accountIds = accounts.map(({ id }) => id);
  // A literal, since only then will SQLite use an index that is limited to it.
  const holds = feedRows(tx).where('pending', '=', sql.lit(1));
  await read(holds.where(isAnyOf(tx, 'account_id', accountIds)).where('released_from', 'is', null));

  const reportsOn = groupBy(reports, ({ item }) => item.accountId);
  for (const account of accounts) {
    const items = (reportsOn.get(account.provider_account_id) ?? []).map(({ item }) => item);
    const onAccount = feedRows(tx).where('account_id', '=', account.id);
    const ids = [...items.map(({ id }) => id), ...removedIds];
    const known = ids.length ? await read(onAccount.where(isAnyOf(tx, 'provider_txn_id', ids))) : [];
    const knownIds = new Set(known.map((row) => row.provider_txn_id));
    const unknown = items.filter(({ id }) => !knownIds.has(id));
    if (!unknown.length) continue;

    const holdIds = unknown.flatMap(holdIdsOf);
    if (holdIds.length) {
      await read(onAccount.where(isAnyOf(tx, 'provider_txn_id', holdIds)));
      await read(onAccount.where('hold_txn_id', 'is not', null).where(isAnyOf(tx, 'hold_txn_id', holdIds)));
    }
    const dates = [...new Set(unknown.map(({ date }) => date))].sort();
    await read(
      holds
        .where('account_id', '=', account.id)
        .where('released_from', 'in', ['toReview', 'reviewed'])
        .where('date', '>=', shiftDay(dates[0] ?? '', -POSTING_DAYS.after)),
    );
    if (account.generation === 0) continue;
    await read(
      feedRows(tx)
        .where('member_id', '=', member.id)
        .where(isAnyOf(tx, 'date', dates))
        // As an expression, so that the dates choose the index.
        .where(sql`account_id || ''`, '=', account.id)
        .where('generation', '<', account.generation),
    );
  }
  return [...found.values()];
}

const feedRows = (tx: Db) => tx.selectFrom('transactions').select(['id', 'arrival', ...FEED_COLUMNS]);

function holdIdsOf({ id, pending, pendingId }: BankTransaction): string[] {
  return [...(pending ? [id] : []), ...(pendingId ? [pendingId] : [])];
}

export async function saveTransactions(change: MemberChange, { added, changed }: TransactionPlan): Promise<void> {
  if (!added.length && !changed.length) return;
  const { tx, member } = change;
  const created_at = Date.now();
  const folded = new Map<string, string>();
  const complete = (row: FeedRow) => {
    const merchant_folded = folded.get(row.merchant) ?? foldText(row.merchant);
    folded.set(row.merchant, merchant_folded);
    return { member_id: member.id, merchant_folded, created_at, ...row };
  };
  await insertMany(tx, 'transactions', changed.map(complete), [...FEED_COLUMNS, 'merchant_folded']);
  for (let start = 0; start < added.length; start += ROWS_PER_WRITE) {
    await insertMany(tx, 'transactions', added.slice(start, start + ROWS_PER_WRITE).map(complete));
  }
  const last_arrival = member.last_arrival + added.length;
  if (added.length) await tx.updateTable('members').set({ last_arrival }).where('id', '=', member.id).execute();
  await change.ledgerChanged();
}
