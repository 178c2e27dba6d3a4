// SQLite answers without yielding and a plan is all computing, so a long history would keep every other member waiting.
import { setImmediate as nextTurn } from 'node:timers/promises';

const ITEMS_PER_TURN = 1_000;
/** For work that can be committed in parts. Other members' writes wait for one part at most. */
export const ROWS_PER_TRANSACTION = 500;

/** In a long ledger nearly every row changes a page of its own in the index of the bank's ids. A short one has few. */
export const rowsPerWrite = (ledgerRows: number): number => (ledgerRows > 25_000 ? ROWS_PER_TRANSACTION : 1_500);

// One count for all, since many short lists in a row take as long as one long one.
let itemsDone = 0;

/** Goes through the items in order, and lets other work run now and then. */
export async function eachInTurns<Item>(
  items: Iterable<Item>,
  work: (item: Item, index: number) => unknown,
): Promise<void> {
  let index = 0;
  for (const item of items) {
    work(item, index++);
    if (++itemsDone % ITEMS_PER_TURN === 0) await nextTurn();
  }
}

export async function mapInTurns<Item, Result>(items: Iterable<Item>, map: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  await eachInTurns(items, (item) => results.push(map(item)));
  return results;
}

export async function filterInTurns<Item>(items: Iterable<Item>, keep: (item: Item) => unknown): Promise<Item[]> {
  const kept: Item[] = [];
  await eachInTurns(items, (item) => keep(item) && kept.push(item));
  return kept;
}

export async function setInTurns<Item, Result>(
  items: Iterable<Item>,
  map: (item: Item) => Result,
): Promise<Set<Result>> {
  const results = new Set<Result>();
  await eachInTurns(items, (item) => results.add(map(item)));
  return results;
}

export async function slicesInTurns<Item>(
  items: readonly Item[],
  work: (slice: Item[]) => unknown,
  size = ITEMS_PER_TURN,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await nextTurn();
    await work(items.slice(start, start + size));
  }
}
