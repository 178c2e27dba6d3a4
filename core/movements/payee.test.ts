import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/seeded';
import { shareWord } from '../text';
import { namesPayee, payeeKey, payeeName, payeeOf, samePayee } from './payee';

test('one payee is known through references, dates, case and truncation', () => {
  const spellings = [
    ['Oakwood Properties', 'OAKWOOD PROP ACH 0115 REF 88123', 'Oakwood Prop ACH 0310 REF 91222', 'OAKWOOD PROPERT'],
    ['Reel Stream', 'REELSTREAM.COM 800-555-0142 CA', 'PAYPAL *REEL STREAM 4029357733', 'CHECKCARD 0212 REEL STREAM'],
    ['Glow Electric', 'GLOW ELECTRIC DES:UTIL ID:77A1 INDN:A LEE', 'ORIG CO NAME:GLOW ELECTRIC CO ENTRY DESCR:POWER'],
    ['AT&T', 'ATT*BILL PAYMENT 800-555-0100 TX 02/14', 'AT & T Payment'],
    ['Cedar Rent', 'CEDAR RENT JAN', 'Cedar Rent February 2027', 'RETURNED ITEM CEDAR RENT'],
    ["Dana O'Neil", 'ZELLE TO DANA ONEIL ON 03/01 REF # PP0Q7', 'Zelle payment to Dana O’Neil JPM99ab'],
    [
      'Fern Gym',
      'PURCHASE AUTHORIZED ON 08/30 FERN GYM AUSTIN TX S3001 CARD 4444',
      'SQ *FERN GYM',
      'FERN GYM SAN JOSE CA',
    ],
    ['Café Été', 'CAFE ETE #22'],
  ];
  for (const [index, texts] of spellings.entries()) {
    for (const one of texts) {
      for (const other of texts) assert.ok(samePayee(one, other), `${one} / ${other}`);
      for (const stranger of spellings.slice(index + 1).flat()) assert.ok(!samePayee(one, stranger), stranger);
    }
  }
});

test('names that only start alike are different payees', () => {
  const pairs = [
    ['Cedar Rent', 'Cedar Cafe'],
    ['Ridge Cab', 'Ridge Cable'],
    ['Maple Card Payment', 'Maple Street Grocers'],
    ['Maple Street Dental', 'Maple Street Grocers'],
    ['Zelle to Sam', 'Zelle to Samantha'],
    ['PAYPAL *REEL STREAM', 'PAYPAL *BIRCH BOOKS'],
  ] as const;
  for (const [one, other] of pairs) assert.ok(!samePayee(one, other), `${one} / ${other}`);
});

test('checks, bare transfers, payment apps and cash name no one', () => {
  const texts = ['CHECK 1042', 'Check Paid #558', 'Online Transfer', 'Venmo', 'VENMO PAYMENT 10234', 'Cash App', ''];
  texts.push('Online Banking transfer to SAV 1234 Confirmation# 88', 'ATM W/D 0142 OLIVE ST', 'Mobile Deposit');
  texts.push('VENMO DES:PAYMENT ID:1023 INDN:ROBIN LEE CO ID:32 WEB', 'PAYPAL INST XFER WEB ID: PAYPALSI77');
  texts.push('ONLINE TRANSFER REF #IBAGEQKOC TO SAVINGS', 'PAYPAL 402-555-0133 CA 03/14');
  for (const text of texts) assert.equal(payeeKey(text), null, text);
  assert.ok(!samePayee('Venmo', 'Venmo'));
});

test("the bank's own text names the payee where the cleaned name does not", () => {
  const zelle = { merchant: 'Zelle', bankText: 'ZELLE TO DANA LEE 0301' };
  assert.equal(payeeOf(zelle), 'dana lee');
  assert.ok(namesPayee(zelle, payeeKey('Dana Lee')));
});

test('no number after a name changes its payee', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100 }), fc.constantFrom(' ', ' #', ' REF ', '*', ' ID:'), (number, label) => {
      assert.equal(payeeKey(`WREN MOBILE${label}${number}`), 'wren mobile');
    }),
    SEEDED,
  );
});

test('a name to show loses the references, and a tidy one stays', () => {
  const texts = ['OAKWOOD PROP ACH 0215 REF 90467', 'AT&T 0042', 'Mortgage Payment', 'CHECK 1042', "SAM'S CLUB #81"];
  assert.deepEqual(texts.map(payeeName), ['Oakwood Prop', 'AT&T', 'Mortgage Payment', 'CHECK 1042', "Sam's Club"]);
});

test('names share a word unless it is a filler, and a short name counts whole', () => {
  assert.ok(shareWord('Rent', 'CEDAR RENT 0301'));
  assert.ok(shareWord('AT&T', 'ATT*BILL PAYMENT'));
  assert.ok(shareWord('BP', 'BP#9531 RIDGE RD'));
  assert.ok(!shareWord('AT&T', 'Lunch at T Bar'));
  assert.ok(!shareWord('Maple Card payment', 'JUNIPER CAFE CARD 4821 PAYMENT'));
  assert.ok(!shareWord('POS PENDING 4410', 'POS 4410 BIRCH BOOKS'));
  for (const words of ['POINT OF SALE WITHDRAWAL', 'DBT CRD', 'VISA DDA PUR', 'TEMPORARY AUTHORIZATION']) {
    assert.ok(!shareWord(`${words} FERN GYM`, `${words} BIRCH BOOKS`), words);
  }
  assert.ok(shareWord('Visa', 'PINE BANK VISA PAYMENT'));
});
