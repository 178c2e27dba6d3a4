// What kind of thing a movement is. The provider's class is believed first; its text decides where there is none.
import { remembering } from '../text';
import type { MovementCategory } from './api';
import {
  ACCOUNT_NAMED,
  BANK_FEE,
  BANKING_WORD,
  BILL_AS_A_THING,
  CARD_WAS_PAID,
  CASH,
  INTEREST,
  NOT_A_BANK,
  PAY,
  PAYS_A_CARD,
  PERSON_TO_PERSON,
  RETURNED,
  SPENDING_WORDS,
  TRANSFER,
  type Worded,
  wordingOf,
} from './wording';

const EVERYDAY: ReadonlySet<MovementCategory> = new Set(['groceries', 'eatingOut', 'fuel', 'shops', 'travel']);

/** Null where neither the provider nor the text says. */
export function categoryOf(movement: Worded): MovementCategory | null {
  if (movement.category) return movement.category;
  return bankingOf(movement) ?? spendingIn(wordingOf(movement));
}

const spendingIn = remembering((text) => SPENDING_WORDS.find(([, words]) => words.test(text))?.[0] ?? null);

/** The kinds that are the bank's own business and no purchase. */
function bankingIn(text: string, moneyIn: boolean): MovementCategory | null {
  const fee = BANK_FEE.exec(text);
  if (fee && !NOT_A_BANK.test(text.slice(0, fee.index + fee[0].length))) return 'fee';
  if (INTEREST.test(text)) return 'interest';
  if (PERSON_TO_PERSON.test(text)) return null;
  if (moneyIn && PAY.test(text)) return 'pay';
  if (PAYS_A_CARD.test(text) || (moneyIn && CARD_WAS_PAID.test(text))) return 'cardPayment';
  if (TRANSFER.test(text)) return 'transfer';
  return !moneyIn && CASH.test(text) ? 'cash' : null;
}

const bankingOfInflow = remembering((text) => bankingIn(text, true));
const bankingOfOutflow = remembering((text) => bankingIn(text, false));
const bankingOf = (movement: Worded): MovementCategory | null =>
  (movement.amountCents > 0 ? bankingOfInflow : bankingOfOutflow)(wordingOf(movement));

/** Providers file much under these, so the text may know better. */
const isLoose = (category?: MovementCategory): boolean =>
  !category || category === 'transfer' || category === 'income' || category === 'loan';

const readsAs = (kind: MovementCategory, movement: Worded): boolean =>
  movement.category === kind || (isLoose(movement.category) && bankingOf(movement) === kind);

/** Food, fuel, shops or travel, by the provider's word alone. */
export const isEverydaySpending = ({ category }: Worded): boolean => category !== undefined && EVERYDAY.has(category);

/** Interest, earned or charged. */
export const readsAsInterest = (movement: Worded): boolean => readsAs('interest', movement);

/** Money out for a bank's fee or interest charge. */
export const readsAsFee = (movement: Worded): boolean =>
  movement.amountCents < 0 && (readsAs('fee', movement) || readsAsInterest(movement));

/** Through Venmo, Zelle or the like. */
export const readsAsPersonToPerson = (movement: Worded): boolean => PERSON_TO_PERSON.test(wordingOf(movement));

/** A move between accounts, which need not both be the member's. */
export const readsAsTransfer = (movement: Worded): boolean =>
  readsAs('transfer', movement) && !readsAsPersonToPerson(movement);

/** A transfer that speaks of an account ("from Savings", "to 4821") or of no one, unlike "Transfer from Sam". */
export const readsAsOwnTransfer = (movement: Worded): boolean =>
  readsAsTransfer(movement) && (ACCOUNT_NAMED.test(wordingOf(movement)) || wordsThatName(movement).length === 0);

/** The merchant's words, apart from numbers and what banks put on any move of money. */
export function wordsThatName({ merchant }: Pick<Worded, 'merchant'>): string[] {
  return wordingOf({ merchant })
    .replace(BILL_AS_A_THING, '')
    .split(' ')
    .filter((word) => word && !BANKING_WORD.test(word));
}

/** Either side of a payment to a card. Money in is one only if its account is a card, which the caller knows. */
export const readsAsCardPayment = (movement: Worded): boolean => readsAs('cardPayment', movement);

export const readsAsCash = (movement: Worded): boolean => movement.amountCents < 0 && readsAs('cash', movement);

export const readsAsPay = (movement: Worded): boolean => movement.amountCents > 0 && readsAs('pay', movement);

/** Money in that the bank marks as a payment returned or reversed. A shop's refund and a fee given back are not. */
export function readsAsReturned(movement: Worded): boolean {
  const text = wordingOf(movement);
  return movement.amountCents > 0 && RETURNED.test(text) && !/\b(?:fees?|purchase|merchandise)\b/.test(text);
}
