// The rules for what is typed in Formula. The other choices cannot be wrong.
import { yupResolver } from '@hookform/resolvers/yup';
import type { Resolver } from 'react-hook-form';
import { lazy, object, type Schema, string } from 'yup';
import { dueDayIn, type FormulaChoices, needsPayday } from '../../../core/balance/formulaChoices';
import { paydayDate } from '../../../core/balance/schemas';
import { DUE_DAY_RANGE } from '../../../core/bills/schemas';
import { centsOrZero, positiveCents, type SchemaContext, typedAmount } from '../../../core/fields';

const cardPayment = object({
  payment: typedAmount(positiveCents.required('Enter what you pay each month.')),
  dueDay: string().test('day', DUE_DAY_RANGE, (typed) => dueDayIn(typed ?? '') !== undefined),
});

const pay = {
  payday: paydayDate.transform((day: string) => day || undefined),
  payAmount: typedAmount(positiveCents),
};

function schemaFor(choices: FormulaChoices): Schema {
  const payingDown = Object.keys(choices.cards).filter((key) => choices.cards[key]?.payingDown);
  return object({
    cushion: typedAmount(centsOrZero),
    ...(needsPayday(choices) && pay),
    cards: object(Object.fromEntries(payingDown.map((key) => [key, cardPayment]))),
  });
}

export const formulaResolver = yupResolver(lazy(schemaFor) as never, undefined, { raw: true }) as Resolver<
  FormulaChoices,
  SchemaContext
>;
