// The outflows of one round of matching, arranged so that no bill has to go through them all.
import { groupBy } from '../groupBy';
import { type PayeeKey, payeeKey, payeeOf, sameKey } from '../movements/payee';
import { compareText, remembering, tellingWords } from '../text';
import type { Arrived } from './records';

export interface Outflow {
  row: Arrived;
  cents: number;
  key: PayeeKey | null;
  /** From checking or a card. */
  spendable: boolean;
}

export const inLedgerOrder = ({ row: one }: Outflow, { row: other }: Outflow): number =>
  compareText(one.date, other.date) || one.arrival - other.arrival;

function listUnder(index: Map<string, Outflow[]>, key: string, outflows: readonly Outflow[]): void {
  const listed = index.get(key) ?? [];
  for (const outflow of outflows) listed.push(outflow);
  index.set(key, listed);
}

export class Outflows {
  private readonly byAmount: Outflow[];
  private readonly byKey = new Map<PayeeKey, Outflow[]>();
  private readonly byWord = new Map<string, Outflow[]>();
  private readonly keysByInitial: Map<string, PayeeKey[]>;
  private readonly byDestination: Map<string, Outflow[]>;

  constructor(movements: readonly Arrived[], spendingIds: ReadonlySet<string>) {
    const all = movements
      .filter(({ amountCents }) => amountCents < 0)
      .map((row) => ({ row, cents: -row.amountCents, key: payeeOf(row), spendable: spendingIds.has(row.accountId) }));
    for (const [merchant, outflows] of groupBy(all, ({ row }) => row.merchant)) {
      for (const word of tellingWords(merchant)) listUnder(this.byWord, word, outflows);
    }
    for (const outflow of all) {
      const textKey = outflow.row.bankText ? payeeKey(outflow.row.bankText) : null;
      if (outflow.key) listUnder(this.byKey, outflow.key, [outflow]);
      if (textKey && textKey !== outflow.key) listUnder(this.byKey, textKey, [outflow]);
    }
    this.keysByInitial = groupBy(this.byKey.keys(), (key) => key.charAt(0));
    this.byDestination = groupBy(all, ({ row }) => row.toAccountId ?? '');
    this.byAmount = all.sort((one, other) => one.cents - other.cents);
  }

  private readonly toKey = remembering((key) => {
    const keys = (this.keysByInitial.get(key.charAt(0)) ?? []).filter((other) => sameKey(other, key));
    return [...new Set(keys.flatMap((other) => this.byKey.get(other) ?? []))].sort(inLedgerOrder);
  });

  /** Oldest first. Text that names no one has none. */
  toPayee(key: PayeeKey | null | undefined): readonly Outflow[] {
    return key ? this.toKey(key) : [];
  }

  toAccount(accountId: string | null): readonly Outflow[] {
    return (accountId && this.byDestination.get(accountId)) || [];
  }

  sharingAWordWith(name: string): Outflow[] {
    return ([] as Outflow[]).concat(...[...tellingWords(name)].map((word) => this.byWord.get(word) ?? []));
  }

  withinOnePercentOf(cents: number): Outflow[] {
    const margin = Math.floor(cents / 100);
    return this.byAmount.slice(this.countBelow(cents - margin), this.countBelow(cents + margin + 1));
  }

  private countBelow(cents: number): number {
    let [low, high] = [0, this.byAmount.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.byAmount[middle]?.cents ?? cents) < cents) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
