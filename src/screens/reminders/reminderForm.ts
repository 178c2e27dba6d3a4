import { array, object, type ObjectSchema, string } from 'yup';
import type { Day } from '../../../core/days';
import { positiveCents, typedAmount } from '../../../core/fields';
import { formatCents, readTypedAmount } from '../../../core/money';
import type { ReminderTerms, Split } from '../../../core/reminders/api';
import { personName, reminderSchema, splitPeople } from '../../../core/reminders/schemas';
import { singleLine } from '../../../core/text';

export type Way = 'person' | 'split' | 'refund';

export interface ReminderValues {
  way: Way;
  dueDate: Day;
  /** Null until it is typed in, and the field shows the transaction's amount or half of it. */
  amount: string | null;
  half: boolean;
  fromWhom: string;
  people: { name: string; amount: string }[];
  /** A name that is being typed, and has yet to join `people`. */
  newName: string;
  includeMe: boolean;
  evenly: boolean;
}

const anyAmount = typedAmount(positiveCents);
const neededAmount = typedAmount(positiveCents.required('Enter the amount you’re owed.'));

/** "Sam, Jo" is two people. */
export const namesIn = (typed: string): string[] =>
  typed
    .split(/[,;\n]/)
    .map(singleLine)
    .filter(Boolean);

/** Only the fields of the chosen way are checked. A transaction of $0.00 has no amount to fall back on. */
export function reminderFormSchema({ way, evenly }: ReminderValues, fullCents: number): ObjectSchema<ReminderValues> {
  const split = {
    people: array(object({ name: personName, amount: evenly ? string() : neededAmount })),
    newName: string().test('people', (typed = '', { parent, createError }) => {
      const people = [...(parent as ReminderValues).people.map(({ name }) => name), ...namesIn(typed)];
      return splitPeople.validate(people).then(
        () => true,
        (error: Error) => createError({ message: error.message }),
      );
    }),
  };
  const single = { amount: fullCents ? anyAmount.nullable() : neededAmount };
  const fields = { split, refund: single, person: { ...single, fromWhom: reminderSchema.fields.fromWhom } }[way];
  return object({ dueDate: reminderSchema.fields.dueDate, ...fields }) as unknown as ObjectSchema<ReminderValues>;
}

export function valuesFrom(terms: ReminderTerms, fullCents: number): ReminderValues {
  const { dueDate, amountCents, fromWhom, half = false, refund, split } = terms;
  const untyped = fullCents ? null : '';
  const typedFor = (index: number): string => (split?.amountsCents ? formatCents(split.amountsCents[index] ?? 0) : '');
  return {
    way: split ? 'split' : refund ? 'refund' : 'person',
    dueDate,
    amount: amountCents === null ? untyped : formatCents(amountCents),
    half,
    fromWhom: fromWhom ?? '',
    people: split?.people.map((name, index) => ({ name, amount: typedFor(index) })) ?? [],
    newName: '',
    includeMe: split?.includeMe ?? true,
    evenly: fullCents > 0 && !split?.amountsCents,
  };
}

export function splitFrom({ people, newName, includeMe, evenly }: ReminderValues): Split {
  const names = people.map(({ name }) => name);
  if (evenly) return { people: [...names, ...namesIn(newName)], includeMe };
  return { people: names, includeMe, amountsCents: people.map(({ amount }) => readTypedAmount(amount).cents ?? 0) };
}

export function termsFrom(values: ReminderValues): ReminderTerms {
  const { way, dueDate, amount, half, fromWhom } = values;
  if (way === 'split') return { dueDate, amountCents: null, fromWhom: null, split: splitFrom(values) };
  const amountCents = readTypedAmount(amount ?? '').cents ?? null;
  if (way === 'refund') return { dueDate, amountCents, fromWhom: null, refund: true };
  return {
    dueDate,
    amountCents,
    fromWhom: singleLine(fromWhom) || null,
    ...(half && amountCents === null && { half }),
  };
}
