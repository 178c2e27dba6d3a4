import { array, type InferType, number, object } from 'yup';
import { choiceOf, day, filledText, flag, id, NOT_AN_ID, positiveCents, type SchemaContext, textUpTo } from '../fields';
import { LIMITS_OF_USE } from '../limits';
import { REMINDER_STATES } from './api';
import { REMINDER_LIMITS } from './limits';
import { payerKey } from './names';

const { nameLength, openRemindersPerMember } = LIMITS_OF_USE;
const { peoplePerSplit, peopleInSplits } = REMINDER_LIMITS;
const NOBODY = 'Add someone to split it with.';
const NO_REMINDER = 'Choose a reminder.';

const dueDate = day.test('ahead', 'Choose today or a later day.', (date, { options }) => {
  const { today, currentDueDate } = (options.context ?? {}) as SchemaContext;
  return !today || typeof date !== 'string' || date >= today || date === currentDueDate;
});

export const personName = filledText(nameLength, 'Enter a name.').test(
  'visible',
  'Enter a name.',
  (name) => typeof name !== 'string' || payerKey(name) !== '',
);

export const splitPeople = array(personName)
  .typeError(NOBODY)
  .required(NOBODY)
  .min(1, NOBODY)
  .max(peoplePerSplit, `A charge can be split among up to ${peoplePerSplit} people.`)
  .test('distinct', 'Give each person a name of their own, such as Sam L.', (people = []) => {
    const keys = people.filter((name) => typeof name === 'string').map(payerKey);
    return new Set(keys).size === keys.length;
  });

const split = object({
  people: splitPeople,
  includeMe: flag,
  amountsCents: array(positiveCents.required('Enter an amount.')).test(
    'each',
    'Give one amount for each person.',
    (amounts, { parent }) => !amounts || amounts.length === (parent as { people?: unknown[] }).people?.length,
  ),
})
  .typeError(NOBODY)
  .default(undefined)
  .nullable()
  .optional();

const termFields = {
  amountCents: positiveCents.nullable(),
  fromWhom: textUpTo(nameLength).nullable(),
  half: flag,
  refund: flag.test(
    'whole',
    'A refund can’t be split.',
    (refund, { parent }) => !refund || !(parent as { split?: unknown }).split,
  ),
  split,
};

export const reminderSchema = object({
  id,
  dueDate: dueDate.required('Choose a date.'),
  ...termFields,
  /** How long it waited on the device. A reminder that was closed in that time stays closed. */
  waitedMs: number().min(0),
});

export const reminderChangeSchema = object({
  state: choiceOf(REMINDER_STATES),
  dueDate: dueDate.when('alreadyRang', { is: true, then: () => day }),
  /** Takes back a snooze: `dueDate` is one that it has rung for, so it may be past and stays silent. */
  alreadyRang: flag,
  ...termFields,
});

export const repaymentSchema = object({
  amountCents: positiveCents.required('Enter an amount.'),
  transactionId: id.nullable(),
  shareId: id.nullable(),
});

export const declineSchema = object({ about: id });

export const settlementSchema = object({
  reminderIds: array(id.required(NOT_AN_ID))
    .typeError(NO_REMINDER)
    .required(NO_REMINDER)
    .min(1, NO_REMINDER)
    .max(openRemindersPerMember),
  /** Which people's shares of the split ones. Without it, the deposit's name and amount decide. */
  shares: array(object({ reminderId: id.required(NOT_AN_ID), shareId: id.required(NOT_AN_ID) }).required()).max(
    peopleInSplits,
  ),
});

export type ReminderRequest = InferType<typeof reminderSchema>;
export type ReminderChange = InferType<typeof reminderChangeSchema>;
export type RepaymentRequest = InferType<typeof repaymentSchema>;
export type Settlement = InferType<typeof settlementSchema>;
