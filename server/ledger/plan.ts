// From drafts to what must be written. Pure.
import { byPosition, type Draft, FEED_COLUMNS, type FeedRow } from './drafts';
import { queuesOf } from './pairing';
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

export async function planOf(drafts: Iterable<Draft>, { lastArrival, newId, now }: Numbering): Promise<LedgerPlan> {
  const plan: LedgerPlan = { added: [], changed: [], changedColumns: new Set(), merged: [], alerts: [] };
  const arrived: Draft[] = [];
  await eachInTurns(drafts, (draft) => {
    const { row, stored } = draft;
    if (!stored) return void arrived.push(draft);
    const differing = FEED_COLUMNS.filter((column) => row[column] !== stored[column]);
    if (differing.length) plan.changed.push({ stored, row });
    for (const column of differing) plan.changedColumns.add(column);
  });
  await eachInTurns(arrived.sort(byPosition), ({ row }, index) => (row.arrival = lastArrival + index + 1));
  const byDay = await queuesOf(arrived, ({ row }) => row.date);
  for (const date of [...byDay.keys()].sort()) {
    await eachInTurns(byDay.get(date)?.reverse() ?? [], ({ row }) => plan.added.push(row));
  }
  await eachInTurns(plan.added, (row) => {
    row.id = newId();
    row.provider_txn_id ||= row.id;
    row.created_at = now;
  });
  return plan;
}
