// The member's own word on whether two accounts, or two logins, are one. Saying it twice changes nothing more.
import type { JoinPreview } from '../../core/accounts/api';
import { whyNotJoinable } from '../../core/accounts/joining';
import { isAnyOf } from '../db/portable';
import type { AccountRow } from '../db/tables/ledger';
import { conflict, notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { isInList, mayReplace } from '../members/doubts';
import { followLedger } from '../members/following';
import { accountOf, readHoldingRows } from '../members/holdings';
import { type MemberView, viewOf } from '../members/readMember';
import { findAccount, ownAccount, saveAccount } from './accountStore';
import { joinAccounts, readAndPlanJoin } from './joinAccounts';
import { replaceLogin } from './logins';
import { type AccountPair, pairsWithinOneLogin } from './recognising';

function byAge(one: AccountRow, other: AccountRow): AccountPair {
  const isOlder = one.appeared_at === other.appeared_at ? one.id < other.id : one.appeared_at < other.appeared_at;
  return isOlder ? { older: one, newer: other } : { older: other, newer: one };
}

function assertJoinable({ older, newer }: AccountPair, { institutions }: MemberView): void {
  const whyNot = whyNotJoinable(accountOf(older), accountOf(newer), institutions);
  if (whyNot) throw conflict(whyNot);
}

export async function previewJoin(view: MemberView, id: string, otherId: string): Promise<JoinPreview> {
  const { tx, member, today } = view;
  const pair = byAge(await ownAccount(tx, member.id, id), await ownAccount(tx, member.id, otherId));
  assertJoinable(pair, view);
  const { account, merged } = await readAndPlanJoin(tx, today, pair);
  const { total } = await tx
    .selectFrom('transactions')
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .where(isAnyOf(tx, 'account_id', [pair.older.id, pair.newer.id]))
    .executeTakeFirstOrThrow();
  return { account: accountOf(account), transactionCount: total - merged.length, repeatedCount: merged.length };
}

export async function answerAboutAccounts(change: MemberChange, ids: [string, string], same: boolean): Promise<void> {
  const { tx, member } = change;
  const [one, other] = [await findAccount(tx, member.id, ids[0]), await findAccount(tx, member.id, ids[1])];
  if (!one && !other) throw notFound('account');
  // Joining them left only one.
  if (!one || !other) return;
  const pair = byAge(one, other);
  const { older, newer } = pair;
  if (same) {
    assertJoinable(pair, await viewOf(change));
    await joinAccounts(change, pair);
  } else if (!isInList(newer.apart_from, older.id)) {
    const existing = (await readHoldingRows(tx, member.id)).accounts.filter(({ id }) => isInList(newer.apart_from, id));
    await saveAccount(tx, newer, { ...newer, apart_from: [...existing, older].map(({ id }) => id).join(' ') });
  }
  await followLedger(change, { reshaped: same });
}

export async function answerAboutLogins(change: MemberChange, ids: [string, string], same: boolean): Promise<void> {
  const { tx, member } = change;
  const { logins, accounts } = await readHoldingRows(tx, member.id);
  const [newer, older] = ids.map((id) => logins.find((login) => login.id === id));
  if (!newer && !older) throw notFound('bank');
  if (!newer || !older || !mayReplace(newer, older)) return;

  if (same) {
    for (const pair of pairsWithinOneLogin(accounts, older.id, newer.id)) await joinAccounts(change, pair, true);
    await replaceLogin(change, older, newer.id);
    // A sync under the id that has gone can no longer save.
    await tx
      .updateTable('institutions')
      .set({ lease_id: null, leased_until: null })
      .where('id', '=', older.id)
      .execute();
  } else {
    const others = newer.may_replace.split(' ').filter((id) => id !== older.id);
    await tx
      .updateTable('institutions')
      .set({ may_replace: others.join(' ') })
      .where('id', '=', newer.id)
      .execute();
  }
  await followLedger(change, { reshaped: same });
}
