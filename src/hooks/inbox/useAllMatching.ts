import type { Transaction } from '../../../core/inbox/api';
import { INBOX_LIMITS } from '../../../core/inbox/limits';
import { oneRowEach } from '../../../core/inbox/order';
import type { ListFilter } from '../../../core/inbox/schemas';
import { groupDigits } from '../../../core/text';
import { fetchAllOf } from '../../services/transactionQueries';
import { useShowToast } from '../feedback/useShowToast';
import { useMemberScope } from '../members/useSession';
import type { TransactionListing } from './usePages';

/** Gives every row of a list, loaded or not. Where it has to give fewer, it says so. */
export function useAllMatching(filter: ListFilter, { rows, end }: TransactionListing): () => Promise<Transaction[]> {
  const scope = useMemberScope();
  const showToast = useShowToast();
  const explain = (message: string): void => showToast({ icon: 'information-circle-outline', message });
  return async () => {
    if (end === 'complete') return rows;
    const fetched = end === 'offline' ? null : await fetchAllOf(scope, filter).catch(() => null);
    if (!fetched) explain('Only those on this device are selected. The rest couldn’t be loaded.');
    else if (!fetched.all) explain(`The newest ${groupDigits(INBOX_LIMITS.selected)} are selected.`);
    // Those on screen come first, so that a transfer is selected by the side that shows.
    return oneRowEach([...new Map([...rows, ...(fetched?.rows ?? [])].map((row) => [row.id, row])).values()]);
  };
}
