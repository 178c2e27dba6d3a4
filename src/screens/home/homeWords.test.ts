import { anAccount, anInstitution } from '../../../core/accounts/testing/builders';
import { type Ledger, smartBalanceOf } from '../../../core/balance/smartBalance';
import { aBalancePart, formulaSettings } from '../../../core/balance/testing/builders';
import { aBill } from '../../../core/bills/testing/builders';
import { aMovement } from '../../../core/inbox/testing/builders';
import { billInDoubt, footnotes, gentleLine, waitingWords } from './homeWords';

function home(parts: Partial<Ledger> = {}, stale = false) {
  const ledger = {
    settings: formulaSettings(),
    institutions: [anInstitution()],
    accounts: [anAccount()],
    bills: [aBill()],
    occurrences: [],
    ...aBalancePart(),
    ...parts,
  };
  const picture = smartBalanceOf(ledger, '2027-03-10')!;
  return {
    line: gentleLine(ledger, picture, stale),
    inDoubt: billInDoubt(picture)?.bill.name,
    waiting: waitingWords(picture).join(' '),
    notes: footnotes(ledger, picture).map(({ text }) => text),
  };
}

const restOfMonth = formulaSettings({ billWindow: 'restOfMonth' });
const lateRent = aBill({ id: 'rent', name: 'Rent', amountCents: 800_00, dueDay: 8 });

test('the line fits a comfortable, a tight and a negative balance', () => {
  expect(home().line).toBe('Your bills are covered. This is what’s left.');
  expect(home({ bills: [aBill({ amountCents: 1150_00 })] }).line).toBe('Your bills are covered, with little to spare.');
  expect(home({ bills: [aBill({ amountCents: 1200_01 })] }).line).toMatch(/^Things are tight/);
});

test.each([
  ['a bill waits', home({ bills: [aBill({ dueDay: 10 })] })],
  [
    'a waiting bill is subtracted',
    home({ bills: [aBill({ dueDay: 10 })], settings: formulaSettings({ countUntilPaid: true }) }),
  ],
  ['bills are not subtracted', home({ settings: formulaSettings({ subtractBills: false }) })],
  ['there are no bills', home({ bills: [] })],
  ['a bill is switched off', home({ bills: [aBill({ includedInSmartBalance: false })] })],
  [
    'a balance is not known',
    home({
      accounts: [anAccount(), anAccount({ id: 'card', type: 'creditCard', balanceCents: 0, balanceKnown: false })],
    }),
  ],
  ['the data is old', home({}, true)],
])('the line does not say covered when %s', (_when, { line }) => {
  expect(line).not.toMatch(/covered/);
});

test('waiting bills are named with what is left after them, and the line goes by that', () => {
  expect(home({ settings: restOfMonth, bills: [lateRent] }).waiting).toBe(
    'Rent, $800.00, hasn’t left yet. $400.00 after it.',
  );
  const two = home({ settings: restOfMonth, bills: [lateRent, aBill({ amountCents: 500_00, dueDay: 9 })] });
  expect(two.waiting).toBe('2 bills, $1,300.00, haven’t left yet. −$100.00 after them.');
  expect(two.line).toMatch(/^Things are tight/);
  const counted = home({ settings: { ...restOfMonth, countUntilPaid: true }, bills: [lateRent] });
  expect(counted.waiting).toBe('Rent, $800.00, hasn’t left yet. It’s already set aside.');
});

test('notes say what the number does not hold', () => {
  const { line, notes } = home({
    settings: restOfMonth,
    institutions: [anInstitution({ lastSyncAt: null })],
    bills: [{ ...lateRent, dueDay: 1, addedOn: '2027-03-05' }],
    settlingPayments: [{ amountCents: 300_00, date: '2027-03-08' }],
  });
  expect(line).toBe('Bills through Mar 31 are covered. This is what’s left.');
  expect(notes).toEqual([
    'Not counted yet: Rent, $800.00, due Apr 1.',
    'A $300.00 card payment may still be settling.',
    'Transactions from Pine Bank are still on their way.',
  ]);
});

test('a card alone is not called tight', () => {
  const { line } = home({ accounts: [anAccount({ type: 'creditCard', balanceCents: 300_00 })] });
  expect(line).toBe('No checking account is counted, so this is only what you owe.');
});

test('Home asks about a held-back bill only when the payment is near its amount', () => {
  const askedAbout = (amountCents: number) => {
    const unpaid = { billId: 'rent', dueDate: '2027-03-08', mark: null, paidBy: null, rejectedIds: [] };
    return home({ bills: [lateRent], occurrences: [{ ...unpaid, question: aMovement({ amountCents }) }] }).inDoubt;
  };
  expect([askedAbout(-825_00), askedAbout(-12_00)]).toEqual(['Rent', undefined]);
});
