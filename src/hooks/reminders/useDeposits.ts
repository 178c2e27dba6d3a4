import { useQuery } from '@tanstack/react-query';
import type { Deposit, Reminder } from '../../../core/reminders/api';
import { getRecentDeposits, getRepaidReminders } from '../../services/api/reminders';
import { changesSince } from '../../services/changes/changeQueue';
import { overlayRepaid } from '../../services/changes/overlayReminders';
import type { Fetched } from '../../types/changes';
import { useQueueState } from '../data/useChanges';
import { useOnline } from '../data/useOnline';
import { useMemberScope } from '../members/useSession';
import { useReminders } from './useReminders';

interface DepositChoices {
  deposits: Deposit[];
  /** Whether those beyond the likely ones are among them. */
  others: 'listed' | 'loading' | 'unreachable';
}

/** What a repayment can be tied to: the likely deposits, then other recent ones. */
export function useDepositChoices({ likelyRepayments, transactionId }: Reminder): DepositChoices {
  const { http } = useMemberScope();
  const online = useOnline();
  // What a deposit has left is only known once the server has every repayment.
  const caughtUp = useQueueState().waiting.length === 0;
  const { data, isError } = useQuery({
    queryKey: ['deposits'],
    queryFn: () => getRecentDeposits(http),
    enabled: online && caughtUp,
    gcTime: 0,
  });
  const taken = new Set([transactionId, ...likelyRepayments.map(({ id }) => id)]);
  return {
    deposits: [...likelyRepayments, ...(data ?? []).filter(({ id }) => !taken.has(id))],
    others: data ? 'listed' : online && !isError ? 'loading' : 'unreachable',
  };
}

/** The reminders, open or done, that a deposit has repaid. Each holds only the repayments tied to it. */
export function useRepaidBy(depositId: string): Reminder[] {
  const { http, queue } = useMemberScope();
  const queueState = useQueueState();
  const open = useReminders() ?? [];
  const { data } = useQuery({
    queryKey: ['repaidBy', depositId],
    async queryFn(): Promise<Fetched<Reminder[]>> {
      const acceptedBefore = queue.state.get().accepted.length;
      return { body: await getRepaidReminders(http, depositId), acceptedBefore };
    },
  });
  return overlayRepaid(depositId, data?.body ?? [], open, changesSince(queueState, data?.acceptedBefore ?? 0));
}
