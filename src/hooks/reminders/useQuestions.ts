import { useMemo } from 'react';
import { groupBy } from '../../../core/groupBy';
import type { Reminder } from '../../../core/reminders/api';
import { type Question, questionsAmong } from '../../../core/reminders/questions';
import { useDoneReminders, useOffers } from './useReminders';

/** "Was this from Sam?", the likeliest first. */
export function useDepositQuestions(): Question[] {
  const offers = useOffers();
  return useMemo(() => questionsAmong(offers), [offers]);
}

/** The done reminders to ask about reopening, by the deposit that fell short. */
export function useFallenShort(): Reminder[][] {
  const shortDeposit = ({ repayments }: Reminder): string =>
    repayments.find(({ released, askedCents }) => released || askedCents)?.transactionId ?? '';
  return [
    ...groupBy(
      useDoneReminders().filter(({ fellShort }) => fellShort),
      shortDeposit,
    ).values(),
  ];
}
