import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anAccount } from '../accounts/testing/builders';
import { aMovement } from '../inbox/testing/builders';
import type { Movement } from '../movements/api';
import { dayAround, SEEDED } from '../testing/seeded';
import { billBehind, candidatesAmong, matchBills, type MatchingInput, type OccurrenceRuling } from './matching';
import { aBill } from './testing/builders';

const accounts = [
  anAccount(),
  anAccount({ id: 'card', type: 'creditCard' }),
  anAccount({ id: 'savings', type: 'savings' }),
];
type Given = Partial<MatchingInput> & { outflows?: Movement[] };
const match = ({ bills = [aBill()], outflows = [], ...input }: Given) =>
  matchBills({
    month: '2027-03',
    bills,
    accounts,
    rulings: [],
    candidates: candidatesAmong(outflows, { bills, accounts }),
    ...input,
  });
const paid = (input: Given) =>
  match(input).flatMap(({ billId, dueDate, paidBy }) => (paidBy ? [`${billId} ${dueDate}`] : []));
const ruling = (fields: Partial<OccurrenceRuling>): OccurrenceRuling => ({
  billId: 'phone',
  month: '2027-03',
  mark: null,
  payment: null,
  rejectedIds: [],
  ...fields,
});

test('one percent either way pays, and a cent more does not', () => {
  const pays = (amountCents: number) => paid({ outflows: [aMovement({ amountCents })] }).length === 1;
  assert.deepEqual([-9899, -9900, -10_100, -10_101].map(pays), [false, true, true, false]);
});

test('a payment counts from the 1st or a week early, until ten days late', () => {
  const paidOn = (dueDay: number, date: string) =>
    paid({ bills: [aBill({ dueDay })], outflows: [aMovement({ date })] });
  assert.deepEqual(paidOn(1, '2027-03-24'), []);
  assert.deepEqual(paidOn(1, '2027-03-25'), ['phone 2027-04-01']);
  assert.deepEqual(paidOn(1, '2027-03-11'), ['phone 2027-03-01']);
  assert.deepEqual(paidOn(1, '2027-03-12'), []);
  assert.deepEqual(paidOn(15, '2027-03-01'), ['phone 2027-03-15']);
  assert.deepEqual(paidOn(28, '2027-03-02'), ['phone 2027-02-28']);
});

test('a shared word outranks a nearer date', () => {
  const bills = [
    aBill({ id: 'reel', name: 'Reel Stream', dueDay: 10 }),
    aBill({ id: 'sam', name: 'Sam’s Café', dueDay: 20 }),
  ];
  for (const merchant of ['SAMS 0042', 'cafe*1'])
    assert.deepEqual(paid({ bills, outflows: [aMovement({ merchant })] }), ['sam 2027-03-20']);
});

test('only a payment from before the bill was added can go to the month before', () => {
  const paidOn = (date: string) =>
    paid({ bills: [aBill({ dueDay: 28, addedOn: '2027-03-05' })], outflows: [aMovement({ date })] });
  assert.deepEqual([paidOn('2027-03-04'), paidOn('2027-03-05')], [[], ['phone 2027-03-28']]);
});

test('a near miss in the bill’s name is a question until it is turned down', () => {
  const input = { bills: [aBill({ name: 'Wren' })], outflows: [aMovement({ amountCents: -10_640 })] };
  assert.deepEqual(
    match(input).map(({ paidBy, question }) => [paidBy, question?.id]),
    [[null, 'payment']],
  );
  assert.equal(match({ ...input, rulings: [ruling({ rejectedIds: ['payment'] })] })[0].question, null);
});

test('a month marked paid by hand keeps its late payment from paying the next', () => {
  const input = { bills: [aBill({ dueDay: 28 })], outflows: [aMovement({ date: '2027-03-02' })] };
  assert.deepEqual(paid({ ...input, rulings: [ruling({ month: '2027-02', mark: 'paid' })] }), ['phone 2027-02-28']);
  assert.deepEqual(paid({ ...input, rulings: [ruling({ month: '2027-02', mark: 'skipped' })] }), ['phone 2027-03-28']);
});

const names = fc.constantFrom('Wren Mobile', 'Cedar Rent', 'Wren payment', 'The Gym');
const amounts = fc.constantFrom(1000, 1005, 1020, 5000);
const scenes = fc.record({
  bills: fc
    .array(
      fc.record({
        name: names,
        amountCents: amounts,
        dueDay: fc.integer({ min: 1, max: 31 }),
        accountId: fc.constantFrom('checking', 'card', null),
        addedOn: dayAround('2027-02-01', 40),
      }),
    )
    .map((bills) => bills.map((fields, index) => aBill({ ...fields, id: `b${index}` }))),
  outflows: fc
    .array(
      fc.record({
        merchant: names,
        amountCents: amounts.map((cents) => -cents),
        date: dayAround('2027-03-01', 45),
        accountId: fc.constantFrom('checking', 'card', 'savings'),
      }),
      { maxLength: 30 },
    )
    .map((outflows) => outflows.map((fields, index) => aMovement({ ...fields, id: `t${index}` }))),
});

test('one transaction never pays, or is asked about for, two occurrences', () => {
  fc.assert(
    fc.property(scenes, ({ bills, outflows }) => {
      const rulings = outflows.slice(0, 1).map((payment) => ruling({ billId: 'b0', mark: 'paid', payment }));
      const used = match({ bills, outflows, rulings }).flatMap(({ paidBy, question }) =>
        [paidBy?.id ?? [], question?.id ?? []].flat(),
      );
      assert.equal(new Set(used).size, used.length);
    }),
    SEEDED,
  );
});

test('the order of bills and transactions changes nothing', () => {
  const sorted = (input: Partial<MatchingInput>) =>
    match(input)
      .map((occurrence) => JSON.stringify(occurrence))
      .sort();
  fc.assert(
    fc.property(scenes, ({ bills, outflows }) => {
      assert.deepEqual(
        sorted({ bills: bills.toReversed(), outflows: outflows.toReversed() }),
        sorted({ bills, outflows }),
      );
    }),
    SEEDED,
  );
});

test('a mark holds however far ahead it is, as a distant payday can reach it', () => {
  const marks = match({ rulings: [ruling({ month: '2027-09', mark: 'skipped' })] });
  assert.deepEqual(
    marks.map(({ dueDate, mark }) => [dueDate, mark]),
    [['2027-09-20', 'skipped']],
  );
});

test('an outflow of any date is known as a bill’s when its name, amount and account fit', () => {
  const bills = [aBill({ name: 'Larch Loan', amountCents: 210_00 })];
  const behind = (merchant: string, amountCents: number) =>
    billBehind(aMovement({ merchant, amountCents, date: '2026-06-26' }), { bills, accounts })?.name;
  assert.deepEqual(
    [behind('LARCH STUDENT', -210_00), behind('Birch Books', -210_00), behind('LARCH STUDENT', -20_00)],
    ['Larch Loan', undefined, undefined],
  );
});
