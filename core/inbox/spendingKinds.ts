import type { MovementCategory } from '../movements/api';
import { categoryOf } from '../movements/kinds';
import type { Worded } from '../movements/wording';

/** The dozen kinds that a row's icon and the week's card tell apart. */
export const SPENDING_KIND_NAMES = {
  groceries: 'Groceries',
  eatingOut: 'Eating out',
  gettingAround: 'Getting around',
  travel: 'Travel',
  shops: 'Shops',
  fun: 'Fun',
  health: 'Health',
  care: 'Fitness and care',
  home: 'Home',
  utilities: 'Utilities and phone',
  services: 'Services and loans',
  fees: 'Fees and interest',
  cash: 'Cash',
} as const;
export type SpendingKind = keyof typeof SPENDING_KIND_NAMES;

const KIND_OF: Record<MovementCategory, SpendingKind | null> = {
  groceries: 'groceries',
  eatingOut: 'eatingOut',
  fuel: 'gettingAround',
  transport: 'gettingAround',
  travel: 'travel',
  shops: 'shops',
  fun: 'fun',
  health: 'health',
  care: 'care',
  home: 'home',
  utilities: 'utilities',
  phone: 'utilities',
  insurance: 'services',
  loan: 'services',
  services: 'services',
  fee: 'fees',
  interest: 'fees',
  cash: 'cash',
  pay: null,
  income: null,
  transfer: null,
  cardPayment: null,
};

export function spendingKindOf(movement: Worded): SpendingKind | null {
  const category = categoryOf(movement);
  return category && KIND_OF[category];
}
