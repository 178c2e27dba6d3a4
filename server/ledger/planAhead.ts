// SQLite has one writer, so a long batch does all that it can before its transaction begins.
import type { Context } from '../context';
import type { Db, Row } from '../db/tables';
import { changeIfMember, type MemberChange } from '../members/changeMember';
import { findMember } from '../members/readMember';
import type { Batch, BatchPlan } from './batch';
import { FED_ACCOUNT_COLUMNS, FEED_COLUMNS } from './drafts';
import type { LedgerPlan } from './plan';
import { planBatch } from './planBatch';
import { writeRows } from './transactionStore';
import { eachInTurns, ROWS_PER_TRANSACTION, slicesInTurns } from './turns';

/** A shorter batch is planned in a few milliseconds. */
const ROWS_OF_A_LONG_BATCH = 1000;
const MOST_TRIES = 3;

const ID_COLUMNS = ['provider_txn_id', 'hold_txn_id', 'generation'] as const;
const OTHER_COLUMNS = FEED_COLUMNS.filter((column) => !ID_COLUMNS.some((id) => id === column));

export interface PlannedAhead {
  plan: BatchPlan;
  /** What it rests on. */
  revision: number;
  accounts: string;
}

type BatchFor = (db: Db, member: Row<'members'>) => Promise<Batch>;

function accountsOf(batch: Batch): string {
  const accounts = batch.source === 'file' ? [batch.account] : batch.accounts;
  return String(accounts.map((account) => FED_ACCOUNT_COLUMNS.map((column) => account[column])).sort());
}

/** Gives nothing for a short batch, or if the member's records keep changing. `batchFor` gives the batch as it is expected. */
export async function planAhead(
  context: Context,
  memberId: string,
  rowCount: number,
  batchFor: BatchFor,
): Promise<PlannedAhead | undefined> {
  for (let tries = 0; rowCount > ROWS_OF_A_LONG_BATCH && tries < MOST_TRIES; tries++) {
    const db = context.reader.free();
    const [member] = await findMember(db, { memberId });
    if (!member) break;
    const batch = await batchFor(db, member);
    const plan = await planBatch(db, member, batch);
    const revision = await saveNewIds(context, member, plan);
    const [now] = await findMember(db, { memberId });
    if (now?.revision === revision) return { plan, revision, accounts: accountsOf(batch) };
  }
  return undefined;
}

/** The plan, if this is the first change since it was made and the accounts are as it expected. */
export const planIfStillGood = ({ member }: MemberChange, batch: Batch, ahead?: PlannedAhead): BatchPlan | undefined =>
  ahead?.revision === member.revision - 1 && ahead.accounts === accountsOf(batch) ? ahead.plan : undefined;

const isOnlyRenumbered = ({ stored, row }: LedgerPlan['changed'][number]): boolean =>
  row.generation !== stored.generation &&
  !row.pending &&
  OTHER_COLUMNS.every((column) => row[column] === stored[column]);

/**
 * Takes out of the plan, and saves, the rows that only get a new connection's ids. No one can see those, and a sync
 * that is cut off finds the same rows by them. Gives the revision that the member has if nothing else has changed.
 */
async function saveNewIds(context: Context, member: Row<'members'>, plan: LedgerPlan): Promise<number> {
  const [renumbered, others]: [LedgerPlan['changed'], LedgerPlan['changed']] = [[], []];
  await eachInTurns(plan.changed, (each) => (isOnlyRenumbered(each) ? renumbered : others).push(each));
  plan.changed = others;
  let { revision } = member;
  let undisturbed: boolean | undefined = true;
  const save = async (some: LedgerPlan['changed']): Promise<void> => {
    undisturbed &&= await changeIfMember(context, member.id, async (change) => {
      if (change.member.revision !== revision + 1) return false;
      await writeRows(
        change,
        some.map(({ row }) => row),
        ID_COLUMNS,
      );
      revision++;
      return true;
    });
  };
  await slicesInTurns(renumbered, save, ROWS_PER_TRANSACTION);
  return revision;
}
