import type { PayRhythm } from '../../balance/api';
import type { Day } from '../../days';
import type { FoundRhythm } from '../../finding/api';
import type { Movement } from '../../movements/api';

export type HouseholdAccountId = 'checking' | 'card' | 'savings';

/** What a movement really was. */
export type Truth =
  | 'bill'
  | 'returned'
  | 'pay'
  | 'spending'
  | 'duplicate'
  | 'refund'
  | 'cash'
  | 'friend'
  | 'fee'
  | 'interest'
  | 'transfer'
  | 'cardPayment';

export interface TrueMovement extends Movement {
  accountId: HouseholdAccountId;
  truth: Truth;
  billId?: string;
  /** The first payment of a fixed bill at a higher price. */
  priceRise?: boolean;
  /** The other side of a move between the household's own accounts. */
  otherSideId?: string;
}

export interface TruePayment {
  dueDate: Day;
  /** When the money leaves for good. */
  paidOn: Day;
  amountCents: number;
}

export interface TrueBill {
  id: string;
  name: string;
  every: FoundRhythm;
  varies: boolean;
  /** They run on for over a year past the household's last day, unless the bill stops. */
  payments: TruePayment[];
}

export interface HouseholdOptions {
  /** The last day with movements. */
  lastDay: Day;
  days: number;
  /** Whether the provider classes movements. */
  categories: boolean;
  /** Whether merchants are the bank's own text, with references, and not cleaned names. */
  rawText: boolean;
  pay: PayRhythm | 'irregular';
  /** Debt that stays on the card and is charged interest. At 0 the card is paid in full. */
  carriedCents: number;
  /** Purchases on an ordinary day, habits aside. */
  purchasesADay: number;
}

export interface HouseholdAccount {
  id: HouseholdAccountId;
  name: string;
  type: 'checking' | 'creditCard' | 'savings';
  /** Before the first movement. On the card, what is owed. */
  openingCents: number;
}

export interface Household extends HouseholdOptions {
  firstDay: Day;
  accounts: HouseholdAccount[];
  /** Oldest first. */
  movements: TrueMovement[];
  bills: TrueBill[];
}
