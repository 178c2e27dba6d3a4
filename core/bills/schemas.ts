import { type InferType, number, object } from 'yup';
import { choiceOf, day, filledText, flag, id, positiveCents, textUpTo } from '../fields';
import { LIMITS_OF_USE, PAGE_SIZE } from '../limits';
import { BILL_DECISIONS } from './api';
import { RHYTHMS } from './schedule';

export const DUE_DAY_RANGE = 'Choose a day from 1 to 31.';
export const ENDS_TOO_SOON = 'Choose a last date that isn’t before the first.';
const SCHEDULE_NEEDED = 'Choose how often it is due.';

const dayOfMonth = number()
  .typeError(DUE_DAY_RANGE)
  .integer(DUE_DAY_RANGE)
  .min(1, DUE_DAY_RANGE)
  .max(31, DUE_DAY_RANGE);

const schedule = object({
  every: choiceOf(RHYTHMS).required(SCHEDULE_NEEDED),
  from: day.required('Choose the first due date.'),
  through: day.nullable().test('order', ENDS_TOO_SOON, (through, { parent }) => !through || !(through < parent.from)),
  day: dayOfMonth,
})
  .typeError(SCHEDULE_NEEDED)
  .nonNullable(SCHEDULE_NEEDED)
  .default(undefined)
  .optional();

export const billFields = {
  name: filledText(LIMITS_OF_USE.nameLength, 'Give this bill a name.'),
  amountCents: positiveCents.required('Enter an amount.'),
  dueDay: dayOfMonth.required(DUE_DAY_RANGE),
  schedule,
  varies: flag,
  spread: flag,
  accountId: id.nullable(),
  includedInSmartBalance: flag,
  paysCardId: id.nullable(),
};

export const billChangeSchema = object(billFields).partial();
export type BillChange = InferType<typeof billChangeSchema>;

export const billSchema = object({
  ...billFields,
  id,
  dueDay: dayOfMonth.when('schedule', { is: undefined, then: (field) => field.required(DUE_DAY_RANGE) }),
  /** The payment that it is made from. */
  transactionId: id,
});
export type BillRequest = InferType<typeof billSchema>;

/** Transaction ids with commas between them, as many as a page of them holds. */
export const paymentsQuerySchema = object({ ids: textUpTo(PAGE_SIZE * 65).defined('Name the transactions.') });

export const billDecisionSchema = object({
  decision: choiceOf(BILL_DECISIONS).required('Choose what happened to this bill.'),
  transactionId: id
    .nullable()
    .when('decision', { is: 'notThisOne', then: (field) => field.required('Say which transaction it was not.') })
    .when('decision', { is: 'part', then: (field) => field.required('Say which transaction paid a part of it.') }),
});
