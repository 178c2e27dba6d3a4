import { number, object } from 'yup';
import { choiceOf, filledText, flag, id, positiveCents } from '../fields';
import { LIMITS_OF_USE } from '../limits';
import { BILL_DECISIONS } from './api';

export const DUE_DAY_RANGE = 'Choose a day from 1 to 31.';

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
