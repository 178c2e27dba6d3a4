import { object, type ObjectSchema } from 'yup';
import type { Day } from '../../../core/days';
import { positiveCents, typedAmount } from '../../../core/fields';
import { formatCents, readTypedAmount } from '../../../core/money';
import type { ReminderTerms } from '../../../core/reminders/reminders';
import { reminderSchema } from '../../../core/reminders/schemas';
import { singleLine } from '../../../core/text';

export interface ReminderValues {
  dueDate: Day;
  /** Null until it is typed in, and the field shows the transaction's amount. */
  amount: string | null;
  fromWhom: string;
}

const anyAmount = typedAmount(positiveCents);
const neededAmount = typedAmount(positiveCents.required('Enter the amount you’re owed.'));

/** A transaction of $0.00 has no amount to fall back on. */
export function reminderFormSchema(fullCents: number): ObjectSchema<ReminderValues> {
  return object({
    dueDate: reminderSchema.fields.dueDate,
    amount: fullCents ? anyAmount.nullable() : neededAmount,
    fromWhom: reminderSchema.fields.fromWhom,
  }) as ObjectSchema<ReminderValues>;
}

export function valuesFrom({ dueDate, amountCents, fromWhom }: ReminderTerms, fullCents: number): ReminderValues {
  const untyped = fullCents ? null : '';
  return { dueDate, amount: amountCents === null ? untyped : formatCents(amountCents), fromWhom: fromWhom ?? '' };
}

export function termsFrom({ dueDate, amount, fromWhom }: ReminderValues): ReminderTerms {
  return { dueDate, amountCents: readTypedAmount(amount ?? '').cents ?? null, fromWhom: singleLine(fromWhom) || null };
}
