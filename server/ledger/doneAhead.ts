// What a long batch brings to its last transaction.
import type { LedgerNews } from '../members/following';
import type { Batch, BatchPlan } from './batch';
import { FED_ACCOUNT_COLUMNS } from './drafts';

export interface DoneAhead {
  /** As it was expected. */
  batch: Batch;
  plan: BatchPlan;
  news: Omit<LedgerNews, 'upgraded'>;
  /** How many new rows are in the table already. The plan no longer holds them. */
  rowsWritten: number;
}

/** What was done ahead is taken back, and the batch is saved in one transaction. */
export class PlanOutdated extends Error {}

function accountsOf(batch: Batch): string {
  const accounts = batch.source === 'file' ? [batch.account] : batch.accounts;
  return String(accounts.map((account) => FED_ACCOUNT_COLUMNS.map((column) => account[column])).sort());
}

export function assertAsExpected(batch: Batch, ahead: DoneAhead): void {
  if (accountsOf(batch) !== accountsOf(ahead.batch)) throw new PlanOutdated();
}
