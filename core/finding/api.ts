import type { Payday } from '../balance/api';
import type { Rhythm, Schedule } from '../bills/schedule';
import type { Movement, MovementCategory } from '../movements/api';

export type FoundRhythm = Exclude<Rhythm, 'once'>;

/** A bill that the history shows, which counts for nothing until the member accepts it. */
export interface Suggestion {
  id: string;
  /** The payee as its latest payment shows it. */
  name: string;
  amountCents: number;
  varies: boolean;
  /** `from` is the first due date still unpaid. */
  schedule: Schedule;
  accountId: string;
  category: MovementCategory | null;
  /** Newest first. */
  payments: Pick<Movement, 'id' | 'merchant' | 'date' | 'amountCents'>[];
}

/** `date` is the next payday, and the amount is the lowest of the last three. */
export interface FoundPay extends Payday {
  amountCents: number;
  /** The payer as the latest deposit shows it. */
  name: string;
}

export interface Suggestions {
  items: Suggestion[];
  pay: FoundPay | null;
}

export interface Offers {
  /** Largest first. */
  bills: Omit<Suggestion, 'payments'>[];
  /** One payment of each. */
  totalCents: number;
  /** Null once the member has set a pay amount, or has turned this one down. */
  pay: FoundPay | null;
}

export interface FindingPart {
  offers: Offers;
}

export const NO_OFFERS: Offers = { bills: [], totalCents: 0, pay: null };
