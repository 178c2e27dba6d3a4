import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { ListedTransaction } from '../../../core/inbox/order';
import { PAGE_SIZE } from '../../../core/limits';
import { type ListSource, pagesQuery, rowsOf } from '../../services/transactionQueries';
import { useQueueState } from '../data/useChanges';
import { useOnline } from '../data/useOnline';
import { useMemberScope } from '../members/useSession';

/** What lies past the last row: nothing, more that is not needed yet, more on its way, or more that cannot be had now. */
export type ListEnd = 'complete' | 'more' | 'loading' | 'offline' | 'failed';

export interface TransactionListing {
  rows: ListedTransaction[];
  end: ListEnd;
  loadMore: () => void;
  refresh: () => Promise<void>;
}

const NO_ROWS: ListedTransaction[] = [];

/** The server's pages of one list, with the member's changes laid over them. */
export function usePages(source: ListSource, enabled: boolean): TransactionListing & { fetched: boolean } {
  const scope = useMemberScope();
  const queue = useQueueState();
  const online = useOnline();
  const { state } = source;
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    ...pagesQuery(scope, source),
    enabled,
  });
  const rows = useMemo(
    () => (enabled ? rowsOf(data?.pages ?? [], state, queue) : NO_ROWS),
    [enabled, data, state, queue],
  );

  // A number of rows and not of pages, so that the list fills up again as it is reviewed.
  const list = JSON.stringify(source);
  const [reach, setReach] = useState({ list, rows: 0 });
  const wanted = (reach.list === list ? reach.rows : 0) + PAGE_SIZE;
  const short = enabled && online && hasNextPage && !isFetching && !isError && rows.length <= wanted;
  useEffect(() => {
    if (short) void fetchNextPage({ cancelRefetch: false });
  }, [short, data, fetchNextPage]);

  const awaited = !data || isFetching || short ? 'loading' : 'more';
  const unfinished: ListEnd = !online ? 'offline' : isError && !isFetching ? 'failed' : awaited;
  return {
    rows,
    end: data && !hasNextPage ? 'complete' : unfinished,
    fetched: data !== undefined,
    loadMore: () => setReach({ list, rows: rows.length }),
    refresh: scope.refresh,
  };
}
