import fc from 'fast-check';
import { shiftDay } from '../../../core/days';
import { compareText } from '../../../core/text';
import { TODAY, withBalances } from './files';

const SHOPS = [
  'METRO LOOP',
  'CORNER GROCER #12',
  'JUNIPER CAFE, PORTLAND',
  'BIRCH & SONS',
  'THE LONG NAMED HARDWARE AND GARDEN SUPPLY CO',
];

/** Few shops, amounts and days, so that twins and near twins are common. */
const purchase = fc.record({
  date: fc.integer({ min: 0, max: 20 }).map((back) => shiftDay(TODAY, -back)),
  text: fc.constantFrom(...SHOPS),
  cents: fc.oneof(fc.constantFrom(-2_90, -45_00), fc.integer({ min: -1500_00, max: -1 })),
});
const refund = purchase.map((row) => ({ ...row, text: 'FERN GYM REFUND', cents: -row.cents }));

export const ledgers = (opening: number) =>
  fc.array(fc.oneof({ arbitrary: purchase, weight: 5 }, refund), { minLength: 1, maxLength: 25 }).map((rows) =>
    withBalances(
      rows.toSorted((one, other) => compareText(one.date, other.date)),
      opening,
    ),
  );
