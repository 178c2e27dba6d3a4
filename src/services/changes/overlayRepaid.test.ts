import { aReminder } from '../../../core/reminders/testing/builders';
import type { Change } from '../../types/changes';
import { overlayRepaid } from './overlayReminders';

const tied = { id: 'tied', amountCents: 35_00, transactionId: 'zelle', date: '2027-03-12' };
const cash = { id: 'cash', amountCents: 25_00, transactionId: null, date: '2027-03-11' };
const before = aReminder({ repayments: [cash] });
const after = aReminder({ repayments: [cash, tied] });

test('a deposit shows only its own repayments', () => {
  expect(overlayRepaid('zelle', [], [after], [])).toMatchObject([{ repayments: [tied] }]);
  expect(overlayRepaid('venmo', [], [after], [])).toEqual([]);
});

test('a reminder that was repaid and closed offline stays on its deposit', () => {
  const changes: Change[] = [
    { kind: 'repay', reminder: before, repayment: tied },
    { kind: 'changeReminder', reminder: after, fields: { state: 'done' } },
  ];
  expect(overlayRepaid('zelle', [], [], changes)).toMatchObject([{ state: 'done', repayments: [tied] }]);
});

test('a repayment of a done reminder leaves as soon as it is undone', () => {
  const done = { ...after, state: 'done' as const };
  expect(overlayRepaid('zelle', [done], [], [{ kind: 'undoRepay', reminder: done, repayment: tied }])).toEqual([]);
});
