import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { InboxHead, ReviewState, Transaction } from '../../../core/inbox/api';
import { newestFirst } from '../../../core/inbox/order';
import { PAGE_SIZE } from '../../../core/limits';
import { foldText } from '../../../core/text';
import { pagesQuery, rowsOf } from '../../services/transactionQueries';
import { useQueueState } from '../data/useChanges';
import { useOnline } from '../data/useOnline';
import { useSnapshot } from '../data/useSnapshot';
import { useDebouncedText } from '../forms/useDebouncedText';
import { useMemberScope } from '../members/useSession';

/** What lies past the last row: nothing, more on its way, or more that cannot be had now. */
export type ListEnd = 'complete' | 'loading' | 'offline' | 'failed';

export interface TransactionListing {
  rows: Transaction[];
  end: ListEnd;
  loadMore: () => void;
  refresh: () => Promise<void>;
}

/** The transactions in one state, newest first, with the member's changes. `search` narrows it by merchant or note. */
export function useTransactionList(state: ReviewState, search = '', enabled = true): TransactionListing {
  const online = useOnline();
  const head = useSnapshot(({ inbox }) => (state === 'toReview' ? inbox : undefined));
  const headIsAll = head !== undefined && (!head.nextCursor || head.toReviewCount <= head.items.length);
  const all = usePages(state, '', enabled && !headIsAll);
  const loaded = useMemo(() => (headIsAll ? head.items : afterHead(head, all.rows)), [head, headIsAll, all.rows]);
  const loadedEnd = headIsAll ? 'complete' : all.end;

  const text = foldText(search).trim();
  const asked = useDebouncedText(search.trim());
  const asksServer = text !== '' && loadedEnd !== 'complete' && online;
  const found = usePages(state, asked, asksServer && asked !== '');
  const answered = asksServer && found.fetched && foldText(asked).trim() === text;

  // What is loaded answers at once, and the server's answer takes its place.
  const source = answered ? found.rows : loaded;
  const rows = useMemo(() => (text ? source.filter((row) => holds(row, text)) : source), [source, text]);

  if (!asksServer) return { rows, end: loadedEnd, loadMore: all.loadMore, refresh: all.refresh };
  const end = answered || found.end === 'failed' ? found.end : 'loading';
  return { rows, end, loadMore: found.loadMore, refresh: found.refresh };
}

const holds = ({ merchant, note }: Transaction, text: string): boolean =>
  foldText(merchant).includes(text) || foldText(note ?? '').includes(text);

/** The head is the fresher of the two, so the pages count only from where it stops. */
function afterHead(head: InboxHead | undefined, paged: Transaction[]): Transaction[] {
  const last = head?.items.at(-1);
  if (!head || !last) return paged;
  const inHead = new Set(head.items.map(({ id }) => id));
  return [...head.items, ...paged.filter((row) => newestFirst(row, last) > 0 && !inHead.has(row.id))];
}

function usePages(state: ReviewState, q: string, enabled: boolean): TransactionListing & { fetched: boolean } {
  const scope = useMemberScope();
  const queue = useQueueState();
  const online = useOnline();
  const query = useInfiniteQuery({ ...pagesQuery(scope, state, q), enabled });
  const { data, hasNextPage, isFetching, isError, fetchNextPage, refetch } = query;
  const rows = useMemo(() => (enabled ? rowsOf(data, state, queue) : []), [enabled, data, state, queue]);

  // A number of rows and not of pages, so that the list fills up again as it is reviewed.
  const [reach, setReach] = useState({ state, q, rows: 0 });
  const wanted = (reach.state === state && reach.q === q ? reach.rows : 0) + PAGE_SIZE;
  const short = enabled && online && hasNextPage && !isFetching && !isError && rows.length <= wanted;
  useEffect(() => {
    if (short) void fetchNextPage({ cancelRefetch: false });
  }, [short, data, fetchNextPage]);

  // An arrival can belong on any page, and many can push rows out of the head that no page holds yet.
  const lastArrival = useSnapshot(({ inbox }) => inbox.lastArrival);
  const readThrough = useRef(lastArrival);
  useEffect(() => {
    if (!enabled || readThrough.current === lastArrival) return;
    readThrough.current = lastArrival;
    void refetch({ cancelRefetch: false });
  }, [enabled, lastArrival, refetch]);

  const unfinished: ListEnd = !online ? 'offline' : isError && !isFetching ? 'failed' : 'loading';
  return {
    rows,
    end: data && !hasNextPage ? 'complete' : unfinished,
    fetched: data !== undefined,
    loadMore: () => setReach({ state, q, rows: rows.length }),
    refresh: scope.refresh,
  };
}
