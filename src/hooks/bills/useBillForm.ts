import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Bill, BillFields } from '../../../core/bills/api';
import { deleteBill, patchBill, postBill } from '../../services/api/bills';
import { failureMessage } from '../../utils/requestFailure';
import { useServerAction } from '../data/useServerAction';
import { useConfirmation } from '../feedback/useConfirmation';
import { useShowToast } from '../feedback/useShowToast';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { type Submission, useSubmit } from '../forms/useSubmit';
import { billFieldsOf, billFormSchema, type TypedBill, typedBillOf } from './typedBill';

interface BillForm extends Submission {
  form: UseFormReturn<TypedBill>;
  /** Asks first. */
  remove(bill: Bill): Promise<void>;
}

/** Edits the bill with this id or, without one, adds a bill. */
export function useBillForm(start: Partial<BillFields>, billId?: string): BillForm {
  const form = useForm<TypedBill>({ defaultValues: typedBillOf(start), resolver: yupResolver(billFormSchema) });
  const leave = useLeaveGuard(form.formState.isDirty);
  const confirm = useConfirmation();
  const showToast = useShowToast();
  const add = useServerAction(postBill);
  const edit = useServerAction(patchBill);
  const erase = useServerAction(deleteBill);

  function finish(message: string): void {
    leave();
    showToast({ message });
  }

  const submission = useSubmit(form, async (typed) => {
    const fields = billFieldsOf(typed);
    await (billId ? edit(billId, fields) : add(fields));
    finish(`${fields.name} ${billId ? 'saved' : 'added'}`);
  });

  async function remove({ id, name }: Bill): Promise<void> {
    const sure = await confirm({
      title: `Delete ${name}?`,
      message: 'It will no longer be set aside. Your transactions stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!sure) return;
    await erase(id).then(
      () => finish(`${name} deleted`),
      (error) => form.setError('root', { message: failureMessage(error) }),
    );
  }

  return { ...submission, form, remove };
}
