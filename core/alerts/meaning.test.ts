import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REASON_WORDS } from '../inbox/flagWords';
import { type Meaning, meaningWords } from './meaning';

const rent = { billName: 'Rent', part: false, price: null, returned: false };
const NO_NUMBER = { fromCents: null, toCents: null };

test('the second line says what a movement was', () => {
  const cases: [Meaning, string | null][] = [
    [{}, null],
    [{ bill: rent }, 'That was Rent.'],
    [{ bill: { ...rent, billName: 'Rent\nand <b>more</b>', part: true } }, 'That was part of Rent and <b>more</b>.'],
    [
      { bill: { ...rent, price: { fromCents: 800_00, toCents: 850_00 } }, flag: 'priceRise' },
      'That was Rent, up from $800.00.',
    ],
    [{ bill: { ...rent, price: { fromCents: 800_00, toCents: 750_00 } } }, 'That was Rent, down from $800.00.'],
    [{ bill: { ...rent, returned: true }, flag: 'returned' }, 'The payment for Rent came back.'],
    [{ bill: rent, flag: 'duplicate' }, `That was Rent. ${REASON_WORDS.duplicate}.`],
    [{ flag: 'duplicate' }, `${REASON_WORDS.duplicate}.`],
    [{ transferId: 'other' }, 'That was between your own accounts.'],
  ];
  for (const [meaning, words] of cases) assert.equal(meaningWords(meaning, NO_NUMBER), words);
});

test('it ends on the number, which is “still” that only if it did not move', () => {
  const after = (fromCents: number | null) => meaningWords({ bill: rent }, { fromCents, toCents: 412_30 });
  assert.equal(after(412_30), 'That was Rent. Your smart balance is still $412.30.');
  for (const other of [412_31, null]) assert.equal(after(other), 'That was Rent. Your smart balance is now $412.30.');
});
