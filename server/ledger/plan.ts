// From drafts to what must be written. Pure.
import { groupBy } from '../../core/groupBy';
import { type Draft, FEED_COLUMNS, type FeedRow } from './drafts';
import { eachInTurns } from './turns';

export interface Numbering {
  lastArrival: number;
  newId: () => string;
  now: number;
}

export interface LedgerPlan {
  /** By date, with ids in that order too, which is the quickest way into the indexes. */
  added: FeedRow[];
  changed: { stored: FeedRow; row: FeedRow }[];
  changedColumns: Set<(typeof FEED_COLUMNS)[number]>;
  /** Rows that turn out to be another, with the id of the one that stays. */
  merged: { gone: FeedRow; keptId: string }[];
  /** In the bank's order. */
  alerts: FeedRow[];
}

/** `drafts` are in the order of arrival. */
export async function planOf(drafts: Iterable<Draft>, { lastArrival, newId, now }: Numbering): Promise<LedgerPlan> {
  const plan: LedgerPlan = { added: [], changed: [], changedColumns: new Set(), merged: [], alerts: [] };
  const arrived: FeedRow[] = [];
  await eachInTurns(drafts, ({ row, stored }) => {
    if (!stored) return void (row.arrival = lastArrival + arrived.push(row));
    const differing = FEED_COLUMNS.filter((column) => row[column] !== stored[column]);
    if (differing.length) plan.changed.push({ stored, row });
    for (const column of differing) plan.changedColumns.add(column);
  });
  const byDay = groupBy(arrived, ({ date }) => date);
  plan.added = [...byDay.keys()].sort().flatMap((date) => byDay.get(date) ?? []);
  await eachInTurns(plan.added, (row) => {
    row.id = newId();
    row.provider_txn_id ||= row.id;
    row.created_at = now;
  });
  return plan;
}
