// Home offers paying down once for each card, when it is charged interest.
import { shiftDay } from '../../core/days';
import type { Movement } from '../../core/movements/api';
import { readsAsInterest } from '../../core/movements/kinds';
import { notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import type { ChangeInView } from '../members/following';

/** An older charge says little about how the card is paid now. */
const RECENT_DAYS = 40;

export async function noteInterest(change: ChangeInView, movements: readonly Movement[]): Promise<void> {
  const { tx, member, today, liveAccounts } = change;
  const from = shiftDay(today, -RECENT_DAYS);
  const recent = movements.filter(({ date }) => date >= from);
  for (const card of liveAccounts.filter(({ type, carriedCents }) => type === 'creditCard' && carriedCents === null)) {
    const charge = recent.findLast(
      (movement) => movement.accountId === card.id && movement.amountCents < 0 && readsAsInterest(movement),
    );
    if (!charge) continue;
    await tx
      .insertInto('card_debts')
      .values({ account_id: card.id, member_id: member.id, interest_cents: -charge.amountCents })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function declineOffer({ tx, member }: MemberChange, cardId: string): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('card_debts')
    .set({ interest_cents: null })
    .where('account_id', '=', cardId)
    .where('member_id', '=', member.id)
    .executeTakeFirst();
  if (!numUpdatedRows) throw notFound('offer');
}
