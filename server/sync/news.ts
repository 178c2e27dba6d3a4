import type { LedgerEntry, LedgerNews } from '../members/following';
import { movementOf } from '../transactions/transactionRows';
import type { FeedRow } from './ledgerDraft';
import type { TransactionPlan } from './planTransactions';

const entryOf = (row: FeedRow): LedgerEntry =>
  Object.assign(movementOf(row), {
    pending: row.pending === 1,
    released: row.released_from !== null,
    state: row.state,
  });

export function newsOf(plan: TransactionPlan, stored: readonly FeedRow[]): Omit<LedgerNews, 'reshaped' | 'upgraded'> {
  const storedById = new Map(stored.map((row) => [row.id, row]));
  return {
    added: plan.added.map(entryOf),
    changed: plan.changed.map((row) => ({ before: entryOf(storedById.get(row.id) ?? row), after: entryOf(row) })),
    alerting: plan.alerts.map(({ row }) => entryOf(row)),
  };
}
