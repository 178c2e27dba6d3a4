import { aMovement, aTransaction } from '../../inbox/testing/builders';
import type { Deposit, Reminder, Repayment } from '../api';
import { newReminder, revised } from '../reminders';
import type { ReminderRequest } from '../schemas';

/** Sam owes all of a $60 dinner. The fields are taken as they are given. */
export function aReminder(fields: Partial<Reminder> = {}): Reminder {
  const reminder = { ...owedFor('dinner', 'Lantern Noodles', 6000), id: 'reminder', ...fields };
  const [share] = revised(reminder).shares;
  return { ...reminder, shares: [{ ...share!, remainingCents: reminder.remainingCents }], ...fields };
}

/** A new reminder on a charge of 10 March, both with this id. */
export function owedFor(
  id: string,
  merchant: string,
  cents: number,
  terms: Partial<ReminderRequest> = {},
  charge = {},
) {
  const transaction = aTransaction({ id, merchant, amountCents: -cents, ...charge });
  return newReminder(id, transaction, { dueDate: '2027-03-17', fromWhom: 'Sam', ...terms });
}

export const aDeposit = (merchant: string, amountCents: number, fields: Partial<Deposit> = {}): Deposit => ({
  ...aMovement({ id: merchant, merchant, amountCents, date: '2027-03-11' }),
  unclaimedCents: amountCents,
  ...fields,
});

export const paid = (id: string, amountCents: number, fields: Partial<Repayment> = {}): Repayment => ({
  id,
  amountCents,
  transactionId: null,
  date: '2027-03-11',
  ...fields,
});

export const remainders = ({ shares }: Reminder) =>
  Object.fromEntries(shares.map(({ fromWhom, remainingCents }) => [fromWhom, remainingCents]));
