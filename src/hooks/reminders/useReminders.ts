import { useMemo } from 'react';
import type { Deposit, Reminder } from '../../../core/reminders/api';
import { type Offer, offersFor } from '../../../core/reminders/offers';
import { useSnapshot } from '../data/useSnapshot';

const NONE: never[] = [];

/** The open reminders, or undefined until there is a snapshot. */
export const useReminders = (): Reminder[] | undefined => useSnapshot(({ reminders }) => reminders);

export const useDoneReminders = (): Reminder[] => useSnapshot(({ doneReminders }) => doneReminders) ?? NONE;

/** The deposits that the device holds, with what each has left. */
export const useHeldDeposits = (): Deposit[] => useSnapshot(({ reminderDeposits }) => reminderDeposits) ?? NONE;

export function useReminderOn(transactionId: string): Reminder | undefined {
  return useSnapshot(({ reminders }) => reminders.find((reminder) => reminder.transactionId === transactionId));
}

/** Every way that a deposit may be a repayment, the likeliest first. */
export function useOffers(): Offer[] {
  const [reminders, deposits] = [useReminders(), useHeldDeposits()];
  return useMemo(() => offersFor(reminders ?? NONE, deposits), [reminders, deposits]);
}

/** Latest first, and then those on reminders that the server may not have yet. */
export function usePayerNames(): (string | null)[] {
  const known = useSnapshot(({ knownPayers }) => knownPayers) ?? NONE;
  const held = [...(useReminders() ?? NONE), ...useDoneReminders()];
  return [...known, ...held.flatMap(({ shares }) => shares.map(({ fromWhom }) => fromWhom))];
}
