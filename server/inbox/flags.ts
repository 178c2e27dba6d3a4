// Marks the new items that are worth a look, and unmarks one whose reason has gone.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Updateable } from 'kysely';
import { shiftDay } from '../../core/days';
import { groupBy } from '../../core/groupBy';
import type { LookReason, Transaction } from '../../core/inbox/api';
import {
  DOUBLE,
  doublesAreAHabit,
  isPurchase,
  LARGE,
  looksTheSame,
  outgrewItsHold,
  standsOut,
} from '../../core/inbox/flags';
import { newestFirst, spanAround } from '../../core/inbox/order';
import { readsAsFee, readsAsReturned } from '../../core/movements/kinds';
import { payeeOf } from '../../core/movements/payee';
import { readBillPayments } from '../bills/reading';
import { isAnyOf } from '../db/portable';
import type { Tables } from '../db/tables';
import type { MemberChange } from '../members/changeMember';
import type { ChangeInView, LedgerFollower, LedgerNews } from '../members/following';
import { readTransactions, transactionOf } from '../transactions/transactionRows';
import { listTransactions } from './listing';
import { paidLatelyUnderThisName, readPurchases, readPurchasesLike } from './purchases';
import { readOpenLooks } from './snapshotPart';

const CHARGES_A_TURN = 100;

type BillPayments = Awaited<ReturnType<typeof readBillPayments>>;

const raisedThePrice = (bill: ReturnType<BillPayments['get']>): boolean =>
  !!bill?.price && bill.price.toCents > bill.price.fromCents;

/** Judges one batch, and reads only what its charges need. */
class Judge {
  private bills: BillPayments = new Map();
  private nearby = new Map<string, Transaction[]>();
  private readonly habits = new Map<string, Transaction[]>();
  private purchases?: Transaction[];
  private readonly judged: ReadonlySet<string>;

  constructor(
    private readonly change: ChangeInView,
    private readonly batch: Transaction[],
  ) {
    this.judged = new Set(batch.map(({ id }) => id));
  }

  async prepare(): Promise<void> {
    const { tx, member } = this.change;
    this.bills = await readBillPayments(tx, member.id, [...this.judged]);
    const sizeable = this.batch.filter(({ amountCents }) => -amountCents >= DOUBLE.leastCents);
    if (!sizeable.length) return;
    const amounts = [...new Set(sizeable.map(({ amountCents }) => amountCents))];
    const equals = await readPurchases(tx, { memberId: member.id, ...spanAround(sizeable, DOUBLE.days), amounts });
    this.nearby = groupBy(equals, ({ amountCents }) => String(amountCents));
  }

  async reasonFor(item: Transaction): Promise<LookReason | null> {
    const bill = this.bills.get(item.id);
    if (item.transferId || item.released) return null;
    if (item.amountCents > 0) return bill?.returned || readsAsReturned(item) ? 'returned' : null;
    if (raisedThePrice(bill)) return 'priceRise';
    if (readsAsFee(item)) return 'fee';
    if (-item.amountCents < DOUBLE.leastCents || !isPurchase(item)) return null;
    if (await this.isDouble(item)) return 'duplicate';
    return !bill && (await this.isLargeAndNew(item)) ? 'largeNew' : null;
  }

  /** The second is the later one, or the one that came when the other was already here. */
  private async isDouble(charge: Transaction): Promise<boolean> {
    const first = this.nearby
      .get(String(charge.amountCents))
      ?.find(
        (other) => this.cameBefore(other, charge) && looksTheSame(charge, other) && !this.mayBeRetold(charge, other),
      );
    return first !== undefined && !(await this.isExpected(charge, first));
  }

  /** While the member has yet to say whether two accounts are one, both may be telling of one charge. */
  private mayBeRetold(one: Transaction, other: Transaction): boolean {
    const { accounts, accountDoubts = [] } = this.change;
    const ids = accounts
      .filter(({ id }) => id === one.accountId || id === other.accountId)
      .flatMap(({ id, institutionId }) => [id, institutionId]);
    return accountDoubts.some(({ olderId, newerId }) => ids.includes(olderId) && ids.includes(newerId));
  }

  private cameBefore(other: Transaction, charge: Transaction): boolean {
    if (newestFirst(charge, other) < 0) return true;
    return other.arrival < charge.arrival && other.flag !== 'duplicate' && !this.judged.has(other.id);
  }

  /** Each pays a bill of its own, or the member often pays here twice. */
  private async isExpected(charge: Transaction, first: Transaction): Promise<boolean> {
    const { tx, member } = this.change;
    if (this.bills.has(charge.id) && (await readBillPayments(tx, member.id, [first.id])).size) return true;
    const span = { from: shiftDay(charge.date, -DOUBLE.habitDays), through: charge.date };
    const key = JSON.stringify([charge.merchant, charge.bankText, charge.date]);
    const there = this.habits.get(key) ?? (await readPurchasesLike(tx, charge, { memberId: member.id, ...span }));
    this.habits.set(key, there);
    return doublesAreAHabit(
      charge,
      there.filter((other) => newestFirst(charge, other) < 0),
    );
  }

  private async isLargeAndNew(charge: Transaction): Promise<boolean> {
    const { tx, member } = this.change;
    if (-charge.amountCents < LARGE.leastCents || payeeOf(charge) === null) return false;
    if (this.purchases && !standsOut(charge, this.purchases)) return false;
    if (await paidLatelyUnderThisName(tx, member.id, charge)) return false;
    this.purchases ??= await readPurchases(tx, { memberId: member.id });
    if (!standsOut(charge, this.purchases)) return false;
    const there = await readPurchasesLike(tx, charge, { memberId: member.id, through: charge.date });
    return !there.some((other) => newestFirst(charge, other) < 0);
  }
}

async function judge(change: ChangeInView, batch: Transaction[]): Promise<void> {
  if (!batch.length) return;
  const judging = new Judge(change, batch);
  await judging.prepare();
  const reasons = new Map<Transaction, LookReason | null>();
  for (const [index, item] of batch.entries()) {
    if (index % CHARGES_A_TURN === CHARGES_A_TURN - 1) await nextTurn();
    const reason = await judging.reasonFor(item);
    if (reason !== item.flag) reasons.set(item, reason);
  }
  for (const items of groupBy(reasons.keys(), (item) => String(reasons.get(item))).values()) {
    await update(change, items, { flag: reasons.get(items[0]!) });
  }
}

async function update(
  { tx }: MemberChange,
  items: Transaction[],
  columns: Updateable<Tables['transactions']>,
): Promise<void> {
  if (!items.length) return;
  await tx
    .updateTable('transactions')
    .set(columns)
    .where(
      isAnyOf(
        tx,
        'id',
        items.map(({ id }) => id),
      ),
    )
    .execute();
}

/** The member may have tied or untied a payment, which can make a price rise or undo one. */
async function readRetied({ tx, member }: MemberChange): Promise<Transaction[]> {
  if (!member.to_review_count) return [];
  const { items } = await listTransactions(tx, member.id, { state: 'toReview' });
  const bills = await readBillPayments(
    tx,
    member.id,
    items.map(({ id }) => id),
  );
  return items.filter(({ id, flag }) => raisedThePrice(bills.get(id)) !== (flag === 'priceRise'));
}

/** What is new or changed, and what was marked before if this news could take its reason away. */
async function readConcerned(change: MemberChange, news: LedgerNews): Promise<Transaction[]> {
  const { tx, member } = change;
  const { added, changed, reshaped, upgraded } = news;
  if (upgraded) return (await listTransactions(tx, member.id, { state: 'toReview', size: 'long' })).items;
  if (!added.length && !changed.length && !reshaped) return readRetied(change);
  const fresh = added.filter(({ state }) => state === 'toReview');
  const ids = [...fresh, ...changed.map(({ after }) => after)].map(({ id }) => id);
  const concerned = ids.length ? await readTransactions(tx, ids) : [];
  if (!reshaped && !changed.length && fresh.length === added.length) return concerned;
  const named = new Set(ids);
  const marked = (await readOpenLooks(tx, { memberId: member.id })).map(transactionOf);
  return [
    ...concerned,
    ...marked.filter(({ id, flag }) => !named.has(id) && (flag === 'duplicate' || flag === 'largeNew')),
  ];
}

export const flagFollower: LedgerFollower = {
  async follow(change, news) {
    const concerned = await readConcerned(change, news);
    const wasHeld = new Set(news.changed.filter(({ before }) => before.pending).map(({ after }) => after.id));
    const grown = new Set(concerned.filter((item) => wasHeld.has(item.id) && !item.transferId && outgrewItsHold(item)));
    await update(change, [...grown], { flag: 'grew', state: 'toReview', review_batch: null });
    await judge(
      change,
      concerned.filter((item) => item.state === 'toReview' && item.flag !== 'grew' && !grown.has(item)),
    );
  },
};
