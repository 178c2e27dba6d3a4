// Transactions beyond the snapshot. Each reply is tagged, so that the member's later changes can be laid over it.
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';
import type { Day } from '../../core/days';
import type {
  FoundTotals,
  ReviewState,
  Transaction,
  TransactionDetails,
  TransactionPage,
  WeekSummary,
} from '../../core/inbox/api';
import { INBOX_LIMITS } from '../../core/inbox/limits';
import type { ListFilter } from '../../core/inbox/schemas';
import type { Change, Fetched } from '../types/changes';
import { getTotals, getTransaction, getTransactionPage, getVisits, getWeek } from './api/transactions';
import { changesSince, type QueueState } from './changes/changeQueue';
import { overlayList } from './changes/overlayTransactions';
import { remindersIn } from './changes/reminderEdits';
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

/** The transactions that a filter lets through, or the month's visits to one transaction's merchant. */
export type ListSource = ListFilter & { visitsOf?: string };

export function pagesQuery(scope: MemberScope, source: ListSource): PagesQuery {
  const { visitsOf, ...filter } = source;
  const request = (cursor: string): Promise<TransactionPage> =>
    visitsOf
      ? getVisits(scope.http, visitsOf)
      : getTransactionPage(scope.http, { ...filter, cursor: cursor || undefined });
  return {
    queryKey: [...LISTS_KEY, source],
    queryFn: ({ pageParam }) => tagged(scope, () => request(pageParam)),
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

export function totalsQuery({ http }: MemberScope, filter: ListFilter): UseQueryOptions<FoundTotals> {
  return { queryKey: [...TRANSACTIONS_KEY, 'totals', filter], queryFn: () => getTotals(http, filter) };
}

export function weekQuery({ http }: MemberScope, today: Day): UseQueryOptions<WeekSummary> {
  return { queryKey: [...TRANSACTIONS_KEY, 'week', today], queryFn: () => getWeek(http) };
}

/** With no pages yet, the list of one state holds what the member has moved into it on this device. */
export function rowsOf(
  pages: Fetched<TransactionPage>[],
  state: ReviewState | undefined,
  queue: QueueState,
): Transaction[] {
  const loaded = { items: pages.flatMap(({ body }) => body.items), nextCursor: pages.at(-1)?.body.nextCursor ?? null };
  // Pages are asked for in order, so the first has the oldest tag.
  return overlayList(loaded, state, changesSince(queue, pages[0]?.acceptedBefore ?? 0));
}

/** All that a filter lets through, up to as many as can be selected. */
export async function fetchAllOf(
  scope: MemberScope,
  filter: ListFilter,
): Promise<{ rows: Transaction[]; all: boolean }> {
  const pages: Fetched<TransactionPage>[] = [];
  let cursor: string | null | undefined;
  while (cursor !== null && pages.length * INBOX_LIMITS.longPage < INBOX_LIMITS.selected) {
    const request = { ...filter, cursor, size: 'long' as const };
    const page = await tagged(scope, () => getTransactionPage(scope.http, request));
    pages.push(page);
    cursor = page.body.nextCursor;
  }
  return { rows: rowsOf(pages, filter.state, scope.queue.state.get()), all: cursor === null };
}

/** The newest copy of each transaction in any loaded list or, failing that, the one that a change of the member's carries. */
export function loadedTransactions({ queries }: MemberScope, queue: QueueState): Map<string, Transaction> {
  const changes = changesSince(queue, 0);
  const carried = overlayList({ items: changes.flatMap(carriedBy), nextCursor: null }, undefined, changes);
  const lists = queries.getQueryCache().findAll({ queryKey: LISTS_KEY });
  const listed = lists
    .sort((one, other) => one.state.dataUpdatedAt - other.state.dataUpdatedAt)
    .flatMap(({ state }) => rowsOf((state.data as Pages | undefined)?.pages ?? [], undefined, queue));
  return new Map([...carried, ...listed].map((transaction) => [transaction.id, transaction]));
}

function carriedBy(change: Change): Transaction[] {
  if ('transactions' in change) return change.transactions;
  return 'batch' in change
    ? change.batch.head
    : remindersIn(change).flatMap(({ transaction, noteLeftOut }) => (noteLeftOut ? [] : transaction));
}
