import { shiftDay } from '../../core/days';
import { foldText } from '../../core/text';
import { isAnyOf } from '../db/portable';
import type { MemberChange } from '../members/changeMember';
import { saveMergedIds } from '../transactions/mergedIds';
import { deleteTransactions } from './erasing';
import type { LedgerPlan } from './plan';
import { slicesInTurns } from './turns';

/** Joining two accounts can merge a whole history, and no one writes on its far end while offline. */
const DAYS_OF_MERGED_IDS = 180;

/** Moves all that hangs on the accounts and transactions that go to those that stay, and deletes those transactions. */
export async function mergeRecords(
  change: MemberChange,
  accounts: ReadonlyMap<string, string>,
  merged: LedgerPlan['merged'],
): Promise<void> {
  const transactions = new Map(merged.map(({ gone, keptId }) => [gone.id, keptId]));
  for (const follower of change.installation.followers) {
    await follower.beforeMerger?.(change, { accounts, transactions });
  }
  if (!transactions.size) return;
  await joinNotes(change, transactions);
  await keepMergedIds(change, merged);
  await deleteTransactions(change.tx, [...transactions.keys()]);
}

async function keepMergedIds({ tx, member, today }: MemberChange, merged: LedgerPlan['merged']): Promise<void> {
  const from = shiftDay(today, -DAYS_OF_MERGED_IDS);
  const pairs = merged.filter(({ gone }) => gone.date >= from).map(({ gone, keptId }) => [gone.id, keptId] as const);
  await slicesInTurns(pairs, (some) => saveMergedIds(tx, member.id, some));
}

async function joinNotes({ tx, member }: MemberChange, keptIdOf: ReadonlyMap<string, string>): Promise<void> {
  const noted = tx.selectFrom('transactions').where('member_id', '=', member.id).where('note_folded', 'is not', null);
  const ids = (await noted.select('id').execute()).map(({ id }) => id);
  for (const goneId of ids) {
    const keptId = keptIdOf.get(goneId);
    if (!keptId) continue;
    const pair = tx.selectFrom('transactions').select(['id', 'note']);
    const rows = await pair.where(isAnyOf(tx, 'id', [keptId, goneId])).execute();
    const [kept = '', gone = ''] = [keptId, goneId].map((id) => rows.find((row) => row.id === id)?.note ?? '');
    const note = kept.includes(gone) ? kept : `${kept}\n${gone}`.trimStart();
    await tx
      .updateTable('transactions')
      .set({ note, note_folded: foldText(note) })
      .where('id', '=', keptId)
      .execute();
  }
}
