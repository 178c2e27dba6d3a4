import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { MovementCategory } from './api';
import {
  categoryOf,
  isEverydaySpending,
  readsAsCardPayment,
  readsAsCash,
  readsAsFee,
  readsAsOwnTransfer,
  readsAsPay,
  readsAsReturned,
  readsAsTransfer,
} from './kinds';
import type { Worded } from './wording';

const out = (merchant: string, more: Partial<Worded> = {}): Worded => ({ merchant, amountCents: -35_00, ...more });
const into = (merchant: string, more: Partial<Worded> = {}): Worded => ({ merchant, amountCents: 35_00, ...more });

function tellsApart(reads: (movement: Worded) => boolean, yes: Worded[], no: Worded[]): void {
  assert.deepEqual(
    yes.filter((each) => !reads(each)),
    [],
  );
  assert.deepEqual(no.filter(reads), []);
}

test('a fee is the bank’s own, or its interest', () => {
  const fees = [
    'OVERDRAFT FEE',
    'Monthly service fee',
    'NON-PINE ATM FEE-WITH',
    'FOREIGN TRANSACTION FEE',
    'Late fee',
    'ANNUAL MEMBERSHIP FEE',
    'SERVICE CHARGE',
    'INTEREST CHARGE ON PURCHASES',
    'Interest',
    'RETURNED ITEM FEE',
    'OVERDRAFT FEE FOR FERN GYM',
    'Fee',
    'Non-Sufficient Funds',
    'EXTENDED OVERDRAFT',
  ];
  const others = [
    'Toffee Shop',
    'Coffee Service',
    'Pinterest',
    'Points of Interest Tours',
    'HOA MONTHLY FEE',
    'Fern Gym annual fee',
    'Fee Brothers',
    'School lunch fee',
    'Delivery Service Fee',
    'Kite Car Rental late fee',
    'OVERDRAFT PROTECTION TRANSFER',
  ];
  tellsApart(
    readsAsFee,
    [
      ...fees.map((text) => out(text)),
      out('Pine Bank', { category: 'fee' }),
      out('Pine Bank', { bankText: 'NSF FEE' }),
    ],
    [
      ...others.map((text) => out(text)),
      into('Interest'),
      into('ATM FEE REBATE'),
      out('Annual fee', { category: 'care' }),
    ],
  );
});

test('a card payment is told from a payment by card', () => {
  const paying = [
    'Maple Card Payment',
    'Card payment',
    'PINE CREDIT CRD AUTOPAY 0042',
    'Payment to Pine card ending in 1234',
    'AMEX EPAYMENT ACH PMT',
    'DISCOVER E-PAYMENT',
    'CAPITAL ONE MOBILE PMT',
  ];
  const paid = ['Payment Received', 'AUTOMATIC PAYMENT - THANK', 'ONLINE PAYMENT, THANK YOU', 'Payment'];
  const others = [
    'DEBIT CARD PAYMENT WREN MOBILE',
    'CARD PAYMENT TO BIRCH BOOKS',
    'Mortgage Payment',
    'CAPITAL ONE AUTO PMT',
  ];
  tellsApart(
    readsAsCardPayment,
    [...paying.map((text) => out(text)), ...paid.map((text) => into(text)), out('Maple', { category: 'cardPayment' })],
    [...others.map((text) => out(text)), into('Zelle payment received'), into('Birch Books')],
  );
});

test('a transfer is no payment to a friend', () => {
  tellsApart(
    readsAsTransfer,
    [
      out('Online Transfer to SAV 0042'),
      into('TFR FRM CHECKING'),
      out('Withdrawal to My Savings'),
      out('Pine', { category: 'transfer' }),
    ],
    [
      out('PAYPAL INST XFER'),
      into('Zelle Transfer from Sam'),
      out('Venmo', { category: 'transfer' }),
      out('WIRE TRANSFER FEE'),
    ],
  );
  tellsApart(
    readsAsOwnTransfer,
    [into('Transfer in'), into('ONLINE TRANSFER FROM WAY2SAVE SAVINGS REF IB0GY'), into('Transfer from X4821 Pine')],
    [into('Transfer from Sam'), into('ALDER EXPENSE REIMB', { category: 'transfer' })],
  );
});

test('cash, pay and returned payments are known by their words and their direction', () => {
  tellsApart(
    readsAsCash,
    [out('ATM 0042'), out('Cash withdrawal')],
    [into('ATM DEPOSIT'), out('ATM FEE'), out('Batman Comics')],
  );
  tellsApart(
    readsAsPay,
    [into('Alder Payroll'), into('ALDER DIRECT DEP', { category: 'income' })],
    [out('Payroll Services'), into('Sam')],
  );
  tellsApart(
    readsAsReturned,
    [into('RETURNED ITEM CEDAR RENT'), into('ACH RETURN 0042'), into('Payment reversal')],
    [into('FEE REVERSAL'), into('Birch Books return'), into('TAX RETURN'), out('RETURNED ITEM FEE')],
  );
});

test('the category is the provider’s, or else the text’s, and only the provider’s makes everyday spending', () => {
  const expected: [string, MovementCategory | null][] = [
    ['Corner Grocer', 'groceries'],
    ['Juniper Café', 'eatingOut'],
    ['UBER EATS', 'eatingOut'],
    ['UBER TRIP', 'transport'],
    ['Ridge Fuel', 'fuel'],
    ['Valley Gas & Electric', 'utilities'],
    ['Cedar Rent', 'home'],
    ['Wren Mobile', 'phone'],
    ['MOBILE PURCHASE BIRCH BOOKS', 'shops'],
    ['Tidewater', null],
    ['', null],
  ];
  assert.deepEqual(
    expected.map(([text]) => [text, categoryOf(out(text))]),
    expected,
  );
  assert.equal(categoryOf(out('Corner Grocer', { category: 'health' })), 'health');
  tellsApart(
    isEverydaySpending,
    [out('Ridge', { category: 'fuel' })],
    [out('Ridge Fuel'), out('Wren', { category: 'phone' })],
  );
});
