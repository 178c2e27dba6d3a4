import type { Day } from '../../core/days';
import type { Db } from '../db/tables';
import type { MemberChange } from '../members/changeMember';
import { readHoldingRows } from '../members/holdings';
import { addShares, saveAccount, tidyKeptByHand } from './accountStore';
import { ALL_DAYS, readAccountDays } from './candidates';
import { mergeRecords } from './merging';
import { type JoinPlan, planJoin } from './planJoin';
import type { AccountPair } from './recognising';
import { savePlan } from './transactionStore';

export async function readAndPlanJoin(db: Db, today: Day, pair: AccountPair, takesOver = false): Promise<JoinPlan> {
  const { older, newer } = pair;
  const holdings = await readHoldingRows(db, older.member_id);
  const any = await db.selectFrom('transactions').select('id').where('account_id', '=', newer.id).limit(1).execute();
  const newerRows = any.length ? await readAccountDays(db, newer, ALL_DAYS) : [];
  const olderRows = any.length ? await readAccountDays(db, older, ALL_DAYS) : [];
  return planJoin({ ...pair, holdings, takesOver, newerRows, olderRows, today });
}

/** Follow it with `followLedger`, as reshaped. */
export async function joinAccounts(change: MemberChange, pair: AccountPair, takesOver = false): Promise<JoinPlan> {
  const { tx, member, today } = change;
  const { older, newer } = pair;
  const plan = await readAndPlanJoin(tx, today, pair, takesOver);
  await mergeRecords(change, new Map([[newer.id, older.id]]), plan.merged);
  await savePlan(change, { ...plan, merged: [] });
  await tx.deleteFrom('accounts').where('id', '=', newer.id).execute();
  await saveAccount(tx, older, plan.account);
  await tx.deleteFrom('shared_accounts').where('account_id', '=', older.id).execute();
  await addShares(tx, plan.shares);
  await tidyKeptByHand(tx, member.id);
  return plan;
}
