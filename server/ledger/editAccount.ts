import type { Account, AccountChange } from '../../core/accounts/api';
import { isSpendingType, whyNotCountable } from '../../core/accounts/counting';
import { singleLine } from '../../core/text';
import { setCarriedDebt } from '../balance/carriedDebt';
import { toFlag } from '../db/columns';
import { isAnyOf } from '../db/portable';
import type { AccountRow } from '../db/tables/ledger';
import { invalid, notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { followLedger } from '../members/following';
import { accountOf, readHoldings } from '../members/holdings';
import { ownAccount, saveAccount } from './accountStore';
import { withBalance } from './balances';
import { withTypedBalance } from './keptAccounts';

const FROM_THE_BANK = 'This comes from your bank, so it can’t be changed here.';

function refuseWhatCannotBe(stored: AccountRow, wanted: AccountChange): void {
  const account = { ...accountOf(stored), type: wanted.type ?? stored.type };
  const problems: Record<string, string> = {};
  const whyNot = wanted.includedInSmartBalance && whyNotCountable(account);
  if (account.foreign && account.type !== stored.type) {
    problems.type = 'This account isn’t in US dollars, so its type stays as it is.';
  }
  if (whyNot) problems.includedInSmartBalance = `${whyNot}.`;
  if (typeof wanted.carriedCents === 'number' && account.type !== 'creditCard') {
    problems.carriedCents = 'Only a card can carry a debt.';
  }
  for (const field of ['balanceCents', 'name'] as const) {
    if (wanted[field] !== undefined && !account.keptByHand) problems[field] = FROM_THE_BANK;
  }
  if (Object.keys(problems).length) throw invalid(problems);
}

export async function changeAccount(change: MemberChange, id: string, wanted: AccountChange): Promise<Account> {
  const { tx, member, installation } = change;
  const stored = await ownAccount(tx, member.id, id);
  refuseWhatCannotBe(stored, wanted);

  const { type = stored.type, name = stored.name, balanceCents, carriedCents } = wanted;
  const { includedInSmartBalance = stored.included === 1, alertsMuted = stored.alerts_muted === 1 } = wanted;
  const row = withBalance({
    ...stored,
    name: singleLine(name),
    type,
    type_chosen: wanted.type ? 1 : stored.type_chosen,
    included: toFlag(includedInSmartBalance && isSpendingType(type)),
    alerts_muted: toFlag(alertsMuted),
  });
  // What was typed as a balance is a debt once the account is a card, also when a statement builds on it.
  if (type === 'creditCard' && !row.debt && row.typed_cents) row.typed_cents = -Math.abs(row.typed_cents);
  await saveAccount(tx, stored, balanceCents === undefined ? row : withTypedBalance(change, row, balanceCents));
  if (carriedCents !== undefined) await setCarriedDebt(change, stored.id, carriedCents);
  await followLedger(change, { reshaped: type !== stored.type });

  const account = (await readHoldings(tx, member.id, installation)).accounts.find((each) => each.id === stored.id);
  if (!account) throw notFound('account');
  return account;
}

/** The member has been shown these accounts' types. */
export async function confirmAccounts({ tx, member }: MemberChange, ids: readonly string[]): Promise<void> {
  const own = tx.updateTable('accounts').set({ unconfirmed: 0 }).where('member_id', '=', member.id);
  await own.where(isAnyOf(tx, 'id', ids)).execute();
}
