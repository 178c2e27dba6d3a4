// Lays the member's changes over transactions from the server. A reply may already hold a change, so each is safe twice.
import type { InboxHead, ReviewState, Transaction, TransactionPage } from '../../../core/inbox/api';
import { INBOX_LIMITS } from '../../../core/inbox/limits';
import { editedNote } from '../../../core/inbox/notes';
import { newestFirst, oneRowEach } from '../../../core/inbox/order';
import type { Change } from '../../types/changes';
import type { NoteChange, ReviewBatch } from '../../types/inboxChanges';

/** Whether a list that was read from its start has got as far as this transaction. */
function reaches({ items, nextCursor }: TransactionPage, transaction: Transaction): boolean {
  const last = items.at(-1);
  return !nextCursor || !last || newestFirst(transaction, last) <= 0;
}

/** Every transaction that the reply or a change names, and how far the numbers to review have moved. */
class Replay {
  readonly known: Map<string, Transaction>;
  private readonly otherSideOf = new Map<string, string>();
  private readonly batchOf = new Map<string, string>();
  private readonly clearedBy = new Map<string, number>();
  /** An undo brings back rows that the reply does not hold, so up to here their absence says nothing. */
  private restoredThrough = 0;

  /** `unlisted` gives the server's view, as far as it can be told, of one that the reply does not hold. */
  constructor(
    items: readonly Transaction[],
    public toReviewCount = 0,
    public worthALookCount = 0,
    private readonly unlisted: (seen: Transaction) => Transaction = (seen) => seen,
  ) {
    this.known = new Map(items.map((item) => [item.id, item]));
    for (const { id, transferId } of items) if (transferId) this.otherSideOf.set(transferId, id);
  }

  run(changes: readonly Change[]): this {
    for (const change of changes) {
      if (change.kind === 'review') for (const seen of change.transactions) this.mark(seen, change.state);
      else if (change.kind === 'reviewAll') this.reviewAll(change.batch);
      else if (change.kind === 'undoReviewAll') this.undoReviewAll(change.batch);
      else if (change.kind === 'note') this.note(change);
    }
    return this;
  }

  private otherSide({ id, transferId }: Transaction): Transaction | undefined {
    const other = this.known.get(this.otherSideOf.get(id) ?? transferId ?? '');
    return other?.transferId === id ? other : undefined;
  }

  private current(seen: Transaction): Transaction {
    const other = this.otherSide(seen);
    const guess = (): Transaction => (seen.arrival <= this.restoredThrough ? seen : this.unlisted(seen));
    return this.known.get(seen.id) ?? (other ? { ...seen, state: other.state } : guess());
  }

  private mark(seen: Transaction, state: ReviewState): void {
    const current = this.current(seen);
    const moves = current.state !== state && !current.released;
    const step = !moves ? 0 : state === 'toReview' ? 1 : -1;
    this.toReviewCount += step;
    if (current.flag) this.worthALookCount += step;
    for (const side of [current, this.otherSide(current)]) {
      if (!side) continue;
      this.known.set(side.id, moves ? { ...side, state } : side);
      this.batchOf.delete(side.id);
    }
  }

  private reviewAll({ id, head, throughArrival }: ReviewBatch): void {
    const before = this.toReviewCount;
    for (const seen of head) this.known.set(seen.id, this.current(seen));
    // A transfer goes with its first side, and a side that the reply does not hold is the older.
    const cameLater = (item: Transaction): boolean =>
      item.arrival > throughArrival && (!item.transferId || (this.otherSide(item)?.arrival ?? 0) > throughArrival);
    const later: Transaction[] = [];
    for (const item of this.known.values()) {
      if (item.state !== 'toReview' || item.flag) continue;
      if (cameLater(item)) later.push(item);
      else {
        this.known.set(item.id, { ...item, state: 'reviewed' });
        this.batchOf.set(item.id, id);
      }
    }
    this.toReviewCount = oneRowEach(later).length + this.worthALookCount;
    if (before > this.toReviewCount) this.clearedBy.set(id, before - this.toReviewCount);
  }

  private undoReviewAll({ id, head, count, throughArrival }: ReviewBatch): void {
    const before = this.toReviewCount;
    const marked = [...this.known.values()].filter((item) => this.batchOf.get(item.id) === id);
    const alreadyUndone = head.every((seen) => this.known.get(seen.id)?.state === 'toReview');
    for (const seen of marked.length ? marked : head) this.mark(seen, 'toReview');
    this.toReviewCount = before + (this.clearedBy.get(id) ?? (alreadyUndone ? 0 : count));
    if (!this.clearedBy.has(id)) this.restoredThrough = throughArrival;
  }

  private note({ transactionId, note: typed, replaces }: NoteChange): void {
    const current = this.known.get(transactionId);
    const note = editedNote(current?.note ?? null, typed, replaces);
    if (current && current.note !== note) this.known.set(transactionId, { ...current, note });
  }
}

export function overlayTransaction<Item extends Transaction>(transaction: Item, changes: readonly Change[]): Item {
  return new Replay([transaction]).run(changes).known.get(transaction.id) as Item;
}

function listed(replay: Replay, page: TransactionPage, state: ReviewState): Transaction[] {
  return [...replay.known.values()].filter((item) => item.state === state && reaches(page, item)).sort(newestFirst);
}

/**
 * `page` is everything loaded of a list. Rows join and leave the list of one state, and stay in any other.
 * Those that no change touched keep their identity.
 */
export function overlayList(
  page: TransactionPage,
  state: ReviewState | undefined,
  changes: readonly Change[],
): Transaction[] {
  if (!changes.length) return page.items;
  const replay = new Replay(page.items).run(changes);
  return state ? listed(replay, page, state) : page.items.map((item) => replay.known.get(item.id) ?? item);
}

export function overlayInbox(inbox: InboxHead, changes: readonly Change[]): InboxHead {
  if (!changes.length) return inbox;
  // One that the head would hold if it were to review is reviewed already, or gone.
  const unlisted = (seen: Transaction): Transaction => (reaches(inbox, seen) ? { ...seen, state: 'reviewed' } : seen);
  const replay = new Replay(
    [...inbox.worthALook, ...inbox.items],
    inbox.toReviewCount,
    inbox.worthALookCount,
    unlisted,
  ).run(changes);
  const items = listed(replay, inbox, 'toReview');
  const worthALook = listed(replay, { items: [], nextCursor: null }, 'toReview')
    .filter(({ flag }) => flag)
    .slice(0, INBOX_LIMITS.looksShown);
  const toReviewCount = Math.max(replay.toReviewCount, oneRowEach(items).length);
  return {
    ...inbox,
    items,
    worthALook,
    toReviewCount,
    worthALookCount: Math.max(replay.worthALookCount, worthALook.length),
  };
}
