// How US banks word things. Each pattern is tried on text that `wordingOf` has made plain.
import { foldText, remembering } from '../text';
import type { Movement, MovementCategory } from './api';

export type Worded = Pick<Movement, 'amountCents' | 'merchant' | 'bankText' | 'category'>;

const plainWords = remembering((text) =>
  foldText(text)
    .replaceAll("'", '')
    .replace(/[^\p{L}\d&]+/gu, ' ')
    .trim(),
);

/** The merchant and the bank's text as lower-case words, with a bar between the two. */
export const wordingOf = ({ merchant, bankText }: Pick<Worded, 'merchant' | 'bankText'>): string =>
  bankText ? `${plainWords(merchant)} | ${plainWords(bankText)}` : plainWords(merchant);

/** A group that matches any one of a comma-separated list of patterns. */
const oneOf = (list: string): string => `(?:${list.trim().replace(/,\s+/g, '|')})`;
const wholeWords = (list: string): RegExp => new RegExp(`\\b${oneOf(list)}\\b`);

const PAYMENT = oneOf('e?payments?, e?pay, pmt, pymt, pmnt, pmts, auto ?pay, autopmt, billpay');
const MOVE = oneOf('transfers?, xfer, trnsfr, transf, tfr, trf');
const OWN_ACCOUNT = oneOf('savings?, sav, checking, chk, ck, share, money market, brokerage, acct, account');
const CARD = oneOf('card, crd, credit ?card, crcard, cardmember, visa, master ?card, cc');
const CARD_ISSUER = oneOf(`amex, american express, discover, capital one, citi, citicard, citibank, barclay\\w*,
  synchrony, comenity, credit one, applecard, chase, bk of amer`);
const FEE_CAUSE = oneOf(`overdraft, od, odp, nsf, insufficient, atm, monthly, service, svc, maintenance, maint, annual,
  late, foreign, frgn, international, intl, transaction, trans, fx, currency, wire, transfer, advance, returned,
  return, stop, statement, account, acct, card, bank, checking, savings, balance, courtesy, overlimit, limit,
  inactivity, dormant, excess, withdrawal, replacement, check`);

export const BANK_FEE = wholeWords(`${FEE_CAUSE}(?: \\w+){0,2} fees?, ^fees?(?= ?$| \\|| for | ${FEE_CAUSE}),
  (?:overdraft|od|nsf|funds|service|svc|maintenance|late|atm|item|analysis) (?:charge|chg|surcharge), overdraft item,
  (?:in|non ?)sufficient funds, ^(?:extended )?overdraft(?= ?$| \\|)`);
/** Others charge fees too. One of these before the fee's words means that it is not the bank's. */
export const NOT_A_BANK = wholeWords(`hoa, condo, association, gym, fit, fitness, club, school, tuition, college,
  university, parking, dmv, library, storage, daycare, apartments?, property, hotel, resort, air\\w*, ticket\\w*,
  delivery, shipping, booking, order, rental, cleaning`);
export const INTEREST = wholeWords(`interest (?:charged?s?|paid|earned|payment|credit|deposit|on), finance charges?,
  (?:purchases?|advance|credit|monthly|savings|overdraft|minimum|card) interest, ^(?:interest|dividends?)(?= ?$| \\|),
  (?:int|dividends?) (?:paid|earned), intrst`);

export const PERSON_TO_PERSON = wholeWords('venmo, zelle, cash ?app, square cash, apple cash, pay ?pal, quickpay');
export const TRANSFER = wholeWords(`${MOVE}, (?:to|from|frm)(?: my)? ${OWN_ACCOUNT}, keep the change, round ?up,
  auto ?save, moneylink, overdraft protection`);
export const ACCOUNT_NAMED = wholeWords(`${OWN_ACCOUNT}, (?:to|from|frm) x*\\d+`);
export const PAYS_A_CARD = wholeWords(`(?<!(?:debit|check|recurring|^) ?)${CARD}(?: \\w+){0,2} ${PAYMENT},
  ^${CARD}(?: \\d+)? ${PAYMENT}(?= ?$| \\|| \\d), ${PAYMENT} to(?: \\w+){0,3} ${CARD}, crcardpmt, ccpymt,
  storecrd, cardmember serv\\w*, ${CARD_ISSUER}(?: \\w+){0,2} credit ?card(?= ?$| \\|| id),
  ${CARD_ISSUER}(?: (?:des|ach|online|mobile|bank|gsbank|e|web))* ${PAYMENT}`);
export const CARD_WAS_PAID = wholeWords(`${PAYMENT} (?:received|thanks?|thankyou), thank you, ^${PAYMENT}(?= ?$| \\|),
  (?:automatic|online|internet|mobile|electronic|ach|autopay|card|phone) ${PAYMENT}, auto ?pay, directpay`);
export const CASH = wholeWords('atm, cash e?withdrawal, (?:teller|branch|counter) withdrawal, cash advance');
export const PAY = wholeWords('payroll, paycheck, salary, wages, direct dep\\w*, dir dep, dirdep, net pay');
export const RETURNED = wholeWords(`returned, reversed, reversal, unpaid item, bounced, paymentret,
  (?:ach|check|item|nsf|${PAYMENT}) (?:return|rtn|ret), (?:return|rtn) (?:of|ach|check|item|${PAYMENT})`);
/** "From Bill" names someone. */
export const BILL_AS_A_THING = /(?<!\b(?:to|from) )\bbill\b|\bbill(?= pay)/g;
/** Words that banks put on any move of money, and that name no one. */
export const BANKING_WORD = new RegExp(
  `^${oneOf(`${PAYMENT}, ${MOVE}, ${OWN_ACCOUNT}, ${CARD}, deposit, withdrawal, credit, debit, online, mobile, internet,
    electronic, automatic, recurring, scheduled, external, internal, ach, web, ppd, funds?, bank, banking, to, from,
    in, out, my, ref, id, dda, ccd, ending, received, standard, direct, x+, .*\\d.*`)}$`,
);

/** The first that fits wins, so "Uber Eats" comes before "Uber" and "Gas & Electric" before "Gas". */
export const SPENDING_WORDS: readonly (readonly [MovementCategory, RegExp])[] = [
  ['insurance', wholeWords('insurance, ins prem\\w*, assurance, geico, allstate, state farm, progressive')],
  ['loan', wholeWords('loans?, student ln, navient, nelnet, lending, afterpay, affirm, klarna')],
  [
    'phone',
    wholeWords(`wireless, mobile(?! (?:purchase|deposit|banking|payment)), internet(?! payment), phone, cable,
    broadband, fiber, verizon, at&t, att, comcast, xfinity, spectrum`),
  ],
  ['utilities', wholeWords('electric, energy, power, water, sewer, util\\w*, natural gas, gas co\\w*, waste, pg&e')],
  ['home', wholeWords('rent(?! a car), mortgage, mtg, apartments?, propert(?:y|ies), realty, hoa, storage')],
  [
    'eatingOut',
    wholeWords(`cafe, coffee, espresso, restaurants?, diner, bistro, grill, kitchen, pizza, pizzeria,
    burgers?, tacos?, taqueria, sushi, noodles?, ramen, thai, bakery, bagels?, donuts?, deli, bbq, bar, pub, tavern,
    brewing, brewery, eats, tst, doordash, grubhub, starbucks, dunkin, mcdonalds?, chipotle, subway, wendys, dominos,
    panera, kfc, chick fil a`),
  ],
  [
    'groceries',
    wholeWords(`grocers?, grocery, groceries, supermarket, (?<!money )market, foods?, farm stand, produce,
    butcher, trader joes?, kroger, safeway, aldi, lidl, publix, wegmans, albertsons, costco, instacart`),
  ],
  ['fuel', wholeWords('fuel, gas, petro\\w*, oil, shell, chevron, exxon\\w*, mobil, sunoco, arco, valero, citgo, bp')],
  ['travel', wholeWords('airlines?, airways, air, hotels?, motel, inn, resort, travel, airbnb, expedia, rent a car')],
  [
    'transport',
    wholeWords(`transit, metro, mta, rail, amtrak, bus, taxi, cab, uber, lyft, parking, tolls?, car ?wash,
    auto(?! ?pay| pymt), tires?`),
  ],
  [
    'health',
    wholeWords(`pharmacy, drugs?, dental, dentist, medical, clinic, hospital, health, doctor, therapy, vision,
    urgent care, vet, cvs, walgreens`),
  ],
  ['care', wholeWords('gym, fitness, fit, yoga, pilates, climbing, salon, barbers?, spa, nails, laundry, cleaners')],
  [
    'fun',
    wholeWords(`movies?, cinemas?, cinemark, theat(?:er|re)s?, music, streaming, games?, tickets?, museum, bowling,
    netflix, spotify, hulu, disney, hbo, youtube, steam, nintendo, playstation, xbox, itunes`),
  ],
  [
    'shops',
    wholeWords(`shop, store, books?, hardware, electronics, shoes, clothing, apparel, outfitters, boutique,
    florist, furniture, toys, pets?, supplies, outlet, mart, amazon, amzn, target, walmart, best buy, ebay, etsy,
    ikea, home depot, lowes`),
  ],
];
