// The one way in for transactions: plan, save, and let the rest follow.
import type { MemberChange } from '../members/changeMember';
import { todayOf } from '../members/clock';
import { followLedger } from '../members/following';
import { saveAccount } from './accountStore';
import { movedBy, withBalance } from './balances';
import type { Batch, FeedBatch, Placed } from './batch';
import { assertAsExpected, type DoneAhead } from './doneAhead';
import { noteErasure } from './erasing';
import { planBatch } from './planBatch';
import type { FeedPlan } from './planFeed';
import { newsOf, savePlan } from './transactionStore';

interface Applying {
  ahead?: DoneAhead;
  onProgress?(rowsSaved: number): void;
  /** Runs once the rows are saved, for what must be in place before bills, flags and alerts follow. */
  beforeFollowing?(placed: Placed[]): Promise<unknown>;
}

export async function applyBatch(change: MemberChange, batch: Batch, applying: Applying = {}): Promise<Placed[]> {
  const { ahead, onProgress } = applying;
  if (ahead) assertAsExpected(batch, ahead);
  if (change.member.erasure) await noteErasure(change, null);
  const plan = ahead?.plan ?? (await planBatch(change.tx, change.member, batch));
  if (batch.source === 'feed') await saveBalances(change, batch, plan);
  await savePlan(change, plan, ahead?.rowsWritten, onProgress);
  await applying.beforeFollowing?.(plan.placed);
  const news = ahead?.news ?? (await newsOf(plan, change.today));
  await followLedger(change, { ...news, reshaped: news.reshaped || (batch.source === 'feed' && batch.reshaped) });
  return plan.placed;
}

/** A feed's balances depend on its holds and, where the bank gave none, on all that it moved. */
async function saveBalances({ tx, member }: MemberChange, batch: FeedBatch, plan: FeedPlan): Promise<void> {
  for (const account of batch.accounts) {
    const held_cents = plan.heldCents.get(account.id) ?? 0;
    const isStale = !batch.freshIds.has(account.id) && account.balance_at !== null;
    const reading = isStale ? movedBy(account, todayOf(member, account.balance_at ?? 0), plan) : { held_cents };
    const quiet_through = batch.historyComplete ? null : account.quiet_through;
    await saveAccount(tx, account, withBalance({ ...account, ...reading, quiet_through }));
  }
}
