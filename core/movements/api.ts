import type { Day } from '../days';

/** What a movement was for, in our own words, whichever provider or file named it. */
export const CATEGORIES = [
  'groceries',
  'eatingOut',
  'fuel',
  'transport',
  'travel',
  'shops',
  'fun',
  'health',
  'home',
  'utilities',
  'phone',
  'insurance',
  'loan',
  'care',
  'services',
  'fee',
  'interest',
  'pay',
  'income',
  'transfer',
  'cardPayment',
  'cash',
] as const;
export type MovementCategory = (typeof CATEGORIES)[number];

export interface Movement {
  id: string;
  accountId: string;
  /** Negative is money out. */
  amountCents: number;
  merchant: string;
  date: Day;
  /** The bank's own text, where `merchant` is the provider's cleaned name for it. */
  bankText?: string;
  /** As the provider classed it. */
  category?: MovementCategory;
}
