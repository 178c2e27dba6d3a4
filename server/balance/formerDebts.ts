// A card that was being paid down when its bank was removed still is, if it comes back to the bill that paid it.
import { canResume, type CarriedDebt } from '../../core/balance/carriedDebt';
import { billsOf } from '../bills/formerLinks';
import { isAnyOf } from '../db/portable';
import type { MemberChange } from '../members/changeMember';
import type { ChangeInView, Erasure } from '../members/following';
import { viewOf } from '../members/readMember';
import { payDownOf, saveDebt } from './carriedDebt';

export async function rememberDebts(change: MemberChange, { accountIds }: Erasure): Promise<void> {
  const { tx, today } = change;
  const cards = await tx
    .selectFrom('card_debts')
    .innerJoin('accounts', 'accounts.id', 'account_id')
    .select(['account_id', 'carried_cents', 'pay_down'])
    .where(isAnyOf(tx, 'account_id', accountIds))
    .execute();
  for (const { account_id, carried_cents: carriedCents, pay_down } of cards) {
    const payDown = payDownOf(pay_down);
    if (carriedCents === null || !payDown) continue;
    // The card's history will come again, and the debt already holds all of it until today.
    const debt: CarriedDebt = { carriedCents, payDown: { ...payDown, since: today, falls: [] } };
    await billsOf(change)
      .set({ former_debt: JSON.stringify(debt) })
      .where('pays_card_id', '=', account_id)
      .execute();
  }
}

/** Gives the change with its accounts as they then stand. */
export async function restoreDebts(change: ChangeInView): Promise<ChangeInView> {
  const { tx, member, today } = change;
  const bills = await tx
    .selectFrom('bills')
    .select(['id', 'pays_card_id', 'former_debt'])
    .where('member_id', '=', member.id)
    .where('pays_card_id', 'is not', null)
    .where('former_debt', 'is not', null)
    .$narrowType<{ pays_card_id: string; former_debt: string }>()
    .execute();
  for (const { id, pays_card_id, former_debt } of bills) {
    const debt = JSON.parse(former_debt) as CarriedDebt;
    if (canResume(debt, today)) await saveDebt(tx, member.id, pays_card_id, debt);
    await billsOf(change).set({ former_debt: null }).where('id', '=', id).execute();
  }
  return bills.length ? { ...change, ...(await viewOf(change)) } : change;
}
