import { revised } from '../../../core/reminders/reminders';
import { aDeposit, aReminder, owedFor, paid } from '../../../core/reminders/testing/builders';
import type { Change } from '../../types/changes';
import { upgradeRemindersPart } from '../upgrades/reminders';
import { overlayDone, overlayRemindersPart } from './overlayReminders';
import { withReminderId } from './reminderEdits';

const NOTHING = { reminders: [], doneReminders: [], reminderDeposits: [], knownPayers: [] };
const terms = { dueDate: '2027-03-17', amountCents: null, fromWhom: 'Sam' };

test('a reminder can be set, edited, repaid, closed and reopened before the server knows of it', () => {
  const reminder = aReminder();
  const repay: Change = { kind: 'repay', reminder, repayment: paid('cash', 10_00) };
  const changes: Change[] = [
    { kind: 'setReminder', reminder, terms },
    { kind: 'changeReminder', reminder, fields: { amountCents: 30_00 } },
    repay,
    repay,
    { kind: 'changeReminder', reminder, fields: { state: 'done' } },
  ];
  const closed = overlayRemindersPart(NOTHING, changes);
  expect(closed).toMatchObject({ reminders: [], doneReminders: [{ amountCents: 30_00, remainingCents: 20_00 }] });
  expect(overlayRemindersPart(closed, changes)).toEqual(closed);
  const reopened = overlayRemindersPart(closed, [{ kind: 'changeReminder', reminder, fields: { state: 'open' } }]);
  expect(reopened).toMatchObject({ reminders: [{ remainingCents: 20_00 }], doneReminders: [] });
});

test('what the first release stored and queued opens whole', () => {
  const deposit = aDeposit('Zelle from Sam', 60_00);
  const [dinner, taxi] = ['dinner', 'taxi'].map((id) => {
    const { shares, ...stored } = revised(owedFor(id, id, 60_00), { repayments: [paid('cash', 5_00)] });
    return { ...stored, likelyRepayments: [deposit] } as never;
  });
  const stored = upgradeRemindersPart({ reminders: [dinner, taxi], knownPayers: ['Sam'] } as never);
  const shares = [{ fromWhom: 'Sam', amountCents: 60_00, remainingCents: 55_00 }];
  expect(overlayRemindersPart(stored, [])).toMatchObject({
    reminders: Array(2).fill({ shares, likelyRepayments: [deposit] }),
    doneReminders: [],
  });

  const repayment = paid('tied', 55_00, { transactionId: deposit.id });
  const queued: Change[] = [
    { kind: 'repay', reminder: dinner, repayment },
    { kind: 'declineDeposit', reminder: taxi, depositId: deposit.id },
  ];
  expect(overlayRemindersPart(stored, queued)).toMatchObject({
    reminders: [{ remainingCents: 0 }, { remainingCents: 55_00, likelyRepayments: [] }],
    reminderDeposits: [{ unclaimedCents: 5_00 }],
  });
  const unsentOnly = overlayRemindersPart(NOTHING, [{ kind: 'setReminder', reminder: dinner, terms }, queued[0]]);
  expect(unsentOnly.reminders).toMatchObject([{ shares: [{ remainingCents: 0 }] }]);
});

test('a done reminder that is too old for the snapshot can be reopened, or lose a repayment, offline', () => {
  const repayment = paid('tied', 35_00, { transactionId: 'zelle' });
  const reminder = revised(aReminder(), { state: 'done', repayments: [repayment] });
  expect(overlayDone([reminder], [{ kind: 'undoRepay', reminder, repayment }])).toMatchObject([{ repayments: [] }]);
  const reopen: Change = { kind: 'changeReminder', reminder, fields: { state: 'open' } };
  expect(overlayDone([reminder], [reopen])).toEqual([]);
  expect(overlayRemindersPart(NOTHING, [reopen]).reminders).toMatchObject([{ remainingCents: 25_00 }]);
});

test('a waiting settlement takes on the id that the server knows a reminder by', () => {
  const settle: Change = {
    kind: 'settle',
    reminders: [aReminder({ id: 'own' })],
    deposit: aDeposit('Venmo', 1),
    shares: [{ reminderId: 'own', shareId: 'sam' }],
  };
  expect(withReminderId(settle, 'another', 'theirs')).toBe(settle);
  expect(withReminderId(settle, 'own', 'theirs')).toMatchObject({
    reminders: [{ id: 'theirs' }],
    shares: [{ reminderId: 'theirs' }],
  });
});
