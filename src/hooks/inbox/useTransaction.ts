import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Transaction, TransactionDetails } from '../../../core/inbox/api';
import { changesSince } from '../../services/changes/changeQueue';
import { overlayTransaction } from '../../services/changes/overlayTransactions';
import type { LiveSnapshot } from '../../services/snapshotStore';
import { detailsQuery, findLoaded } from '../../services/transactionQueries';
import { failedWith } from '../../utils/requestFailure';
import { useQueueState } from '../data/useChanges';
import { useSnapshotView } from '../data/useSnapshot';
import { useMemberScope } from '../members/useSession';

type TransactionLookup =
  | { status: 'found'; transaction: Transaction; paidBill: TransactionDetails['paidBill'] }
  | { status: 'loading' | 'gone' | 'failed'; retry: () => Promise<unknown> };

/** One transaction: at once from whatever the device holds, and then from the server. */
export function useTransaction(id: string): TransactionLookup {
  const scope = useMemberScope();
  const queue = useQueueState();
  const { snapshot } = useSnapshotView();
  const { data, error, refetch } = useQuery(detailsQuery(scope, id));

  const transaction = useMemo(() => {
    const inSnapshot =
      snapshot?.inbox.items.find((item) => item.id === id) ??
      snapshot?.reminders.find(({ transactionId }) => transactionId === id)?.transaction;
    if (inSnapshot) return inSnapshot;
    const fetched = data ?? findLoaded(scope, queue, id);
    return fetched && overlayTransaction(fetched.body, changesSince(queue, fetched.acceptedBefore));
  }, [scope, snapshot, data, queue, id]);

  if (failedWith(error, 400, 404)) return { status: 'gone', retry: refetch };
  if (!transaction) return { status: error ? 'failed' : 'loading', retry: refetch };
  return { status: 'found', transaction, paidBill: data ? data.body.paidBill : billPaidIn(snapshot, id) };
}

function billPaidIn(snapshot: LiveSnapshot | null, transactionId: string): TransactionDetails['paidBill'] {
  const occurrence = snapshot?.occurrences.find(({ paidBy }) => paidBy?.id === transactionId);
  const bill = snapshot?.bills.find(({ id }) => id === occurrence?.billId);
  return occurrence && bill ? { id: bill.id, name: bill.name, dueDate: occurrence.dueDate } : null;
}
