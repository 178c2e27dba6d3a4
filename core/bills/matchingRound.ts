// The bills and the outflows of one round of matching, and which of them are spoken for.
import type { Account } from '../accounts/api';
import { isSpendingType } from '../accounts/counting';
import type { Day } from '../days';
import { lessonsOf } from './lessons';
import { type Outflow, Outflows } from './outflows';
import { type Followed, isWeak } from './reach';
import { type Arrived, dropTies, isAQuarterOf, newTie, type Tie, type TieBasis } from './records';
import { isRarerThanMonthly } from './schedule';

export type MatchedAccount = Pick<Account, 'id' | 'type' | 'carriedCents'>;

/** What an outflow would pay, and how well it fits. */
export interface Claim {
  bill: Followed;
  outflow: Outflow;
  basis: TieBasis;
  dueDate: Day;
  /** The occurrences that it pays, `dueDate` first. */
  shares: { dueDate: Day; cents: number }[];
  fit: 'exact' | 'whole' | 'part';
}

export const isLargerCardPayment = (accounts: readonly MatchedAccount[], bill: Followed, cents: number): boolean =>
  cents > bill.lessons.amountCents &&
  accounts.some(({ id, carriedCents }) => id === bill.terms.paysCardId && carriedCents !== null);

/** `flatMap`, with a pause after each bill. */
export function* fromEach<Item>(
  bills: readonly Followed[],
  itemsOf: (bill: Followed) => Item[],
): Generator<void, Item[]> {
  const items: Item[] = [];
  for (const bill of bills) {
    for (const item of itemsOf(bill)) items.push(item);
    yield;
  }
  return items;
}

export class MatchingRound {
  readonly outflows: Outflows;
  private readonly holders = new Map<string | null, { bill: Followed; tie: Tie }>();

  constructor(
    readonly bills: readonly Followed[],
    private readonly accounts: readonly MatchedAccount[],
    movements: readonly Arrived[],
    /** The credit that brought an outflow back, by the outflow's id. */
    readonly returns: ReadonlyMap<string, string>,
    /** Earlier outflows only tell what else a merchant is paid for, unless the bill is a rare one. */
    private readonly since: Day,
  ) {
    const spendingIds = new Set(accounts.flatMap(({ id, type }) => (isSpendingType(type) ? id : [])));
    this.outflows = Outflows.among(movements, spendingIds);
    for (const bill of bills) {
      for (const tie of bill.ties) {
        if (tie.role === 'pays' || tie.role === 'returned') this.holders.set(tie.payment.id, { bill, tie });
      }
    }
  }

  holderOf({ row }: Outflow): { bill: Followed; tie: Tie } | undefined {
    return this.holders.get(row.id);
  }

  /** Free, or held by amount alone. */
  canBeClaimed(outflow: Outflow): boolean {
    const holder = this.holderOf(outflow);
    return !holder || (holder.tie.role === 'pays' && isWeak(holder.bill, holder.tie));
  }

  /** A charge on a card never pays that card. */
  mayConsider(bill: Followed, { row }: Outflow): boolean {
    const { schedule, paysCardId } = bill.terms;
    return (
      (row.date >= this.since || isRarerThanMonthly(schedule.every)) &&
      row.accountId !== paysCardId &&
      !bill.ties.some(({ role, payment }) => role === 'rejected' && payment.id === row.id)
    );
  }

  grant({ bill, outflow, basis, shares, fit }: Claim): void {
    const returnId = this.returns.get(outflow.row.id) ?? null;
    const holder = this.holderOf(outflow);
    if (holder) this.untie(holder.bill, (tie) => tie === holder.tie);
    const dueCents = bill.lessons.amountCents;
    const onlyOnce = isLargerCardPayment(this.accounts, bill, outflow.cents);
    for (const { dueDate, cents } of shares) {
      const givesWay = (tie: Tie): boolean => isWeak(bill, tie) || (tie.payment.id === null && !tie.part);
      if (!returnId) this.untie(bill, (tie) => tie.role === 'pays' && tie.dueDate === dueDate && givesWay(tie));
      const role = returnId ? 'returned' : 'pays';
      const tie = newTie(outflow.row, {
        dueDate,
        role,
        basis,
        cents,
        dueCents,
        part: fit === 'part',
        onlyOnce,
        returnId,
      });
      bill.ties.push(tie);
      this.holders.set(outflow.row.id, { bill, tie });
    }
    relearn(bill);
  }

  private untie(bill: Followed, isGone: (tie: Tie) => boolean): void {
    const gone = bill.ties.filter(isGone);
    if (gone.length === 0) return;
    for (const { payment } of gone) this.holders.delete(payment.id);
    dropTies(bill, (tie) => gone.includes(tie));
    relearn(bill);
  }
}

/** Once a bill varies, what looked like a part of it pays it, unless the member has said otherwise. */
export function relearn(bill: Followed): void {
  bill.lessons = lessonsOf(bill);
  if (!bill.lessons.varies) return;
  const parts = bill.ties.filter(
    ({ part, basis, cents, dueCents }) => part && basis !== 'member' && isAQuarterOf(cents, dueCents),
  );
  for (const tie of parts) tie.part = false;
  if (parts.length > 0) bill.lessons = lessonsOf(bill);
}
