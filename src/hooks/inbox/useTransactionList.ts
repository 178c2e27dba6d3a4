import { useMemo } from 'react';
import type { InboxHead, ReviewState, Transaction } from '../../../core/inbox/api';
import { inReviewOrder, newestFirst, oneRowEach } from '../../../core/inbox/order';
import { useSnapshot } from '../data/useSnapshot';
import { type TransactionListing, usePages } from './usePages';

/** The transactions in one state, with the member's changes. The first `lookCount` are those worth a look. */
export function useTransactionList(state: ReviewState, enabled = true): TransactionListing & { lookCount: number } {
  const head = useSnapshot(({ inbox }) => (state === 'toReview' ? inbox : undefined));
  const headIsAll = head !== undefined && (!head.nextCursor || head.toReviewCount <= oneRowEach(head.items).length);
  const paged = usePages({ state }, enabled && !headIsAll);
  const rows = useMemo(
    () => (head ? inReviewOrder(head, afterHead(head, paged.rows)) : oneRowEach(paged.rows)),
    [head, paged.rows],
  );
  return { ...paged, rows, end: headIsAll ? 'complete' : paged.end, lookCount: head?.worthALook.length ?? 0 };
}

/** The head is the fresher of the two, so the pages count only from where it stops. */
function afterHead({ items }: InboxHead, paged: Transaction[]): Transaction[] {
  const last = items.at(-1);
  if (!last) return paged;
  const inHead = new Set(items.map(({ id }) => id));
  return [...items, ...paged.filter((row) => newestFirst(row, last) > 0 && !inHead.has(row.id))];
}
