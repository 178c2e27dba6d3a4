// What the words in a row mean.
import type { MovementCategory } from '../../../core/movements/api';

const anyOf = (words: string): RegExp => new RegExp(`\\b(?:${words.split(/,\s*/).join('|')})\\b`, 'i');

const KINDS = {
  in: anyOf(
    'credits?, cr, deposit, dep, directdep, refund, return, reversal, income, dividend, div, in, inflow, dslip',
  ),
  out: anyOf('debits?, dr, db, withdrawal, w/d, sale, purchase, fee, srvchg, charge, check, expense, out, outflow'),
  /** "Credit card payment" and "debit card refund" say nothing by their first word. */
  card: /\b(?:credit|debit|check) ?card\b/gi,
};

/** What a type column says: 1 for money in, -1 for money out and 0 for neither. */
export function directionOfKind(kind: string, onCard: boolean): number {
  if (kind.length === 1) return { C: 1, '+': 1, D: -1, '-': -1 }[kind.toUpperCase()] ?? 0;
  const words = kind.replace(/_/g, ' ').replace(KINDS.card, ' ');
  const [comesIn, goesOut] = [KINDS.in.test(words), KINDS.out.test(words)];
  if (comesIn || goesOut) return Number(comesIn) - Number(goesOut);
  if (/^(?:bill )?payment$/i.test(kind)) return onCard ? 1 : -1;
  return /^(?:pos|atm|debit.card|bill ?pay)$/i.test(kind) ? -1 : 0;
}

const TEXTS = {
  givenBack: anyOf('refund, reversal, cash ?back (?:bonus|reward|redemption), statement credit'),
  cardPaid: /\b(?:payment|pymt|pmt)\b.{0,12}\bthank|\bpayment received\b/i,
  cardPaidTersely:
    /^(?:\w+ )?(?:online|mobile|internet|automatic|electronic|ach|autopay) ?(?:payment|pymt|pmt)\b|\bepayment\b|^(?:card )?(?:payment|autopay)$/i,
  paidIn:
    anyOf(`payroll, salary, paycheck, dir(?:ect)? ?dep, deposit, interest (?:paid|earned|payment|credit), dividend,
    (?:zelle|venmo|transfer|payment) from, cash ?out, ach credit`),
  paidOut:
    anyOf(`purchase, withdrawal, pos debit, ach debit, checkcard, (?:zelle|transfer|payment) to, interest charged?,
    (?:late|annual|service|monthly|overdraft|atm|transaction) fee`),
  everyday: anyOf(`rent, mortgage, grocery, grocers?, market, coffee, cafe, restaurant, pizza, pharmacy, fuel, gas, gym,
    electric, insurance, store, amazon, walmart, target, costco, netflix, spotify, starbucks, uber`),
};

export const readsAsCardPaid = (text: string): boolean => TEXTS.cardPaid.test(text);

/** What a description says outright, as `directionOfKind`. */
export function directionOfText(text: string, onCard: boolean): number {
  if (TEXTS.givenBack.test(text)) return 1;
  if (onCard && (TEXTS.cardPaid.test(text) || TEXTS.cardPaidTersely.test(text))) return 1;
  const comesIn = !onCard && TEXTS.paidIn.test(text);
  return Number(comesIn) - Number(TEXTS.paidOut.test(text));
}

/** Usually spending, though a refund can read the same. */
export const readsAsEveryday = (text: string): boolean => TEXTS.everyday.test(text);

const STATUSES = {
  pending: anyOf(
    'pending, processing, in progress, authori[sz]ed, authori[sz]ation, hold, unposted, uncleared, temporary',
  ),
  void: anyOf(
    'scheduled, upcoming, failed, declined, denied, rejected, cancell?ed, void(?:ed)?, expired, removed, reverted',
  ),
};

export function postingStateOf(status: string): 'posted' | 'pending' | 'void' {
  if (STATUSES.void.test(status)) return 'void';
  return STATUSES.pending.test(status) ? 'pending' : 'posted';
}

/** A bank's own categories and OFX's types. The first that fits wins. */
const CATEGORY_WORDS: [MovementCategory, RegExp][] = [
  ['cardPayment', anyOf('credit card payments?')],
  ['transfer', anyOf('transfers?, xfer')],
  ['pay', anyOf('paychecks?, payroll, salary')],
  ['interest', anyOf('interest, int')],
  ['fee', /^(?:bank |service )?fees?$|^srvchg$/i],
  ['utilities', anyOf('utilities')],
  ['phone', anyOf('phone, cable')],
  ['insurance', anyOf('insurance')],
  ['loan', anyOf('mortgages?, loans?')],
  ['groceries', anyOf('grocery, groceries, supermarkets?')],
  ['eatingOut', anyOf('restaurants?, dining, food & drink, fast food, coffee shops')],
  ['fuel', anyOf('gas, gasoline, fuel')],
  ['travel', anyOf('travel, airfare, airlines?, lodging, hotels?')],
  ['health', anyOf('health, medical, pharmacy')],
  ['fun', anyOf('entertainment')],
  ['shops', anyOf('shopping, merchandise, department stores, clothing')],
  ['cash', /^(?:atm|cash)$/i],
];

export const categoryOf = (text: string): MovementCategory | null =>
  (text && CATEGORY_WORDS.find(([, words]) => words.test(text))?.[0]) || null;

export const CURRENCY =
  /\b(?:USD|CAD|EUR|GBP|AUD|MXN|CHF|JPY|INR|NZD|SEK|NOK|DKK|BRL|SGD|CNY)\b|[€£¥₹]|\b(?:CA?|AU?|MX|NZ|R)\$/i;

/** The currency that a text names, unless it is US dollars. */
export function foreignCurrencyIn(text: string): string | undefined {
  const named = CURRENCY.exec(text)?.[0];
  return named?.toUpperCase() === 'USD' ? undefined : named;
}
