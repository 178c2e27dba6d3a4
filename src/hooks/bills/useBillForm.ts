import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Bill } from '../../../core/bills/api';
import { deleteBill, patchBill, postBill } from '../../services/api/bills';
import { newId } from '../../utils/newId';
import { failureMessage } from '../../utils/requestFailure';
import { useServerAction } from '../data/useServerAction';
import { useConfirmation } from '../feedback/useConfirmation';
import { useShowToast } from '../feedback/useShowToast';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { type Submission, useSubmit } from '../forms/useSubmit';
import {
  billFieldsOf,
  type BillFormContext,
  billFormSchema,
  changedFields,
  type TypedBill,
  typedBillOf,
} from './typedBill';

interface BillForm extends Submission {
  form: UseFormReturn<TypedBill>;
  context: BillFormContext;
  /** Asks first. */
  remove(bill: Bill): Promise<void>;
}

/** Edits the bill with this id or, without one, adds a bill. It goes by what it was given when it opened. */
export function useBillForm(given: BillFormContext, billId?: string): BillForm {
  const [{ context, id }] = useState(() => ({ context: given, id: billId ?? newId() }));
  const form = useForm<TypedBill>({
    defaultValues: typedBillOf(context),
    resolver: yupResolver(billFormSchema),
    context,
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const confirm = useConfirmation();
  const showToast = useShowToast();
  const add = useServerAction(postBill);
  const edit = useServerAction(patchBill);
  const erase = useServerAction(deleteBill);
  const sent = useRef(new Set<string>());

  function finish(message: string): void {
    leave();
    showToast({ message });
  }

  async function create(typed: TypedBill): Promise<void> {
    const { paysCardId, ...fields } = billFieldsOf(typed, context);
    // Left out, the server knows which card a payment went to.
    const request = paysCardId === null && !context.start.paysCardId ? fields : { ...fields, paysCardId };
    sent.current.add(JSON.stringify(request));
    await add({ ...request, id, transactionId: context.start.transactionId });
    // An earlier try with other values may have arrived though its reply did not.
    if (sent.current.size > 1) await edit(id, request);
  }

  const submission = useSubmit(form, async (typed) => {
    await (billId ? edit(id, changedFields(typed, context)) : create(typed));
    finish(`${typed.name.trim()} ${billId ? 'saved' : 'added'}`);
  });

  async function remove({ name }: Bill): Promise<void> {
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

  return { ...submission, form, context, remove };
}
