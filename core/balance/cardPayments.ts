import { type Day, daysBetween } from '../days';
import type { Movement } from '../movements/api';
import { compareText } from '../text';
import type { SettlingPayment } from './api';

export const SETTLING_DAYS = 5;

type Dated = Pick<Movement, 'amountCents' | 'date'>;

export const stillSettling = ({ date }: SettlingPayment, today: Day): boolean =>
  daysBetween(date, today) <= SETTLING_DAYS;

/** The card payments that no equal credit on a card answers. A card can show its side first, and answers only one. */
export function unansweredCardPayments(payments: readonly Dated[], cardCredits: readonly Dated[]): SettlingPayment[] {
  const unused = [...cardCredits].sort(byDate);
  const unanswered: SettlingPayment[] = [];
  for (const { amountCents, date } of [...payments].sort(byDate)) {
    const answer = unused.findIndex(
      (credit) => credit.amountCents === -amountCents && daysBetween(credit.date, date) <= SETTLING_DAYS,
    );
    if (answer < 0) unanswered.push({ amountCents: -amountCents, date });
    else unused.splice(answer, 1);
  }
  return unanswered;
}

const byDate = (one: Dated, other: Dated): number => compareText(one.date, other.date);
