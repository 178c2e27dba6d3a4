import type { Account } from '../../core/accounts/api';
import { cardBillFields } from '../../core/balance/formulaChoices';
import type { CardPlan } from '../../core/balance/schemas';
import { adding, editing } from '../bills/editing';
import { readBills } from '../bills/reading';
import { reviseWithin } from '../bills/revising';
import { invalid, notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import { readHoldings } from '../members/holdings';
import { setCarriedDebt } from './carriedDebt';

async function savePayment(
  change: MemberChange,
  card: Account,
  accounts: readonly Account[],
  { billId, ...fields }: NonNullable<CardPlan['payment']>,
): Promise<void> {
  const bill = (await readBills(change.tx, change.member.id)).find(({ id }) => id === billId);
  if (bill) return reviseWithin(change, editing(billId, { ...fields, paysCardId: card.id }));
  const { amountCents, dueDay } = fields;
  if (!amountCents || !dueDay) throw invalid({ cards: `Give the payment for ${card.name} an amount and a due day.` });
  return reviseWithin(change, adding(billId, { amountCents, dueDay, ...cardBillFields(card, accounts) }));
}

/** How each card is paid, with the bill that pays one down. */
export async function saveCardPlans(change: MemberChange, plans: readonly CardPlan[]): Promise<void> {
  if (!plans.length) return;
  const { liveAccounts } = await readHoldings(change.tx, change.member.id, change.installation);
  for (const { id, carriedCents, payment } of plans) {
    const card = liveAccounts.find((account) => account.id === id);
    if (!card) throw notFound('account');
    if (card.type !== 'creditCard') throw invalid({ cards: `${card.name} isn’t a card, so it can’t be paid down.` });
    if (payment) await savePayment(change, card, liveAccounts, payment);
    if (carriedCents !== undefined) await setCarriedDebt(change, id, carriedCents);
  }
}
