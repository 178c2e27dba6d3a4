// Which transactions each recent ledger revision touched, as far as this process saw it made.
import { LRUCache } from 'lru-cache';

const touchedIn = new LRUCache<string, readonly string[]>({
  maxSize: 50_000,
  maxEntrySize: 1000,
  sizeCalculation: (ids) => ids.length + 1,
});

/** Only after the commit, since another process can take the number of a revision that was rolled back. */
export function noteTouched(memberId: string, revision: number, transactionIds: readonly string[]): void {
  touchedIn.set(`${memberId} ${revision}`, transactionIds);
}

/** Undefined unless every revision after `from` and up to `through` is known. */
export function touchedBetween(memberId: string, from: number, through: number): string[] | undefined {
  if (through < from) return undefined;
  const touched: string[] = [];
  for (let revision = from + 1; revision <= through; revision++) {
    const ids = touchedIn.get(`${memberId} ${revision}`);
    if (!ids) return undefined;
    touched.push(...ids);
  }
  return touched;
}
