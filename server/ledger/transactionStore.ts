import { type Day, shiftDay } from '../../core/days';
import { foldText, remembering } from '../../core/text';
import { insertMany } from '../db/portable';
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

/** `onProgress` hears how many rows have been written so far. */
export async function savePlan(
  change: MemberChange,
  plan: LedgerPlan,
  onProgress?: (rows: number) => void,
): Promise<void> {
  const { added, changed, changedColumns, merged } = plan;
  const { tx, member } = change;
  const complete = (row: FeedRow) => {
    const merchant_folded = searchable(row.bank_text ? `${row.merchant} ${row.bank_text}` : row.merchant);
    return Object.assign(row, { member_id: member.id, merchant_folded });
  };
  let written = 0;
  const write = (rows: FeedRow[], overwriting: (keyof ReturnType<typeof complete>)[]): Promise<void> =>
    slicesInTurns(
      rows,
      async (some) => {
        await insertMany(tx, 'transactions', some.map(complete), overwriting);
        onProgress?.((written += some.length));
      },
      ROWS_PER_WRITE,
    );

  if (merged.length) await mergeRecords(change, new Map(), merged);
  // Writing a column rewrites its indexes, even when its value stays.
  const reworded = changedColumns.has('merchant') || changedColumns.has('bank_text');
  await write(
    changed.map(({ row }) => row),
    reworded ? [...changedColumns, 'merchant_folded'] : [...changedColumns],
  );
  await write(added, []);
  if (!added.length) return;
  member.last_arrival += added.length;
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
