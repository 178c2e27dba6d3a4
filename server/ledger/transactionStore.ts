import { type Day, shiftDay } from '../../core/days';
import { foldText, remembering } from '../../core/text';
import { insertMany } from '../db/insertMany';
import { type OfMember, prepared } from '../db/prepared';
import type { MemberChange } from '../members/changeMember';
import type { LedgerEntry, LedgerNews } from '../members/following';
import { movementOf } from '../transactions/transactionRows';
import type { FeedRow } from './drafts';
import { mergeRecords } from './merging';
import type { LedgerPlan } from './plan';
import { filterInTurns, mapInTurns, slicesInTurns } from './turns';

const ROWS_PER_WRITE = 500;

const searchable = remembering(foldText);

const noteArrivals = prepared((tx, { memberId, last }: OfMember & { last: number }) =>
  tx.updateTable('members').set({ last_arrival: last }).where('id', '=', memberId),
);

type Column = keyof FeedRow | 'merchant_folded';

/** Adds the rows, or overwrites these columns of those that are there. */
export function writeRows(
  { tx, member }: MemberChange,
  rows: readonly FeedRow[],
  overwriting: readonly Column[],
  onWritten?: (count: number) => void,
): Promise<void> {
  const complete = (row: FeedRow) => {
    const merchant_folded = searchable(row.bank_text ? `${row.merchant} ${row.bank_text}` : row.merchant);
    return Object.assign(row, { member_id: member.id, merchant_folded });
  };
  const write = async (some: FeedRow[]): Promise<void> => {
    await insertMany(tx, 'transactions', some.map(complete), overwriting);
    onWritten?.(some.length);
  };
  return slicesInTurns(rows, write, ROWS_PER_WRITE);
}

/** `onProgress` hears how many rows have been written so far. */
export async function savePlan(
  change: MemberChange,
  plan: LedgerPlan,
  writtenAhead = 0,
  onProgress?: (rows: number) => void,
): Promise<void> {
  const { added, changed, changedColumns, merged } = plan;
  const { tx, member } = change;
  let written = writtenAhead;
  const onWritten = (count: number): void => onProgress?.((written += count));

  if (merged.length) await mergeRecords(change, new Map(), merged);
  // Writing a column rewrites its indexes, even when its value stays.
  const reworded = changedColumns.has('merchant') || changedColumns.has('bank_text');
  const columns: Column[] = reworded ? [...changedColumns, 'merchant_folded'] : [...changedColumns];
  await writeRows(
    change,
    changed.map(({ row }) => row),
    columns,
    onWritten,
  );
  await writeRows(change, added, [], onWritten);
  if (!added.length && !writtenAhead) return;
  member.last_arrival += added.length + writtenAhead;
  await noteArrivals(tx, { memberId: member.id, last: member.last_arrival });
}

const entryOf = (row: FeedRow): LedgerEntry =>
  Object.assign(movementOf(row), {
    pending: row.pending === 1,
    released: row.released_from !== null,
    state: row.state,
  });

const MONEY_COLUMNS = ['amount_cents', 'pending', 'released_from'] as const;
const WORDING_COLUMNS = ['merchant', 'bank_text', 'category', 'date'] as const;
/** Bills and flags for anything older were settled long ago. */
const DAYS_OF_INTEREST = 120;

/** A row that only got a new id is no news, and nor is old history that a new connection words a little differently. */
export async function newsOf(plan: LedgerPlan, today: Day): Promise<Omit<LedgerNews, 'upgraded'>> {
  const { added, changed, alerts, merged } = plan;
  const recentFrom = shiftDay(today, -DAYS_OF_INTEREST);
  const told = await filterInTurns(changed, ({ stored, row }) => {
    const differs = (column: keyof FeedRow): boolean => stored[column] !== row[column];
    const isRetoldHistory = differs('generation') && row.date < recentFrom;
    return MONEY_COLUMNS.some(differs) || (!isRetoldHistory && WORDING_COLUMNS.some(differs));
  });
  return {
    added: await mapInTurns(added, entryOf),
    changed: await mapInTurns(told, ({ stored, row }) => ({ before: entryOf(stored), after: entryOf(row) })),
    alerting: alerts.map(entryOf),
    reshaped: merged.length > 0,
  };
}
