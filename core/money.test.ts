import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  centsFromDollars,
  formatCents,
  formatMovement,
  MAX_AMOUNT_CENTS,
  readTypedAmount,
  speakMovement,
} from './money';
import { SEEDED } from './testing/seeded';

test('amounts are read as people type them', () => {
  const typed = {
    '1,200.50': 120_050,
    '1,200': 120_000,
    $12: 1200,
    '+$12.00': 1200,
    '\u202a$1,\u200b200\u202c\u200e': 120_000,
    ' 12 ': 1200,
    '.47': 47,
    '12.': 1200,
    '12,50': 1250,
    '12,5': 1250,
    '$ 7.5': 750,
    '0': 0,
  };
  for (const [text, cents] of Object.entries(typed)) assert.deepEqual(readTypedAmount(text), { cents }, text);
});

test('text that is not plainly one amount is refused with a reason', () => {
  for (const text of [
    '1e3',
    '12abc',
    '1.2.3',
    '1 0',
    '-5',
    '12.345',
    '',
    '$',
    '.',
    ',',
    '1,2345',
    '0,500',
    '1.200,50',
    '100000000',
  ]) {
    assert.match(readTypedAmount(text).problem ?? '', /\w+ \w+/, text);
  }
});

test('an amount that is shown reads back as itself', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
      (cents) => readTypedAmount(formatCents(cents)).cents === cents,
    ),
    SEEDED,
  );
});

test('any text gives whole cents within the limit or a reason', () => {
  const nearAmounts = fc.string({ unit: fc.constantFrom(...'0123456789.,$- e') });
  fc.assert(
    fc.property(fc.oneof(nearAmounts, fc.string({ unit: 'binary' })), (text) => {
      const { cents, problem } = readTypedAmount(text);
      return Boolean(problem) || (Number.isInteger(cents) && cents! >= 0 && cents! <= MAX_AMOUNT_CENTS);
    }),
    SEEDED,
  );
});

test('a provider’s dollars are rounded, never cut', () => {
  assert.deepEqual(
    [19.99, -19.99, 1.005, -1.005, 0.1 + 0.2, -0.001].map(centsFromDollars),
    [1999, -1999, 101, -101, 30, 0],
  );
  fc.assert(
    fc.property(
      fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS }),
      (cents) => centsFromDollars(cents / 100) === cents,
    ),
    SEEDED,
  );
});

test('zero has no sign, and direction is spoken', () => {
  assert.deepEqual([-0, 5, -6440, 190_000].map(formatMovement), ['$0.00', '+$0.05', '−$64.40', '+$1,900.00']);
  assert.deepEqual([-4210, 4210].map(speakMovement), ['$42.10 out', '$42.10 in']);
});
