import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { boolean, type InferType, object } from 'yup';
import { isSpendingType } from '../../../core/accounts/counting';
import { centsOrZero, typedAmount } from '../../../core/fields';
import { readTypedAmount } from '../../../core/money';
import { keptAccountSchema } from '../../../core/statements/schemas';
import { patchAccount } from '../../services/api/accounts';
import { postKeptAccount } from '../../services/api/statements';
import { newId } from '../../utils/newId';
import { useServerAction } from '../data/useServerAction';
import { useShowToast } from '../feedback/useShowToast';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { type Submission, useSubmit } from '../forms/useSubmit';

/** A typed amount has no minus sign, so a switch says that an account is overdrawn or a card overpaid. */
const balanceSchema = object({
  balance: typedAmount(centsOrZero.required('Enter the balance that your bank shows today.')),
  belowZero: boolean().defined(),
});
export type BalanceValues = InferType<typeof balanceSchema>;

const namingSchema = keptAccountSchema.pick(['name', 'type']);
export type NamingValues = InferType<typeof namingSchema>;

const newAccountSchema = namingSchema.concat(balanceSchema);
type NewAccountValues = InferType<typeof newAccountSchema>;

const NO_BALANCE: BalanceValues = { balance: '', belowZero: false };

function centsOf({ balance, belowZero }: BalanceValues): number {
  const { cents = 0 } = readTypedAmount(balance);
  return belowZero ? 0 - cents : cents;
}

/** Once saved it goes back, or on to `goOn`. */
export function useBalanceForm(
  accountId: string,
  goOn?: () => void,
): Submission & { form: UseFormReturn<BalanceValues> } {
  const change = useServerAction(patchAccount);
  const form = useForm({ defaultValues: NO_BALANCE, resolver: yupResolver(balanceSchema) });
  const leave = useLeaveGuard(form.formState.isDirty);
  const showToast = useShowToast();
  const submission = useSubmit(form, async (values) => {
    await change(accountId, { balanceCents: centsOf(values) });
    showToast({ message: 'Balance saved.' });
    leave(goOn);
  });
  return { form, ...submission };
}

export const useNamingForm = (defaultValues: NamingValues): UseFormReturn<NamingValues> =>
  useForm({ defaultValues, resolver: yupResolver(namingSchema) });

export function useNewAccountForm(): Submission & { form: UseFormReturn<NewAccountValues> } {
  const add = useServerAction(postKeptAccount);
  const change = useServerAction(patchAccount);
  const [id] = useState(newId);
  const sent = useRef(new Set<string>());
  const form = useForm<NewAccountValues>({
    defaultValues: { name: '', type: 'checking', ...NO_BALANCE },
    resolver: yupResolver(newAccountSchema),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const showToast = useShowToast();
  const submission = useSubmit(form, async (values) => {
    const fields = { name: values.name, type: values.type, balanceCents: centsOf(values) };
    sent.current.add(JSON.stringify(fields));
    await add({ id, ...fields });
    // An earlier try may have arrived, and sending its id again changes nothing.
    if (sent.current.size > 1) await change(id, { ...fields, includedInSmartBalance: isSpendingType(fields.type) });
    showToast({ message: 'Added. Update its balance or add a file any time.' });
    leave();
  });
  return { form, ...submission };
}
