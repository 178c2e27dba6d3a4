// The debt that is carried on a card that is being paid down.
import type { Account } from '../../core/accounts/api';
import type { CardDebt } from '../../core/balance/api';
import { readsAsReversal } from '../../core/balance/cardPayments';
import { owedOn } from '../../core/balance/cards';
import {
  type CardFacts,
  type CarriedDebt,
  followDebt,
  newlyPaid,
  type PayDown,
  type PlannedPayment,
  startPayingDown,
} from '../../core/balance/carriedDebt';
import { sumCents } from '../../core/money';
import { readsAsInterest, readsAsFee } from '../../core/movements/kinds';
import { type CardBillPayment, readBills, readCardBillPayments } from '../bills/reading';
import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { MemberChange } from '../members/changeMember';
import type { ChangeInView, LedgerEntry, LedgerNews, Merger } from '../members/following';
import type { MemberView } from '../members/readMember';
import { type CardTrace, readSettlingPayments } from './cardPayments';

const readRows = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('card_debts').selectAll().where('member_id', '=', memberId).orderBy('account_id'),
);

export const payDownOf = (json: string | null | undefined): PayDown | null =>
  json ? (JSON.parse(json) as PayDown) : null;

export async function readCardDebts({ tx, member }: MemberView): Promise<CardDebt[]> {
  return (await readRows(tx, { memberId: member.id })).map((row) => ({
    cardId: row.account_id,
    startCents: payDownOf(row.pay_down)?.startCents ?? null,
    interestCents: row.interest_cents,
  }));
}

/** Either choice also answers Home's offer. */
export async function saveDebt(tx: Db, memberId: string, cardId: string, debt: CarriedDebt | null): Promise<void> {
  const columns = { pay_down: debt && JSON.stringify(debt.payDown), interest_cents: null };
  await tx
    .updateTable('accounts')
    .set({ carried_cents: debt?.carriedCents ?? null })
    .where('id', '=', cardId)
    .execute();
  await tx
    .insertInto('card_debts')
    .values({ account_id: cardId, member_id: memberId, ...columns })
    .onConflict((conflict) => conflict.column('account_id').doUpdateSet(columns))
    .execute();
}

function plannedFor(cardId: string, billed: readonly CardBillPayment[], trace?: CardTrace): PlannedPayment[] {
  const firstSideOf = (id: string): PlannedPayment['seen'] => {
    const sides = [trace?.movements.find((movement) => movement.id === id), trace?.credits.get(id)];
    return sides.flatMap((side) => side ?? []).sort((one, other) => one.arrival - other.arrival)[0] ?? null;
  };
  return billed
    .filter((payment) => payment.cardId === cardId)
    .map(({ billId, dueDate, billCents, paidCents, transactionIds }) => {
      const paymentId = transactionIds.at(-1) ?? null;
      return { billId, dueDate, paymentId, billCents, paidCents, seen: firstSideOf(paymentId ?? '') };
    });
}

/** Null is a card that is paid in full. The caller has checked that it is one of the member's cards. */
export async function setCarriedDebt(change: MemberChange, cardId: string, cents: number | null): Promise<void> {
  const { tx, member, today } = change;
  if (cents === null) return saveDebt(tx, member.id, cardId, null);
  const planned = plannedFor(cardId, await readCardBillPayments(tx, member.id));
  await saveDebt(tx, member.id, cardId, startPayingDown(cents, { today, lastArrival: member.last_arrival, planned }));
}

/** Positive for interest or a fee, and negative for one that is given back. */
function chargeOf(entry: LedgerEntry): number {
  const asOutflow = { ...entry, amountCents: -Math.abs(entry.amountCents) };
  return !entry.released && (readsAsFee(asOutflow) || readsAsInterest(entry)) ? -entry.amountCents : 0;
}

function chargesIn({ added, changed, alerting }: LedgerNews, card: Account, { since }: PayDown): number {
  const fresh = new Set(alerting.map(({ id }) => id));
  // History that arrives late is in the balance already.
  const counts = ({ id, accountId, date }: LedgerEntry): boolean =>
    accountId === card.id && (date >= since || fresh.has(id));
  const corrected = changed.filter(({ after }) => counts(after));
  return (
    sumCents(added.filter(counts), chargeOf) +
    sumCents(corrected, ({ before, after }) => chargeOf(after) - chargeOf(before))
  );
}

async function reversedIn(
  { added }: LedgerNews,
  card: Account,
  trace: () => Promise<CardTrace>,
): Promise<CardFacts['reversed']> {
  const charges = added.filter((entry) => entry.accountId === card.id && readsAsReversal(entry));
  if (!charges.length) return [];
  const { reversed } = await trace();
  return charges
    .flatMap(({ id }) => reversed.get(id) ?? [])
    .map(({ arrival, amountCents }) => ({ arrival, cents: amountCents }));
}

export async function followCarriedDebts(
  change: ChangeInView,
  news: LedgerNews,
  billed: readonly CardBillPayment[],
  trace: () => Promise<CardTrace>,
): Promise<void> {
  const { tx, member, today } = change;
  const carrying = change.accounts.filter(({ carriedCents }) => carriedCents !== null);
  if (!carrying.length) return;
  const rows = await readRows(tx, { memberId: member.id });
  const bills = await readBills(tx, member.id);
  for (const card of carrying) {
    const carriedCents = card.carriedCents ?? 0;
    const facts = { today, lastArrival: member.last_arrival, planned: plannedFor(card.id, billed) };
    const stored = payDownOf(rows.find(({ account_id }) => account_id === card.id)?.pay_down);
    const before = stored ? { carriedCents, payDown: stored } : startPayingDown(carriedCents, facts);
    const paidAnew = newlyPaid(before.payDown, facts.planned, today).length > 0;
    const after = followDebt(before, {
      ...facts,
      ...(paidAnew && { planned: plannedFor(card.id, billed, await trace()) }),
      billIds: bills.filter(({ paysCardId }) => paysCardId === card.id).map(({ id }) => id),
      owedCents: card.balanceKnown ? owedOn(card, await readSettlingPayments(change), today) : null,
      chargedCents: chargesIn(news, card, before.payDown),
      reversed: await reversedIn(news, card, trace),
    });
    if (card.type !== 'creditCard') await saveDebt(tx, member.id, card.id, null);
    else if (!stored || JSON.stringify(after) !== JSON.stringify(before)) await saveDebt(tx, member.id, card.id, after);
  }
}

/** The card that stays keeps its own choice, and otherwise takes the other's, as it does its carried debt. */
export async function mergeCardDebts({ tx, member }: MemberChange, { accounts }: Merger): Promise<void> {
  if (!accounts.size) return;
  const rows = await readRows(tx, { memberId: member.id });
  for (const going of rows) {
    const keptId = accounts.get(going.account_id);
    const kept = rows.find(({ account_id }) => account_id === keptId);
    if (!keptId || kept?.pay_down || (kept && !going.pay_down)) continue;
    await tx.deleteFrom('card_debts').where('account_id', '=', keptId).execute();
    await tx.updateTable('card_debts').set({ account_id: keptId }).where('account_id', '=', going.account_id).execute();
  }
}
