import { type Day, laterDay } from '../days';
import type { BalancePicture } from './smartBalance';

export interface CashStep {
  day: Day;
  billNames: string[];
  billsCents: number;
  leftCents: number;
}

export interface CashPath {
  from: Day;
  through: Day;
  /** Checking less cards and cushion. */
  startCents: number;
  /** One for each day on which bills leave. */
  steps: CashStep[];
  /** The smart balance. */
  endCents: number;
}

/** How cash steps down to the smart balance. A waiting bill that is subtracted leaves today. */
export function daysAhead({ balance, subtracted, windowEnd }: BalancePicture, today: Day): CashPath {
  const startCents = balance.totalCents + balance.billsCents;
  const steps = new Map<Day, CashStep>();
  let leftCents = startCents;
  for (const { bill, dueDate } of subtracted) {
    const day = laterDay(dueDate, today);
    const { billNames = [], billsCents = 0 } = steps.get(day) ?? {};
    leftCents -= bill.amountCents;
    steps.set(day, { day, billNames: [...billNames, bill.name], billsCents: billsCents + bill.amountCents, leftCents });
  }
  return { from: today, through: windowEnd, startCents, steps: [...steps.values()], endCents: leftCents };
}
