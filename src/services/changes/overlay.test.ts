import fc from 'fast-check';
import type { InboxHead, Transaction } from '../../../core/inbox/api';
import { oneRowEach } from '../../../core/inbox/order';
import { aTransaction } from '../../../core/inbox/testing/builders';
import { SEEDED } from '../../../core/testing/seeded';
import type { Change } from '../../types/changes';
import type { ReviewBatch } from '../../types/inboxChanges';
import { overlayInbox, overlayList } from './overlayTransactions';

const HEAD_SIZE = 4;
const toReview = (all: Transaction[]) => all.filter(({ state }) => state === 'toReview');
const ids = (items: Transaction[]) => items.map(({ id }) => id);

/** Newest first. With `mixed`, it holds two transfers and two that are worth a look. */
function ledger(count: number, mixed = false) {
  const otherSide = { 1: 2, 2: 1, 4: 9, 9: 4 };
  return Array.from({ length: count }, (_, index) => {
    const arrival = count - index;
    const transferId = mixed && otherSide[arrival] <= count ? `t${otherSide[arrival]}` : null;
    return aTransaction({
      id: `t${arrival}`,
      arrival,
      transferId,
      flag: mixed && [3, 8].includes(arrival) ? 'fee' : null,
    });
  });
}

function headOf(all: Transaction[]): InboxHead {
  const open = toReview(all);
  const worthALook = open.filter(({ flag }) => flag);
  return {
    items: open.slice(0, HEAD_SIZE),
    nextCursor: open.length > HEAD_SIZE ? 'more' : null,
    toReviewCount: oneRowEach(open).length,
    worthALook,
    worthALookCount: worthALook.length,
    lastArrival: all.length,
  };
}

/** Plays moves as a member could make them, and keeps what the server would hold after each. */
function play(count: number, moves: (number | 'all' | 'allThenUndo')[], mixed = false) {
  const states = [ledger(count, mixed)];
  const changes: Change[] = [];
  const step = (change: Change, next: Transaction[]) => void (changes.push(change), states.push(next));
  for (const move of moves) {
    const all = states.at(-1)!;
    const { items, toReviewCount, worthALookCount } = headOf(all);
    if (typeof move === 'number') {
      const seen = all[move % count];
      const state = seen.state === 'toReview' ? 'reviewed' : 'toReview';
      step(
        { kind: 'review', transactions: [seen], state },
        all.map((item) => (item === seen || item.transferId === seen.id ? { ...item, state } : item)),
      );
    } else if (toReviewCount > worthALookCount) {
      const head = items.filter(({ flag }) => !flag);
      const batch: ReviewBatch = {
        id: `b${changes.length}`,
        throughArrival: count,
        count: toReviewCount - worthALookCount,
        head,
      };
      step(
        { kind: 'reviewAll', batch },
        all.map((item) => (item.flag ? item : { ...item, state: 'reviewed' })),
      );
      if (move === 'allThenUndo') step({ kind: 'undoReviewAll', batch }, all);
    }
  }
  return { states, changes };
}

test('whichever earlier reply the changes are laid over, the counts are those that the server will reach', () => {
  const moves = fc.array(
    fc.oneof({ weight: 6, arbitrary: fc.nat(11) }, fc.constantFrom('all' as const, 'allThenUndo' as const)),
    { maxLength: 12 },
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 12 }), moves, fc.nat(), fc.boolean(), (count, played, pick, mixed) => {
      const { states, changes } = play(count, played, mixed);
      const sent = pick % states.length;
      const shown = overlayInbox(headOf(states[sent]), changes.slice(sent));
      const reached = headOf(states.at(-1)!);
      expect([shown.toReviewCount, shown.worthALookCount]).toEqual([reached.toReviewCount, reached.worthALookCount]);
      expect(ids(shown.worthALook)).toEqual(ids(reached.worthALook));
      expect(ids(toReview(states.at(-1)!))).toEqual(expect.arrayContaining(ids(shown.items)));
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

test('a mark that the reply already holds is not counted twice', () => {
  const { states, changes } = play(3, [0]);
  expect(overlayInbox(headOf(states[1]), changes).toReviewCount).toBe(2);
});

test('what arrives after the count was seen outlasts "Review all"', () => {
  const { changes } = play(10, ['all']);
  const shown = overlayInbox(headOf(ledger(11)), changes);
  expect([shown.toReviewCount, ids(shown.items)]).toEqual([1, ['t11']]);
});

test('a reviewed row joins the reviewed list in its place, with its note', () => {
  const [newest, middle, oldest] = ledger(3);
  const page = { items: [newest, oldest].map((item) => ({ ...item, state: 'reviewed' as const })), nextCursor: null };
  const shown = overlayList(page, 'reviewed', [
    { kind: 'review', transactions: [middle], state: 'reviewed' },
    { kind: 'note', transactionId: middle.id, merchant: middle.merchant, note: 'A gift' },
  ]);
  expect(shown.map(({ id, note }) => [id, note])).toEqual([
    ['t3', null],
    ['t2', 'A gift'],
    ['t1', null],
  ]);
});
