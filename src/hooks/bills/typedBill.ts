// A bill as its form holds it.
import { boolean, type InferType, object, string } from 'yup';
import type { BillFields } from '../../../core/bills/api';
import { billFields, DUE_DAY_RANGE } from '../../../core/bills/schemas';
import { typedAmount } from '../../../core/fields';
import { formatCents, readTypedAmount } from '../../../core/money';

/** Takes "15" and "15th". */
export const readDueDay = (text: string): number => Number(/^(\d{1,2})(?:st|nd|rd|th)?$/i.exec(text.trim())?.[1]);

export const billFormSchema = object({
  name: billFields.name,
  amount: typedAmount(billFields.amountCents),
  dueDay: string()
    .defined()
    .test('day', DUE_DAY_RANGE, (text) => billFields.dueDay.isValid(readDueDay(text))),
  accountId: string().nullable().defined(),
  paysCardId: string().nullable().defined(),
  includedInSmartBalance: boolean().defined(),
});

export type TypedBill = InferType<typeof billFormSchema>;

export function typedBillOf(fields: Partial<BillFields>): TypedBill {
  const { name = '', amountCents, dueDay, accountId = null, paysCardId = null, includedInSmartBalance = true } = fields;
  const amount = amountCents ? formatCents(amountCents) : '';
  return { name, amount, dueDay: String(dueDay ?? ''), accountId, paysCardId, includedInSmartBalance };
}

/** For values that have passed `billFormSchema`. */
export function billFieldsOf({ name, amount, dueDay, ...rest }: TypedBill): Partial<BillFields> {
  return { ...rest, name: name.trim(), amountCents: readTypedAmount(amount).cents ?? 0, dueDay: readDueDay(dueDay) };
}
