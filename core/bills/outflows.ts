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

function indexByKey(all: readonly Outflow[]): (key: PayeeKey) => Outflow[] {
  const byKey = new Map<PayeeKey, Outflow[]>();
  for (const outflow of all) {
    const textKey = outflow.row.bankText ? payeeKey(outflow.row.bankText) : null;
    if (outflow.key) listUnder(byKey, outflow.key, [outflow]);
    if (textKey && textKey !== outflow.key) listUnder(byKey, textKey, [outflow]);
  }
  const keysByInitial = groupBy(byKey.keys(), (key) => key.charAt(0));
  return remembering((key) => {
    const keys = (keysByInitial.get(key.charAt(0)) ?? []).filter((other) => sameKey(other, key));
    return [...new Set(keys.flatMap((other) => byKey.get(other) ?? []))].sort(inLedgerOrder);
  });
}

function indexByWord(all: readonly Outflow[]): Map<string, Outflow[]> {
  const byWord = new Map<string, Outflow[]>();
  for (const [merchant, outflows] of groupBy(all, ({ row }) => row.merchant)) {
    for (const word of tellingWords(merchant)) listUnder(byWord, word, outflows);
  }
  return byWord;
}

/** Each index is made when it is first asked. */
export class Outflows {
  private toKey?: (key: PayeeKey) => Outflow[];
  private byWord?: Map<string, Outflow[]>;
  private byDestination?: Map<string, Outflow[]>;

  private constructor(private readonly byAmount: readonly Outflow[]) {}

  static among(movements: readonly Arrived[], spendingIds: ReadonlySet<string>): Outflows {
    const all = movements
      .filter(({ amountCents }) => amountCents < 0)
      .map((row) => ({ row, cents: -row.amountCents, key: payeeOf(row), spendable: spendingIds.has(row.accountId) }));
    return new Outflows(all.sort((one, other) => one.cents - other.cents));
  }

  only(keep: (outflow: Outflow) => boolean): Outflows {
    return new Outflows(this.byAmount.filter(keep));
  }

  /** Oldest first. Text that names no one has none. */
  toPayee(key: PayeeKey | null | undefined): readonly Outflow[] {
    return key ? (this.toKey ??= indexByKey(this.byAmount))(key) : [];
  }

  toAccount(accountId: string | null): readonly Outflow[] {
    if (!accountId) return [];
    this.byDestination ??= groupBy(this.byAmount, ({ row }) => row.toAccountId ?? '');
    return this.byDestination.get(accountId) ?? [];
  }

  sharingAWordWith(name: string): Outflow[] {
    const byWord = (this.byWord ??= indexByWord(this.byAmount));
    return ([] as Outflow[]).concat(...[...tellingWords(name)].map((word) => byWord.get(word) ?? []));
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
