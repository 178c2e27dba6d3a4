import { useQuery } from '@tanstack/react-query';
import type { Reminder } from '../../../core/reminders/api';
import { getRemindersOf } from '../../services/api/reminders';
import { changesSince } from '../../services/changes/changeQueue';
import { overlayDone } from '../../services/changes/overlayReminders';
import type { Fetched } from '../../types/changes';
import { useQueueState } from '../data/useChanges';
import { useMemberScope } from '../members/useSession';
import { useDoneReminders, useReminders } from './useReminders';

/** All that the snapshot holds, and any done ones of this deposit or transaction that are too old for it. */
function useWithOlder(kind: 'deposits' | 'transactions', id: string): Reminder[] {
  const { http, queue } = useMemberScope();
  const queueState = useQueueState();
  const done = useDoneReminders();
  const held = [...(useReminders() ?? []), ...done];
  const { data } = useQuery({
    queryKey: ['reminders', kind, id],
    async queryFn(): Promise<Fetched<Reminder[]>> {
      const acceptedBefore = queue.state.get().accepted.length;
      return { body: await getRemindersOf(http, kind, id), acceptedBefore };
    },
    enabled: done.length > 0,
  });
  const fetched = data ? overlayDone(data.body, changesSince(queueState, data.acceptedBefore)) : [];
  return [...held, ...fetched.filter((older) => !held.some((reminder) => reminder.id === older.id))];
}

export function useDoneOn(transactionId: string): Reminder[] {
  return useWithOlder('transactions', transactionId).filter(
    (reminder) => reminder.state === 'done' && reminder.transactionId === transactionId,
  );
}

/** The reminders, open or done, that a deposit has repaid. */
export function useRepaidBy(depositId: string): Reminder[] {
  return useWithOlder('deposits', depositId).filter(({ repayments }) =>
    repayments.some(({ transactionId }) => transactionId === depositId),
  );
}
