import { object } from 'yup';
import { choiceOf, day, flag, id, positiveCents, type SchemaContext, textUpTo } from '../fields';
import { LIMITS_OF_USE } from '../limits';
import { REMINDER_STATES } from './api';

const dueDate = day.test('ahead', 'Choose today or a later day.', (date, { options }) => {
  const { today, currentDueDate } = (options.context ?? {}) as SchemaContext;
  return !today || typeof date !== 'string' || date >= today || date === currentDueDate;
});

const reminderFields = {
  amountCents: positiveCents.nullable(),
  fromWhom: textUpTo(LIMITS_OF_USE.nameLength).nullable(),
};

export const reminderSchema = object({ id, dueDate: dueDate.required('Choose a date.'), ...reminderFields });
export const reminderChangeSchema = object({
  state: choiceOf(REMINDER_STATES),
  dueDate: dueDate.when('alreadyRang', { is: true, then: () => day }),
  alreadyRang: flag,
  ...reminderFields,
});

export const repaymentSchema = object({
  amountCents: positiveCents.required('Enter an amount.'),
  transactionId: id.nullable(),
});
