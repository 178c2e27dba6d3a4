import { array, object } from 'yup';
import { daysBetween, isDay } from '../days';
import { centsOrZero, choiceOf, day, flag, id, NOT_AN_ID, positiveCents, type SchemaContext } from '../fields';
import { LIMITS_OF_USE } from '../limits';
import { BILL_WINDOWS, PAY_RHYTHMS } from './api';

const inclusions = array(
  object({ id: id.required(NOT_AN_ID), includedInSmartBalance: flag.required() }).required(),
).max(LIMITS_OF_USE.idsPerReview);

export const paydayDate = day
  .required('Choose a payday.')
  .test('near', 'Choose a payday within the next year.', (date, { options }) => {
    const { today } = (options.context ?? {}) as SchemaContext;
    return !today || typeof date !== 'string' || !isDay(date) || daysBetween(today, date) <= 366;
  });

export const paydaySchema = object({
  date: paydayDate,
  every: choiceOf(PAY_RHYTHMS).required('Choose how often you’re paid.'),
  amountCents: positiveCents,
});

export const PAYDAY_NEEDED = 'Choose a payday to count up to.';

export const formulaSettingFields = {
  billWindow: choiceOf(BILL_WINDOWS),
  payday: paydaySchema.nullable().optional().default(undefined),
  subtractCards: flag,
  subtractBills: flag,
  countUntilPaid: flag,
  cushionCents: centsOrZero,
  accounts: inclusions,
  bills: inclusions,
};
