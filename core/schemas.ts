// Each rule of validation, once. Routes check bodies against these, and forms build on their fields.
import { array, boolean, number, type NumberSchema, object, string, type StringSchema } from 'yup';
import {
  ACCOUNT_TYPES,
  BILL_DECISIONS,
  BILL_WINDOWS,
  PAY_RHYTHMS,
  REMINDER_STATES,
  REVIEW_STATES,
  SUPPORT_CATEGORIES,
} from './api';
import { type Day, daysBetween, isDay } from './days';
import { LIMITS_OF_USE } from './limits';
import { AMOUNT_TOO_LARGE, MAX_AMOUNT_CENTS, readTypedAmount } from './money';
import { countOf, groupDigits } from './text';

/** Passed as yup's `context`, for the rules that depend on more than the input. */
export interface SchemaContext {
  today?: Day;
  /** An overdue reminder may keep the date that it has. */
  currentDueDate?: Day;
  /** `core` has no zone database, so the server lends its own. */
  isTimeZone?: (name: string) => boolean;
}

const EMAIL_SHAPE = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const ID_SHAPE = /^[\w-]{1,64}$/;
const NOT_AN_ID = 'That id is not one we can read.';
export const DUE_DAY_RANGE = 'Choose a day from 1 to 31.';
const { passwordLength } = LIMITS_OF_USE;

const characters = (text: string): number => [...text].length;

function textUpTo(limit: number): StringSchema {
  return string()
    .typeError('This should be text.')
    .test('no-nul', 'This has a hidden character that we can’t keep.', (text) => !text?.includes('\0'))
    .test('length', `Keep this to ${countOf(limit, 'character')}.`, (text) => !text || characters(text) <= limit);
}

function filledText(limit: number, whenBlank: string): StringSchema<string> {
  return textUpTo(limit)
    .required(whenBlank)
    .test('filled', whenBlank, (text) => text?.trim() !== '');
}

const choiceOf = <Choice extends string>(choices: readonly Choice[]): StringSchema<Choice | undefined> =>
  string<Choice>()
    .typeError('Choose one of the options.')
    .oneOf(choices, `Choose one of: ${choices.join(', ')}.`);

const centsFrom = (least: 0 | 1): NumberSchema =>
  number()
    .typeError('This should be a number of cents.')
    .integer('This should be whole cents.')
    .min(least, least ? 'Enter an amount above $0.00.' : 'Enter an amount of $0.00 or more.')
    .max(MAX_AMOUNT_CENTS, AMOUNT_TOO_LARGE);

const flag = boolean().typeError('This should be on or off.');
const id = string().typeError(NOT_AN_ID).matches(ID_SHAPE, NOT_AN_ID);
const day = string()
  .typeError('Choose a date.')
  .test('day', 'Choose a date that is on the calendar.', (text) => typeof text !== 'string' || isDay(text));
const clockTime = string()
  .typeError('Choose a time.')
  .required('Choose a time.')
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time of day.');

export const positiveCents = centsFrom(1);
export const centsOrZero = centsFrom(0);

/** A form's amount field: text that the one parser reads and that then meets `rule`. Blank text is no amount. */
export function typedAmount(rule: NumberSchema<number | null | undefined>): StringSchema<string> {
  return string()
    .defined()
    .test('amount', async (text, { createError }) => {
      const { cents, problem } = text?.trim() ? readTypedAmount(text) : {};
      if (problem) return createError({ message: problem });
      return rule.validate(cents).then(
        () => true,
        (error: Error) => createError({ message: error.message }),
      );
    });
}

/** How an email is stored and compared. */
export const normalEmail = (email: string): string => email.trim().normalize('NFC').toLowerCase();

const email = filledText(LIMITS_OF_USE.emailLength, 'Enter your email.').test(
  'email',
  'Enter an email like name@example.com.',
  (text) => !text?.trim() || EMAIL_SHAPE.test(text.trim()),
);
const knownPassword = textUpTo(passwordLength.max).required('Enter your password.');
const newPassword = textUpTo(passwordLength.max)
  .required('Choose a password.')
  .test(
    'long',
    `Use at least ${passwordLength.min} characters.`,
    (text) => !text || characters(text) >= passwordLength.min,
  );

const timeZone = textUpTo(64).test('zone', 'Choose a time zone like America/New_York.', (name, { options }) => {
  const { isTimeZone } = (options.context ?? {}) as SchemaContext;
  return !isTimeZone || typeof name !== 'string' || isTimeZone(name);
});

export const signInSchema = object({ email, password: knownPassword, timeZone });
export const signUpSchema = object({ email, password: newPassword, timeZone });
export const passwordChangeSchema = object({ currentPassword: knownPassword, newPassword });

const inclusions = array(
  object({ id: id.required(NOT_AN_ID), includedInSmartBalance: flag.required() }).required(),
).max(LIMITS_OF_USE.idsPerReview);

export const paydayDate = day
  .required('Choose a payday.')
  .test('near', 'Choose a payday within the next year.', (date, { options }) => {
    const { today } = (options.context ?? {}) as SchemaContext;
    return !today || typeof date !== 'string' || !isDay(date) || daysBetween(today, date) <= 366;
  });

const paydaySchema = object({
  date: paydayDate,
  every: choiceOf(PAY_RHYTHMS).required('Choose how often you’re paid.'),
});

export const PAYDAY_NEEDED = 'Choose a payday to count up to.';

export const settingsSchema = object({
  notifyOut: flag,
  notifyIn: flag,
  notifyMinAmountCents: centsOrZero,
  hideAlertDetails: flag,
  quietHours: object({ start: clockTime, end: clockTime }).nullable().optional().default(undefined),
  billWindow: choiceOf(BILL_WINDOWS),
  payday: paydaySchema.nullable().optional().default(undefined),
  subtractCards: flag,
  subtractBills: flag,
  countUntilPaid: flag,
  cushionCents: centsOrZero,
  timeZone,
  pushToken: textUpTo(512).nullable(),
  accounts: inclusions,
  bills: inclusions,
});

/** An id that the app makes up, so that a write is safe to send twice. */
export const chosenIdSchema = object({ id: id.required(NOT_AN_ID) });

export const linkSchema = object({ institutionId: id.nullable(), bankId: id.nullable() });

export const accountChangeSchema = object({
  includedInSmartBalance: flag,
  type: choiceOf(ACCOUNT_TYPES),
  alertsMuted: flag,
});

export const billFields = {
  name: filledText(LIMITS_OF_USE.nameLength, 'Give this bill a name.'),
  amountCents: positiveCents.required('Enter an amount.'),
  dueDay: number()
    .typeError(DUE_DAY_RANGE)
    .required(DUE_DAY_RANGE)
    .integer(DUE_DAY_RANGE)
    .min(1, DUE_DAY_RANGE)
    .max(31, DUE_DAY_RANGE),
  accountId: id.nullable(),
  includedInSmartBalance: flag,
  paysCardId: id.nullable(),
};

export const billSchema = object(billFields);
export const billChangeSchema = billSchema.partial();

export const billDecisionSchema = object({
  decision: choiceOf(BILL_DECISIONS).required('Choose what happened to this bill.'),
  transactionId: id.nullable().when('decision', {
    is: 'notThisOne',
    then: (schema) => schema.required('Say which transaction it was not.'),
  }),
});

export const searchText = textUpTo(LIMITS_OF_USE.searchLength);

export const transactionChangeSchema = object({
  state: choiceOf(REVIEW_STATES),
  note: textUpTo(LIMITS_OF_USE.noteLength).nullable(),
});

export const reviewSchema = object({
  // One test over the list: a schema for each id would cost more than the review itself.
  ids: array<object, string>()
    .typeError('This should be a list of ids.')
    .required('Say which transactions to mark.')
    .max(LIMITS_OF_USE.idsPerReview, `Mark at most ${groupDigits(LIMITS_OF_USE.idsPerReview)} at a time.`)
    .test('ids', NOT_AN_ID, (ids) => !ids || ids.every((each) => typeof each === 'string' && !each.includes('\0'))),
  state: choiceOf(REVIEW_STATES).required('Choose toReview or reviewed.'),
});

export const reviewAllSchema = object({
  throughArrival: number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER),
});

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

export const supportReplySchema = object({ text: filledText(LIMITS_OF_USE.supportTextLength, 'Write a few words.') });

export const threadSchema = supportReplySchema.shape({
  category: choiceOf(SUPPORT_CATEGORIES).required('Choose what this is about.'),
  institutionName: textUpTo(LIMITS_OF_USE.institutionNameLength).nullable(),
});

export const threadChangeSchema = object({ status: choiceOf(['resolved'] as const).required('Choose a status.') });
