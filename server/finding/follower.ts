// Keeps what was found current. A long history is looked through just after a change, so that no sync waits for it.
import { billsToJoin, type KeptBill, keepingIds } from '../../core/finding/offers';
import { joinBill } from '../bills/adopting';
import { readBillsPart } from '../bills/snapshotPart';
import type { Context } from '../context';
import { toFlag } from '../db/columns';
import { newId } from '../db/ids';
import type { Row } from '../db/tables';
import { dueRows } from '../jobs/dueRows';
import type { Job } from '../jobs/runner';
import { changeIfMember, type MemberChange } from '../members/changeMember';
import { type ChangeInView, followLedger, type LedgerFollower, type LedgerNews } from '../members/following';
import { viewWithin } from '../members/readMember';
import { askForLook, readFindings, saveLook } from './findings';
import { look, type Look } from './looking';

const LOOK_JOB = 'look for bills';
/** A look through this many takes a few milliseconds. */
const ROWS_LOOKED_AT_ONCE = 900;
/** This many at once are a history, and not a day's news. */
const ROWS_OF_A_HISTORY = 50;
const LOOK_AFTER_MS = 2000;
const MOST_TRIES = 3;
const LEASE_MS = 60_000;

async function joinTypedBills(change: ChangeInView, found: readonly KeptBill[]): Promise<void> {
  if (found.length === 0) return;
  for (const { billId, paymentIds } of billsToJoin(found, await readBillsPart(change))) {
    await joinBill(change, billId, paymentIds);
  }
}

/** Whether the look that this news calls for can wait until after the change. */
async function putOffLook(change: ChangeInView, { added, reshaped, upgraded }: LedgerNews): Promise<boolean> {
  const behind = reshaped || added.length >= ROWS_OF_A_HISTORY;
  const dueAt = Date.now() + (behind ? 0 : LOOK_AFTER_MS);
  const [asked] = await askForLook(change.tx, { memberId: change.member.id, dueAt, behind: toFlag(behind) });
  const putOff = upgraded || (asked?.rows_seen ?? 0) + added.length > ROWS_LOOKED_AT_ONCE;
  if (putOff && behind) change.afterCommit(({ jobs }) => jobs.wake(LOOK_JOB));
  return putOff;
}

async function keep({ tx, member }: MemberChange, found: Look, before: readonly KeptBill[]): Promise<KeptBill[]> {
  const bills = keepingIds(found.bills, before, newId);
  await saveLook(tx, member.id, { ...found, bills });
  return bills;
}

export const findingFollower: LedgerFollower = {
  async follow(change, news) {
    const ledgerChanged = news.added.length + news.changed.length > 0 || news.reshaped;
    if (ledgerChanged && (await putOffLook(change, news))) return;
    const { bills } = await readFindings(change.tx, change.member.id);
    await joinTypedBills(change, ledgerChanged ? await keep(change, await look(change), bills) : bills);
  },
};

/** Takes any look that was put off. It holds no lock while it looks, and starts again if the ledger changes meanwhile. */
export async function catchUp(context: Context, memberId: string): Promise<void> {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const db = context.reader.free();
    const { outdated, changes } = await readFindings(db, memberId);
    if (!outdated) return;
    const found = await look(await viewWithin(db, context, memberId));
    await changeIfMember(context, memberId, async (change) => {
      const now = await readFindings(change.tx, memberId);
      if (!now.outdated || now.changes !== changes) return;
      await keep(change, found, now.bills);
      await followLedger(change);
    });
  }
}

export const lookJob = (context: Context): Job<Row<'findings'>> => ({
  name: LOOK_JOB,
  concurrency: 1,
  ...dueRows(context.db, {
    table: 'findings',
    key: ['member_id'],
    dueAt: 'due_at',
    leaseMs: LEASE_MS,
    longestWaitMs: LEASE_MS,
  }),
  run: ({ member_id }) => catchUp(context, member_id),
});
