// Lays the member's changes over transactions from the server. A reply may already hold a change, so each is safe twice.
import type { InboxHead, ReviewState, Transaction, TransactionPage } from '../../../core/inbox/api';
import { newestFirst } from '../../../core/inbox/order';
import type { Change } from '../../types/changes';
import type { ReviewBatch } from '../../types/inboxChanges';

/** Whether a list that was read from its start has got as far as this transaction. */
function reaches({ items, nextCursor }: TransactionPage, transaction: Transaction): boolean {
  const last = items.at(-1);
  return !nextCursor || !last || newestFirst(transaction, last) <= 0;
}

/** Every transaction that the reply or a change names, and how far the number to review has moved. */
class Replay {
  readonly known: Map<string, Transaction>;
  private readonly batchOf = new Map<string, string>();
  private readonly clearedBy = new Map<string, number>();
  /** An undo brings back rows that the reply does not hold, so up to here their absence says nothing. */
  private restoredThrough = 0;

  /** `unlisted` gives the server's view, as far as it can be told, of one that the reply does not hold. */
  constructor(
    items: readonly Transaction[],
    public toReviewCount = 0,
    private readonly unlisted: (seen: Transaction) => Transaction = (seen) => seen,
  ) {
    this.known = new Map(items.map((item) => [item.id, item]));
  }

  run(changes: readonly Change[]): this {
    for (const change of changes) {
      if (change.kind === 'review') for (const seen of change.transactions) this.mark(seen, change.state);
      else if (change.kind === 'reviewAll') this.reviewAll(change.batch);
      else if (change.kind === 'undoReviewAll') this.undoReviewAll(change.batch);
      else if (change.kind === 'note') this.note(change.transactionId, change.note);
    }
    return this;
  }

  private current(seen: Transaction): Transaction {
    return this.known.get(seen.id) ?? (seen.arrival <= this.restoredThrough ? seen : this.unlisted(seen));
  }

  private mark(seen: Transaction, state: ReviewState): void {
    const current = this.current(seen);
    const moves = current.state !== state && !current.released;
    if (moves) this.toReviewCount += state === 'toReview' ? 1 : -1;
    this.known.set(seen.id, moves ? { ...current, state } : current);
    this.batchOf.delete(seen.id);
  }

  private reviewAll({ id, head, throughArrival }: ReviewBatch): void {
    const before = this.toReviewCount;
    for (const seen of head) this.known.set(seen.id, this.current(seen));
    let later = 0;
    for (const item of this.known.values()) {
      if (item.state !== 'toReview') continue;
      if (item.arrival > throughArrival) later += 1;
      else {
        this.known.set(item.id, { ...item, state: 'reviewed' });
        this.batchOf.set(item.id, id);
      }
    }
    this.toReviewCount = later;
    if (before > later) this.clearedBy.set(id, before - later);
  }

  private undoReviewAll({ id, head, count, throughArrival }: ReviewBatch): void {
    const before = this.toReviewCount;
    const marked = [...this.known.values()].filter((item) => this.batchOf.get(item.id) === id);
    const alreadyUndone = head.every((seen) => this.known.get(seen.id)?.state === 'toReview');
    for (const seen of marked.length ? marked : head) this.mark(seen, 'toReview');
    this.toReviewCount = before + (this.clearedBy.get(id) ?? (alreadyUndone ? 0 : count));
    if (!this.clearedBy.has(id)) this.restoredThrough = throughArrival;
  }

  private note(id: string, note: string | null): void {
    const current = this.known.get(id);
    if (current && current.note !== note) this.known.set(id, { ...current, note });
  }
}

export function overlayTransaction<Item extends Transaction>(transaction: Item, changes: readonly Change[]): Item {
  return new Replay([transaction]).run(changes).known.get(transaction.id) as Item;
}

function listed(replay: Replay, page: TransactionPage, state: ReviewState): Transaction[] {
  return [...replay.known.values()].filter((item) => item.state === state && reaches(page, item)).sort(newestFirst);
}

/** `page` is everything loaded of the list of that state. Rows that no change touched keep their identity. */
export function overlayList(page: TransactionPage, state: ReviewState, changes: readonly Change[]): Transaction[] {
  return changes.length ? listed(new Replay(page.items).run(changes), page, state) : page.items;
}

export function overlayInbox(inbox: InboxHead, changes: readonly Change[]): InboxHead {
  if (!changes.length) return inbox;
  // One that the head would hold if it were to review is reviewed already, or gone.
  const unlisted = (seen: Transaction): Transaction => (reaches(inbox, seen) ? { ...seen, state: 'reviewed' } : seen);
  const replay = new Replay(inbox.items, inbox.toReviewCount, unlisted).run(changes);
  const items = listed(replay, inbox, 'toReview');
  return { ...inbox, items, toReviewCount: Math.max(replay.toReviewCount, items.length) };
}
