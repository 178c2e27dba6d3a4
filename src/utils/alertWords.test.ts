import type { PushMessage } from '../../core/alerts/api';
import { aReminder } from '../../core/reminders/testing/builders';
import { alertsFor, messageIdOf } from './alertWords';

const message = (id: string, kind: PushMessage['kind'], more: Partial<PushMessage> = {}): PushMessage => ({
  id,
  kind,
  body: `Words of ${id}`,
  detail: null,
  transactionId: null,
  billId: null,
  createdAt: '2027-03-10T17:00:00Z',
  ...more,
});
const SHOWN = { hideAlertDetails: false, reminders: [] };

test('a summary counts each kind and keeps a heads-up in sight, unless details are hidden', () => {
  const messages = [
    message('a', 'moneyOut'),
    message('rent', 'headsUp'),
    message('b', 'moneyIn'),
    message('c', 'reminder'),
  ];
  const body = '2 new transactions, 1 reminder and 1 heads-up, whenever you’re ready.';
  expect(alertsFor(messages, SHOWN)).toMatchObject([{ body, detail: 'Words of rent', target: { list: 'toReview' } }]);
  expect(alertsFor(messages, { ...SHOWN, hideAlertDetails: true })).toMatchObject([{ body, detail: null }]);
});

test('a heads-up leads to its bill or, with none, to Home', () => {
  const messages = [message('rent', 'headsUp', { billId: 'rent' }), message('low', 'headsUp')];
  expect(alertsFor(messages, SHOWN).map(({ target }) => target)).toEqual([{ billId: 'rent' }, 'home']);
});

test('one payer’s reminders are one alert for each morning, and those from no one stay apart', () => {
  const sizes = (...terms: [string | null, string][]) => {
    const reminders = terms.map(([fromWhom, dueDate], index) => aReminder({ id: `r${index}`, fromWhom, dueDate }));
    const messages = reminders.map((reminder) => message(messageIdOf(reminder), 'reminder'));
    return alertsFor(messages, { ...SHOWN, reminders }).map(({ messageIds }) => messageIds.length);
  };
  expect(sizes(...Array(5).fill(['Work', '2027-03-10']), ['Work', '2027-03-09'], ['Sam', '2027-03-10'])).toEqual([
    5, 1, 1,
  ]);
  expect(sizes([null, '2027-03-10'], [null, '2027-03-10'])).toEqual([1, 1]);
});
