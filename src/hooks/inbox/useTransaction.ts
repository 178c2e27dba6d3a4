import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Transaction, TransactionDetails } from '../../../core/inbox/api';
import { changesSince } from '../../services/changes/changeQueue';
import { overlayTransaction } from '../../services/changes/overlayTransactions';
import { detailsQuery, loadedTransactions } from '../../services/transactionQueries';
import { billsBehind } from '../../utils/transactionBills';
import { failedWith } from '../../utils/requestFailure';
import { useQueueState } from '../data/useChanges';
import { useSnapshotView } from '../data/useSnapshot';
import { useMemberScope } from '../members/useSession';

export type Details = Omit<TransactionDetails, keyof Transaction>;

type TransactionLookup =
  | { status: 'found'; transaction: Transaction; details: Details }
  | { status: 'loading' | 'gone' | 'failed'; retry: () => Promise<unknown> };

/** One transaction: at once from whatever the device holds, and then from the server. */
export function useTransaction(id: string): TransactionLookup {
  const scope = useMemberScope();
  const queue = useQueueState();
  const { snapshot } = useSnapshotView();
  const { data, error, refetch } = useQuery(detailsQuery(scope, id));

  const found = useMemo(() => {
    const inHead = snapshot ? [...snapshot.inbox.worthALook, ...snapshot.inbox.items] : [];
    const reminders = snapshot ? [...snapshot.reminders, ...snapshot.doneReminders] : [];
    const newest = (wanted: string, fetched?: Transaction | null): Transaction | undefined =>
      inHead.find((item) => item.id === wanted) ??
      (data && fetched?.id === wanted
        ? overlayTransaction(fetched, changesSince(queue, data.acceptedBefore))
        : undefined) ??
      loadedTransactions(scope, queue).get(wanted) ??
      reminders.find(({ transactionId, noteLeftOut }) => transactionId === wanted && !noteLeftOut)?.transaction;

    const [fetched, fetchedDetails] = data ? parted(data.body) : [];
    // The server answers for one that was merged with the one that stayed.
    const transaction = newest(fetched?.id ?? id, fetched);
    if (!transaction) return undefined;
    const otherSide = (transaction.transferId && newest(transaction.transferId, fetchedDetails?.otherSide)) || null;
    const details = fetchedDetails ?? { ...billsBehind(transaction, snapshot), visits: null };
    return { status: 'found' as const, transaction, details: { ...details, otherSide } };
  }, [scope, snapshot, data, queue, id]);

  if (failedWith(error, 400, 404)) return { status: 'gone', retry: refetch };
  return found ?? { status: error ? 'failed' : 'loading', retry: refetch };
}

function parted({
  paidBill,
  returnedBill,
  otherSide,
  visits,
  ...transaction
}: TransactionDetails): [Transaction, Details] {
  return [transaction, { paidBill, returnedBill, otherSide, visits }];
}
