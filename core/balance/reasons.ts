// Why the number has moved since the member last looked. The reasons add up to the change, to the cent.
import { diariesOf, entryOn, type OccurrenceState } from '../bills/calendar';
import type { Day } from '../days';
import { sumCents } from '../money';
import type { Movement } from '../movements/api';
import { readsAsCardPayment, readsAsFee } from '../movements/kinds';
import type { DatedLedger } from './formulaChoices';
import { type BillTerm, type Look, lookAt, underFormulaOf } from './looks';
import { smartBalanceOf } from './smartBalance';

export interface NewMovement extends Movement {
  transferId?: string | null;
}

type MovementCause = 'purchases' | 'moneyIn' | 'transfers' | 'cardPayments' | 'interest';
type BillCause =
  | 'paid'
  | 'partPaid'
  | 'paidDown'
  | 'unpaid'
  | 'inView'
  | 'added'
  | 'removed'
  | 'price'
  | 'spread'
  | 'waiting'
  | 'dropped';

export interface BillReason {
  cause: BillCause;
  cents: number;
  name: string;
  dueDate: Day;
  paysCard: boolean;
  /** What was set aside and what was paid or, for a price, the bill's amount then and now. */
  fromCents: number;
  toCents: number;
}

export type Reason =
  | BillReason
  | { cause: MovementCause; cents: number; movements: NewMovement[] }
  | { cause: 'accountIn' | 'accountOut'; cents: number; name: string }
  | { cause: 'keptBack' | 'formula' | 'balances'; cents: number };

const termsOf = ({ bills }: Look): Map<string, BillTerm> =>
  new Map(bills.map((term) => [`${term.billId} ${term.dueDate}`, term]));
const netOf = (movements: readonly Movement[]): number => sumCents(movements, ({ amountCents }) => amountCents);

function billCause(
  then: BillTerm | undefined,
  now: BillTerm | undefined,
  known: boolean,
  state?: OccurrenceState,
): BillCause {
  const paidMore = (now?.paidCents ?? 0) > (then?.paidCents ?? 0);
  if (state === 'paid' && (paidMore || then?.heldCents)) return 'paid';
  if (paidMore && known) return 'partPaid';
  if (!now) return state === undefined ? 'removed' : state === 'waiting' ? 'waiting' : 'dropped';
  if (then && (now.paidCents < then.paidCents || !then.heldCents)) return 'unpaid';
  if (!known) return 'added';
  if (then && then.billCents !== now.billCents) return 'price';
  return now.spreading ? 'spread' : 'inView';
}

/** A payment is told with its bill, so that one that was planned moves nothing. Those told are taken from `untold`. */
function billReasons(then: Look, now: Look, ledger: DatedLedger, untold: Map<string, NewMovement>): BillReason[] {
  const [before, after] = [termsOf(then), termsOf(now)];
  const diaries = new Map(diariesOf(ledger).map((diary) => [diary.bill.id, diary]));
  const reasons = new Map<string, BillReason>();
  for (const [key, { billId, dueDate, name }] of new Map([...before, ...after])) {
    const [was, is, diary] = [before.get(key), after.get(key), diaries.get(billId)];
    const entry = diary && entryOn(diary, dueDate, ledger.today);
    const cause = billCause(was, is, billId in then.switches, entry?.state);
    const payments =
      cause === 'paid' || cause === 'partPaid'
        ? (entry?.payments ?? []).flatMap(({ id }) => untold.get(id ?? '') ?? [])
        : [];
    const releasedCents = (was?.heldCents ?? 0) - (is?.heldCents ?? 0);
    const paysCard = Boolean(entry?.bill.paysCardId);
    if (!releasedCents && (!payments.length || paysCard)) continue;
    for (const { id } of payments) untold.delete(id);

    const [fromCents, toCents] =
      cause === 'price' ? [was?.billCents ?? 0, is?.billCents ?? 0] : [releasedCents, 0 - netOf(payments)];
    const reason = reasons.get(`${billId} ${cause}`) ?? {
      cause,
      name,
      dueDate,
      paysCard,
      cents: 0,
      fromCents: 0,
      toCents: 0,
    };
    const kept = cause === 'price' ? { fromCents: 0, toCents: 0 } : reason;
    reasons.set(`${billId} ${cause}`, {
      ...reason,
      cents: reason.cents + releasedCents + netOf(payments),
      fromCents: kept.fromCents + fromCents,
      toCents: kept.toCents + toCents,
    });
  }
  return [...reasons.values()];
}

function billPayments({ occurrences }: DatedLedger): Movement[] {
  return occurrences.flatMap(({ paidBy }) =>
    paidBy?.id && paidBy.accountId ? [{ ...paidBy, id: paidBy.id, accountId: paidBy.accountId }] : [],
  );
}

function movementCause(movement: NewMovement, { accounts }: DatedLedger): MovementCause {
  const account = accounts.find(({ id }) => id === movement.accountId);
  const onCard = account?.type === 'creditCard';
  const moneyIn = movement.amountCents > 0;
  if (onCard && account.carriedCents !== null && readsAsFee(movement)) return 'interest';
  if (onCard === moneyIn && (readsAsCardPayment(movement) || (onCard && movement.transferId))) return 'cardPayments';
  if (movement.transferId) return 'transfers';
  return moneyIn ? 'moneyIn' : 'purchases';
}

/** `cardCents` is how the cards' carried debt and the payments on their way have moved the number. */
function movementReasons(movements: NewMovement[], ledger: DatedLedger, cardCents: number): Reason[] {
  const causes = new Map(movements.map((movement) => [movement.id, movementCause(movement, ledger)]));
  const causeOf = ({ id, transferId }: NewMovement): MovementCause | undefined =>
    causes.get(transferId ?? '') === 'cardPayments' ? 'cardPayments' : causes.get(id);
  const interestCents = netOf(movements.filter((movement) => causeOf(movement) === 'interest'));
  const offsets = { interest: -interestCents, cardPayments: cardCents + interestCents };
  return (['purchases', 'moneyIn', 'transfers', 'cardPayments', 'interest'] as const).flatMap((cause) => {
    const theirs = movements.filter((movement) => causeOf(movement) === cause);
    const cents = netOf(theirs) + (cause === 'interest' || cause === 'cardPayments' ? offsets[cause] : 0);
    const worthTelling = cents || theirs.some(({ amountCents }) => amountCents < 0);
    return worthTelling ? [{ cause, cents, movements: theirs }] : [];
  });
}

/** A payment above a card's bill also clears new spending. Told apart, the two would be large and opposite. */
function withCardSideJoined(moves: Reason[], bills: BillReason[]): Reason[] {
  const cardSide = moves.find(({ cause, cents }) => cause === 'cardPayments' && cents > 0);
  const bill = bills.find(({ cause, paysCard, cents }) => cause === 'paid' && paysCard && cents < 0);
  if (!cardSide || !bill) return [...moves, ...bills];
  const joined: Reason = { ...bill, cause: 'paidDown', cents: bill.cents + cardSide.cents };
  return [...moves.filter((move) => move !== cardSide), ...bills.map((each) => (each === bill ? joined : each))];
}

/**
 * `arrived` holds the transactions since then, or is null while they cannot be fetched. What they leave unexplained,
 * such as a tip or a balance that was typed, is a reason of its own.
 */
export function reasonsSince(
  then: Look,
  ledger: DatedLedger,
  totalCents: number,
  arrived: NewMovement[] | null,
): Reason[] {
  const unchanged = underFormulaOf(then, ledger);
  const picture = smartBalanceOf(unchanged, ledger.today);
  if (!picture) return [{ cause: 'formula', cents: totalCents - then.totalCents }];
  const now = lookAt(unchanged, picture, then.lastArrival);

  const termThen = new Map(then.accounts.map((term) => [term.id, term]));
  const lasting = now.accounts.filter(({ id }) => termThen.has(id));
  const lasts = (accountId: string): boolean => lasting.some(({ id }) => id === accountId);
  const beyondBalance = (terms: Look['accounts']): number =>
    sumCents(terms, ({ id, cents, wholeCents }) => (lasts(id) ? cents - wholeCents : 0));

  const untold = new Map(
    (arrived ?? billPayments(ledger)).filter(({ accountId }) => lasts(accountId)).map((each) => [each.id, each]),
  );
  const bills = billReasons(then, now, ledger, untold);
  const sums: Reason[] = [
    { cause: 'keptBack', cents: then.keptBackCents - now.keptBackCents },
    ...now.accounts
      .filter(({ id }) => !lasts(id))
      .map(({ name, cents }) => ({ cause: 'accountIn' as const, name, cents })),
    ...then.accounts
      .filter(({ id }) => !lasts(id))
      .map(({ name, cents }) => ({ cause: 'accountOut' as const, name, cents: -cents })),
    { cause: 'formula', cents: totalCents - now.totalCents },
  ];
  const cardCents = beyondBalance(now.accounts) - beyondBalance(then.accounts);
  const moves = arrived ? movementReasons([...untold.values()], ledger, cardCents) : [];
  const told = [...withCardSideJoined(moves, bills), ...sums.filter(({ cents }) => cents)];
  const restCents = totalCents - then.totalCents - sumCents(told, ({ cents }) => cents);
  // Those that moved nothing are a reassurance, and come last.
  const all: Reason[] = restCents ? [...told, { cause: 'balances', cents: restCents }] : told;
  return [...all.filter(({ cents }) => cents), ...all.filter(({ cents }) => !cents)];
}
