import { array, type InferType, object } from 'yup';
import { billFields } from '../bills/schemas';
import { daysBetween, isDay } from '../days';
import { centsOrZero, choiceOf, day, flag, id, NOT_AN_ID, positiveCents, type SchemaContext } from '../fields';
import { LIMITS_OF_USE } from '../limits';
import { BILL_WINDOWS, PAY_RHYTHMS } from './api';

const MOST_CARD_PLANS = 100;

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
  amountCents: positiveCents,
});

export const PAYDAY_NEEDED = 'Choose a payday to count up to.';

const cardPlanSchema = object({
  id: id.required(NOT_AN_ID),
  /** Null for a card that is paid in full. */
  carriedCents: centsOrZero.nullable(),
  /** Changes the bill that pays it, or makes that bill. */
  payment: object({
    billId: id.required(NOT_AN_ID),
    amountCents: positiveCents,
    dueDay: billFields.dueDay.optional(),
  })
    .optional()
    .default(undefined),
});

export const formulaSettingFields = {
  billWindow: choiceOf(BILL_WINDOWS),
  payday: paydaySchema.nullable().optional().default(undefined),
  subtractCards: flag,
  subtractBills: flag,
  countUntilPaid: flag,
  cushionCents: centsOrZero,
  accounts: inclusions,
  bills: inclusions,
  cards: array(cardPlanSchema.required()).max(MOST_CARD_PLANS),
};

export type CardPlan = InferType<typeof cardPlanSchema>;

/** The switches and the cards' plans travel with the settings, so that all are saved or none. */
export type FormulaChange = InferType<ReturnType<typeof object<object, typeof formulaSettingFields>>>;
