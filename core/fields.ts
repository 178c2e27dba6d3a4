import { boolean, number, type NumberSchema, object, string, type StringSchema } from 'yup';
import { type Day, isDay } from './days';
import { LIMITS_OF_USE } from './limits';
import { AMOUNT_TOO_LARGE, MAX_AMOUNT_CENTS, readTypedAmount } from './money';
import { countOf } from './text';

/** Passed as yup's `context`, for the rules that depend on more than the input. */
export interface SchemaContext {
  today?: Day;
  /** An overdue reminder may keep the date that it has. */
  currentDueDate?: Day;
  /** `core` has no zone database, so the server lends its own. */
  isTimeZone?: (name: string) => boolean;
}
const ID_SHAPE = /^[\w-]{1,64}$/;
export const NOT_AN_ID = 'That id is not one we can read.';

export const characters = (text: string): number => [...text].length;

export function textUpTo(limit: number): StringSchema {
  return string()
    .typeError('This should be text.')
    .test('no-nul', 'This has a hidden character that we can’t keep.', (text) => !text?.includes('\0'))
    .test('length', `Keep this to ${countOf(limit, 'character')}.`, (text) => !text || characters(text) <= limit);
}

export function filledText(limit: number, whenBlank: string): StringSchema<string> {
  return textUpTo(limit)
    .required(whenBlank)
    .test('filled', whenBlank, (text) => text?.trim() !== '');
}

export const choiceOf = <Choice extends string>(choices: readonly Choice[]): StringSchema<Choice | undefined> =>
  string<Choice>()
    .typeError('Choose one of the options.')
    .oneOf(choices, `Choose one of: ${choices.join(', ')}.`);

const centsFrom = (least: 0 | 1): NumberSchema =>
  number()
    .typeError('This should be a number of cents.')
    .integer('This should be whole cents.')
    .min(least, least ? 'Enter an amount above $0.00.' : 'Enter an amount of $0.00 or more.')
    .max(MAX_AMOUNT_CENTS, AMOUNT_TOO_LARGE);

export const flag = boolean().typeError('This should be on or off.');
export const id = string().typeError(NOT_AN_ID).matches(ID_SHAPE, NOT_AN_ID);
export const day = string()
  .typeError('Choose a date.')
  .test('day', 'Choose a date that is on the calendar.', (text) => typeof text !== 'string' || isDay(text));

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

/** An id that the app makes up, so that a write is safe to send twice. */
export const chosenIdSchema = object({ id: id.required(NOT_AN_ID) });

export const searchText = textUpTo(LIMITS_OF_USE.searchLength);
