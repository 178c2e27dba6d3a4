import { useQuery } from '@tanstack/react-query';
import type { Deposit } from '../../../core/reminders/api';
import { type Debt, debtKey } from '../../../core/reminders/debts';
import { couldRepay } from '../../../core/reminders/offers';
import { isCountedOn } from '../../../core/reminders/repayments';
import { compareText } from '../../../core/text';
import { getRecentDeposits } from '../../services/api/reminders';
import { useQueueState } from '../data/useChanges';
import { useOnline } from '../data/useOnline';
import { useMemberScope } from '../members/useSession';
import { useHeldDeposits, useOffers } from './useReminders';

interface DepositChoices {
  /** The likely ones, then others that came after the charge and could be from a person. */
  possible: Deposit[];
  /** Pay, transfers, those from before the charge and those that the member said no to. */
  unlikely: Deposit[];
  /** Whether those that the device does not hold are among them. */
  others: 'listed' | 'loading' | 'unreachable';
}

/** What a repayment can be tied to. */
export function useDepositChoices(debt: Debt): DepositChoices {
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
  const likely = useOffers().filter(({ debts }) => debts.some((other) => debtKey(other) === debtKey(debt)));
  const choices = [...likely.map(({ deposit }) => deposit), ...useHeldDeposits(), ...(data ?? [])]
    .filter(({ id }, index, all) => all.findIndex((other) => other.id === id) === index)
    .filter(
      ({ id, unclaimedCents }) => unclaimedCents > 0 && id !== debt.reminder.transactionId && !isCountedOn(debt, id),
    );
  return {
    possible: choices.filter((deposit) => couldRepay(debt, deposit)),
    unlikely: choices
      .filter((deposit) => !couldRepay(debt, deposit))
      .sort((one, other) => compareText(other.date, one.date)),
    others: data ? 'listed' : online && !isError ? 'loading' : 'unreachable',
  };
}
