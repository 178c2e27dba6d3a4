import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { FoundTotals, Transaction } from '../../../core/inbox/api';
import { newestFirst, oneRowEach } from '../../../core/inbox/order';
import { fitsSearch, searchPieces } from '../../../core/inbox/search';
import { loadedTransactions, totalsQuery } from '../../services/transactionQueries';
import { useQueueState } from '../data/useChanges';
import { useSnapshot } from '../data/useSnapshot';
import { useDebouncedText } from '../forms/useDebouncedText';
import { useMemberScope } from '../members/useSession';
import { type TransactionListing, usePages } from './usePages';

export interface FoundListing extends TransactionListing {
  /** Of all that the search finds, once the server has said. */
  totals: FoundTotals | undefined;
}

/**
 * What a search finds in all of the history, or in one account's. With neither, nothing.
 * What is on the device answers at once, and the server's answer takes its place.
 */
export function useFoundList(search: string, accountId?: string): FoundListing {
  const scope = useMemberScope();
  const q = search.trim();
  const asked = useDebouncedText(q) === q && (q !== '' || accountId !== undefined);
  const filter = { q: q || undefined, accountId };
  const paged = usePages(filter, asked);
  const { data: totals } = useQuery({ ...totalsQuery(scope, filter), enabled: asked && q !== '' });

  const answered = asked && paged.fetched;
  const onDevice = useOnDevice(!answered && (q !== '' || accountId !== undefined));
  const rows = useMemo(() => {
    if (answered) return oneRowEach(paged.rows);
    const pieces = searchPieces(q);
    const fits = (row: Transaction): boolean => (!accountId || row.accountId === accountId) && fitsSearch(row, pieces);
    return oneRowEach(onDevice.filter(fits).sort(newestFirst));
  }, [answered, paged.rows, onDevice, q, accountId]);

  const end = answered || paged.end === 'offline' || paged.end === 'failed' ? paged.end : 'loading';
  return { ...paged, rows, end, totals: answered ? totals : undefined };
}

function useOnDevice(wanted: boolean): Transaction[] {
  const scope = useMemberScope();
  const queue = useQueueState();
  const head = useSnapshot(({ inbox }) => (wanted ? inbox : undefined));
  return useMemo(() => {
    if (!wanted) return [];
    const known = loadedTransactions(scope, queue);
    for (const item of head ? [...head.worthALook, ...head.items] : []) known.set(item.id, item);
    return [...known.values()];
  }, [wanted, scope, queue, head]);
}
