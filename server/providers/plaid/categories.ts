import type { PersonalFinanceCategory } from 'plaid';
import type { MovementCategory } from '../../../core/movements/api';

/** Plaid's primary categories, and the detailed ones that mean something else to us than their primary. */
const CATEGORY_BY_CODE = new Map(
  Object.entries<MovementCategory>({
    BANK_FEES: 'fee',
    BANK_FEES_INTEREST_CHARGE: 'interest',
    ENTERTAINMENT: 'fun',
    FOOD_AND_DRINK: 'eatingOut',
    FOOD_AND_DRINK_GROCERIES: 'groceries',
    GENERAL_MERCHANDISE: 'shops',
    GENERAL_SERVICES: 'services',
    GENERAL_SERVICES_INSURANCE: 'insurance',
    GOVERNMENT_AND_NON_PROFIT: 'services',
    HOME_IMPROVEMENT: 'home',
    INCOME: 'income',
    INCOME_INTEREST_EARNED: 'interest',
    INCOME_SALARY: 'pay',
    INCOME_WAGES: 'pay',
    LOAN_PAYMENTS: 'loan',
    LOAN_PAYMENTS_CREDIT_CARD_PAYMENT: 'cardPayment',
    MEDICAL: 'health',
    PERSONAL_CARE: 'care',
    RENT_AND_UTILITIES: 'utilities',
    RENT_AND_UTILITIES_INTERNET_AND_CABLE: 'phone',
    RENT_AND_UTILITIES_RENT: 'home',
    RENT_AND_UTILITIES_TELEPHONE: 'phone',
    TRANSFER_IN: 'transfer',
    TRANSFER_OUT: 'transfer',
    TRANSFER_OUT_WITHDRAWAL: 'cash',
    TRANSPORTATION: 'transport',
    TRANSPORTATION_GAS: 'fuel',
    TRAVEL: 'travel',
  }),
);

export const readCategory = (codes: PersonalFinanceCategory | null | undefined): MovementCategory | null =>
  (codes && (CATEGORY_BY_CODE.get(codes.detailed) ?? CATEGORY_BY_CODE.get(codes.primary))) ?? null;
