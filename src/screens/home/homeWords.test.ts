import { anAccount, anInstitution } from '../../../core/accounts/testing/builders';
import { smartBalanceOf } from '../../../core/balance/smartBalance';
import { aLedger, formulaSettings } from '../../../core/balance/testing/builders';
import { aBill } from '../../../core/bills/testing/builders';
import { NO_OFFERS } from '../../../core/finding/api';
import { sumCents } from '../../../core/money';
import type { DatedLedger } from '../../hooks/balance/useLedger';
import { breakdownLines } from './breakdownLines';
import { footnotes, gentleLine, perDayWords, waitingWords } from './homeWords';

const bill = (amountCents: number, dueDay: number, more = {}) =>
  aBill({ id: `due ${dueDay}`, amountCents, dueDay, addedOn: '2027-03-05', ...more });

function home(parts: Partial<DatedLedger> = {}, stale = false) {
  const ledger = { ...aLedger({ bills: [bill(100_00, 20)] }), offers: NO_OFFERS, today: '2027-03-10', ...parts };
  const picture = smartBalanceOf(ledger, ledger.today)!;
  const lines = breakdownLines(ledger.settings, picture);
  expect(sumCents(lines, ({ value }) => Number(value) || 0)).toBe(picture.balance.totalCents);
  return {
    line: gentleLine(ledger, picture, stale),
    perDay: perDayWords(ledger, picture, stale),
    waiting: waitingWords(picture, stale)?.join(' '),
    notes: footnotes(ledger, picture, stale).map(({ text }) => text),
    lines: lines.slice(1).map(({ label, value, beneath }) => [label, value, beneath].filter(Boolean)),
  };
}

const restOfMonth = formulaSettings({ billWindow: 'restOfMonth' });
const payday = { date: '2027-03-19', every: 'twoWeeks', amountCents: 1000_00 } as const;
const withPay = formulaSettings({ payday });
const lateRent = bill(800_00, 8, { name: 'Rent' });
const card = anAccount({ id: 'card', name: 'Maple Card', type: 'creditCard', balanceCents: 3930_00 });
const offered = { ...NO_OFFERS, bills: [{ ...bill(800_00, 1), accountId: 'checking' }] } as DatedLedger['offers'];

test('the line fits a comfortable, a tight and a negative balance', () => {
  expect(home().line).toBe('Your bills are covered. This is what’s left.');
  expect(home({ bills: [bill(1150_00, 20)] }).line).toBe('Your bills are covered, with little to spare.');
  expect(home({ bills: [bill(1200_01, 20)] }).line).toMatch(/^Things are tight/);
});

test('pay is said to cover a shortfall only when every bill is then paid on time', () => {
  const lineFor = (cents: number, dueDay: number, more = {}) =>
    home({ settings: withPay, bills: [bill(cents, dueDay, { addedOn: '2027-03-10' })], ...more }).line;
  expect(lineFor(1500_00, 1)).toBe('Your pay on Mar 19 covers this.');
  expect(lineFor(2500_00, 5)).toBe('Your pay through Apr 2 covers this.');
  expect(lineFor(1500_00, 16)).toBe('Things are tight until your pay on Mar 19.');
  expect(lineFor(4000_00, 1)).toBe('Things are tight. Looking is a good first step.');
  expect(lineFor(1500_00, 1, { offers: offered })).not.toMatch(/covers/);
  expect(lineFor(1500_00, 1, { today: '2027-03-19' })).toBe('Your pay is due today. It counts once it arrives.');
});

test('old data that has seen no pay is not called tight', () => {
  const parts = { settings: withPay, payConfirmedOn: '2027-03-10', today: '2027-03-24', bills: [bill(1500_00, 1)] };
  expect(home(parts).line).toMatch(/^Things are tight/);
  expect(home(parts, true).line).toBe('This is from a while ago. Any pay since isn’t in it.');
});

test('a short window that is covered still tells of a tight day after it', () => {
  const { line } = home({ settings: { ...restOfMonth, payday }, bills: [bill(2500_00, 1)] });
  expect(line).toBe('Bills through Mar 31 are covered. It gets tight around Apr 1.');
});

test.each([
  ['a bill waits', home({ bills: [bill(100_00, 10)] })],
  ['bills are not subtracted', home({ settings: formulaSettings({ subtractBills: false }) })],
  ['there are no bills', home({ bills: [] })],
  ['a bill is switched off', home({ bills: [aBill({ includedInSmartBalance: false })] })],
  ['a balance is not known', home({ accounts: [anAccount(), { ...card, balanceCents: 0, balanceKnown: false }] })],
  ['the data is old', home({}, true)],
  ['found bills wait', home({ offers: offered })],
  ['the history is on its way', home({ institutions: [anInstitution({ historyPending: true })] })],
])('the line does not say covered when %s', (_when, { line }) => {
  expect(line).not.toMatch(/covered/);
});

test('there is a per-day figure only where it is a promise that holds', () => {
  const untilPayday = formulaSettings({ billWindow: 'untilPayday', payday: { date: '2027-03-19', every: 'twoWeeks' } });
  expect(home({ settings: withPay }).perDay).toBe('a day keeps every bill covered.');
  expect(home({ settings: withPay }, true).perDay).toBe('a day, going by the last update.');
  expect(home().perDay).toBe('a day through Apr 9.');
  expect(home({ settings: restOfMonth }).perDay).toBe('a day through Mar 31, before later bills.');
  for (const parts of [{ offers: offered }, { bills: [] }, { settings: untilPayday }]) {
    expect(home(parts).perDay).toBeNull();
  }
});

test('waiting bills are named with what is left after them, and the line goes by that', () => {
  const waiting = (...bills: DatedLedger['bills']) => home({ settings: restOfMonth, bills });
  expect(waiting(lateRent).waiting).toBe('Rent, $800.00, hasn’t left yet. $400.00 after it.');
  const two = waiting(lateRent, bill(500_00, 9));
  expect(two.waiting).toBe('2 bills, $1,300.00, haven’t left yet. −$100.00 after them.');
  expect(two.line).toMatch(/^Things are tight/);
  expect(waiting(lateRent, bill(100_00, 9, { payee: 'Wren' })).waiting).toBe(
    'Rent, $800.00, hasn’t left yet. $300.00 after it.',
  );
});

test('a waiting bill that is set aside is only a note, and old data cannot say that it has not left', () => {
  const parts = { bills: [bill(100_00, 8, { name: 'Phone', payee: 'Wren' })] };
  expect(home(parts)).toMatchObject({
    line: 'Your bills are covered. This is what’s left.',
    waiting: undefined,
    notes: ['Phone, $100.00, hasn’t left yet. It’s set aside.'],
  });
  expect(home(parts, true).notes).toEqual(['Phone, $100.00, may have left since the last update. It’s set aside.']);
});

test('a card payment on its way is mentioned once', () => {
  const { lines, notes } = home({
    accounts: [anAccount(), card],
    settlingPayments: [{ amountCents: 930_00, date: '2027-03-09', cardId: 'card' }],
  });
  expect([lines[0], notes]).toEqual([
    ['Owed on cards', -3000_00],
    ['A $930.00 card payment may still be settling. It’s already off what you owe.'],
  ]);
});

test('notes say what the number does not hold', () => {
  const { line, notes } = home({
    settings: restOfMonth,
    bills: [bill(800_00, 1, { name: 'Rent' })],
    settlingPayments: [
      { amountCents: 300_00, date: '2027-03-08', cardId: null },
      { amountCents: 90_00, date: '2027-03-09', cardId: null, cardFirst: true },
    ],
  });
  expect(line).toBe('Bills through Mar 31 are covered. This is what’s left.');
  expect(notes).toEqual([
    'Not counted yet: Rent, $800.00, due Apr 1.',
    'A $300.00 card payment may still be settling.',
    'A $90.00 card payment may still have to leave checking.',
  ]);
});

test('the whole debt shows on a card that is being paid down, and on one that is switched off', () => {
  const cardLine = (fields: object) =>
    home({
      accounts: [anAccount(), { ...card, ...fields }],
      bills: [bill(120_00, 15, { paysCardId: 'card' })],
      cardDebts: [{ cardId: 'card', startCents: 4240_00, interestCents: null }],
    }).lines[0];
  expect(cardLine({ carriedCents: 3880_00 })).toEqual([
    'New on Maple Card',
    -50_00,
    '$3,930.00 owed in all · $360.00 paid down',
  ]);
  expect(cardLine({ includedInSmartBalance: false })).toEqual([
    'Maple Card',
    'Not subtracted',
    '$3,930.00 owed in all',
  ]);
});

test('what is kept back is a line of its own', () => {
  const { lines } = home({ settings: { ...withPay, billWindow: 'untilPayday' }, bills: [bill(1500_00, 1)] });
  expect(lines.at(-1)).toEqual(['Kept back for after payday', -500_00]);
});

test('a card alone is not called tight', () => {
  expect(home({ accounts: [card] }).line).toBe('No checking account is counted, so this is only what you owe.');
});
