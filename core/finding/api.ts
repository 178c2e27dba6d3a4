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
  /** The member's card that it pays. */
  paysCardId: string | null;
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

export interface OfferedBill extends Omit<Suggestion, 'payments'> {
  /** The latest few, newest first. */
  payments: Pick<Movement, 'date' | 'amountCents'>[];
}

export interface Offers {
  /** Largest first. */
  bills: OfferedBill[];
  /** One payment of each. */
  totalCents: number;
  /** Null once the member has set a pay amount, or has turned this one down. */
  pay: FoundPay | null;
  /** A history has come in and is still being looked through. */
  looking: boolean;
}

export interface FindingPart {
  offers: Offers;
}

export const NO_OFFERS: Offers = { bills: [], totalCents: 0, pay: null, looking: false };

/** Stands for the found pay among the ids that are accepted or dismissed. */
export const PAY_OFFER_ID = 'pay';
