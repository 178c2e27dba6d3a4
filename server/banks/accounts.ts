import type { Account } from '../../core/accounts/api';
import { isSpendingType, whyNotCountable } from '../../core/accounts/counting';
import { toFlag } from '../db/columns';
import { invalid, notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { accountOf } from '../members/holdings';
import { balanceOf } from './balances';

type AccountChange = Partial<Pick<Account, 'type' | 'includedInSmartBalance' | 'alertsMuted'>>;

export async function changeAccount(change: MemberChange, id: string, wanted: AccountChange): Promise<Account> {
  const { tx, member } = change;
  const accounts = tx.selectFrom('accounts').selectAll().where('member_id', '=', member.id);
  const stored = await accounts.where('id', '=', id).executeTakeFirst();
  if (!stored) throw notFound('account');

  const account = { ...accountOf(stored), ...wanted };
  const { type } = account;
  if (account.foreign && type !== stored.type) {
    throw invalid({ type: 'This account isn’t in US dollars, so its type stays as it is.' });
  }
  const whyNot = wanted.includedInSmartBalance && whyNotCountable(account);
  if (whyNot) throw invalid({ includedInSmartBalance: `${whyNot}.` });

  const row = await tx
    .updateTable('accounts')
    .set({
      type,
      type_chosen: wanted.type ? 1 : stored.type_chosen,
      balance_cents: type === stored.type ? stored.balance_cents : balanceOf({ ...stored, type }),
      included: toFlag(account.includedInSmartBalance && isSpendingType(type)),
      alerts_muted: toFlag(account.alertsMuted),
      updated_at: Date.now(),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return accountOf(row);
}
