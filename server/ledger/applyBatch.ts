// The one way in for transactions: read what could be touched, plan with no I/O, save, and let the rest follow.
import { shiftDay } from '../../core/days';
import { newId } from '../db/ids';
import type { Db, Row } from '../db/tables';
import type { MemberChange } from '../members/changeMember';
import { todayOf } from '../members/clock';
import { followLedger } from '../members/following';
import { settingsOf } from '../members/memberRows';
import { saveAccount } from './accountStore';
import { movedBy, withBalance } from './balances';
import type { Batch, FeedBatch, FileBatch, Placed } from './batch';
import { readAccountDays, readCandidates } from './candidates';
import { spanOf } from './charges';
import { POSTING_DAYS } from './holds';
import type { LedgerPlan, Numbering } from './plan';
import { type FeedPlan, planFeed } from './planFeed';
import { planFile } from './planFile';
import { newsOf, savePlan } from './transactionStore';

type Member = Row<'members'>;

interface BatchHooks {
  onProgress?(rowsSaved: number): void;
  /** Runs once the rows are saved, for what must be in place before bills, flags and alerts follow. */
  beforeFollowing?(placed: Placed[]): Promise<unknown>;
}

const numberingFor = (member: Member): Numbering => ({ lastArrival: member.last_arrival, newId, now: Date.now() });

async function readAndPlanFile(
  db: Db,
  member: Member,
  batch: FileBatch,
): Promise<{ plan: LedgerPlan; placed: Placed[] }> {
  const span = spanOf(batch.rows);
  const reach = POSTING_DAYS.after;
  const near = span && { from: shiftDay(span.from, -reach), through: shiftDay(span.through, reach) };
  return planFile(batch, near ? await readAccountDays(db, batch.account, near) : [], numberingFor(member));
}

async function readAndPlanFeed(db: Db, member: Member, batch: FeedBatch): Promise<FeedPlan> {
  const stored = member.last_arrival > 0 ? await readCandidates(db, batch) : [];
  return planFeed({ ...batch, ...numberingFor(member), stored, settings: settingsOf(member) });
}

/** What each row would become. It only reads, and the ids of rows that it would add mean nothing. */
export const previewBatch = async (db: Db, member: Member, batch: FileBatch): Promise<Placed[]> =>
  (await readAndPlanFile(db, member, batch)).placed;

/** Gives what each of a file's rows became, in order. A feed's rows have ids of their own, so for one it gives none. */
export async function applyBatch(change: MemberChange, batch: Batch, hooks: BatchHooks = {}): Promise<Placed[]> {
  const { plan, placed } =
    batch.source === 'file'
      ? await readAndPlanFile(change.tx, change.member, batch)
      : { plan: await planAndBalanceFeed(change, batch), placed: [] };
  await savePlan(change, plan, hooks.onProgress);
  await hooks.beforeFollowing?.(placed);
  const news = await newsOf(plan, change.today);
  await followLedger(change, { ...news, reshaped: news.reshaped || (batch.source === 'feed' && batch.reshaped) });
  return placed;
}

/** A feed's balances depend on its holds and, where the bank gave none, on all that it moved. */
async function planAndBalanceFeed({ tx, member }: MemberChange, batch: FeedBatch): Promise<FeedPlan> {
  const plan = await readAndPlanFeed(tx, member, batch);
  for (const account of batch.accounts) {
    const held_cents = plan.heldCents.get(account.id) ?? 0;
    const isStale = !batch.freshIds.has(account.id) && account.balance_at !== null;
    const reading = isStale ? movedBy(account, todayOf(member, account.balance_at ?? 0), plan) : { held_cents };
    const quiet_through = batch.historyComplete ? null : account.quiet_through;
    await saveAccount(tx, account, withBalance({ ...account, ...reading, quiet_through }));
  }
  return plan;
}
