// Transactions beyond the snapshot. Each reply is tagged, so that the member's later changes can be laid over it.
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';
import type { ReviewState, Transaction, TransactionDetails, TransactionPage } from '../../core/inbox/api';
import type { Change, Fetched } from '../types/changes';
import { getTransaction, getTransactionPage } from './api/transactions';
import { changesSince, type QueueState } from './changes/changeQueue';
import { overlayList } from './changes/overlayTransactions';
import { type MemberScope, TRANSACTIONS_KEY } from './memberScope';

const LISTS_KEY = [...TRANSACTIONS_KEY, 'list'];
/** Long enough that opening a transaction does not fetch its whole list again. */
const LIST_FRESH_MS = 30_000;

type Pages = InfiniteData<Fetched<TransactionPage>>;
type PagesQuery = UseInfiniteQueryOptions<Fetched<TransactionPage>, Error, Pages, QueryKey, string>;

async function tagged<Body>({ queue }: MemberScope, request: () => Promise<Body>): Promise<Fetched<Body>> {
  const acceptedBefore = queue.state.get().accepted.length;
  return { body: await request(), acceptedBefore };
}

export function pagesQuery(scope: MemberScope, state: ReviewState, q: string): PagesQuery {
  return {
    queryKey: [...LISTS_KEY, state, q],
    queryFn: ({ pageParam }) =>
      tagged(scope, () => getTransactionPage(scope.http, { state, q: q || undefined, cursor: pageParam || undefined })),
    initialPageParam: '',
    getNextPageParam: ({ body }) => body.nextCursor,
    staleTime: LIST_FRESH_MS,
  };
}

export function detailsQuery(scope: MemberScope, id: string): UseQueryOptions<Fetched<TransactionDetails>> {
  return {
    queryKey: [...TRANSACTIONS_KEY, 'details', id],
    queryFn: () => tagged(scope, () => getTransaction(scope.http, id)),
  };
}

/** With no pages yet, it holds what the member has moved into that state on this device. */
export function rowsOf(data: Pages | undefined, state: ReviewState, queue: QueueState): Transaction[] {
  const pages = data?.pages ?? [];
  const loaded = { items: pages.flatMap(({ body }) => body.items), nextCursor: pages.at(-1)?.body.nextCursor ?? null };
  // Pages are asked for in order, so the first has the oldest tag.
  return overlayList(loaded, state, changesSince(queue, pages[0]?.acceptedBefore ?? 0));
}

/** The newest copy in any loaded list or, failing that, the one that a change of the member's carries. */
export function findLoaded({ queries }: MemberScope, queue: QueueState, id: string): Fetched<Transaction> | undefined {
  const isIt = (transaction: Transaction): boolean => transaction.id === id;
  const lists = queries.getQueryCache().findAll({ queryKey: LISTS_KEY });
  for (const { state } of lists.sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)) {
    for (const { body, acceptedBefore } of (state.data as Pages | undefined)?.pages ?? []) {
      const listed = body.items.find(isIt);
      if (listed) return { body: listed, acceptedBefore };
    }
  }
  const carried = changesSince(queue, 0).flatMap(carriedBy).reverse().find(isIt);
  return carried && { body: carried, acceptedBefore: 0 };
}

function carriedBy(change: Change): Transaction[] {
  if ('transactions' in change) return change.transactions;
  if ('batch' in change) return change.batch.head;
  return 'reminder' in change ? [change.reminder.transaction] : [];
}
