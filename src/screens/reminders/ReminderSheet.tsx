import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { SchemaContext } from '../../../core/fields';
import type { Transaction } from '../../../core/inbox/api';
import { changedTerms, type ReminderTerms, termsOf, weekAfter } from '../../../core/reminders/reminders';
import { TransactionRow } from '../../components/lists/TransactionRow';
import { useToday } from '../../hooks/data/useSnapshot';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useReminderActions } from '../../hooks/reminders/useReminderActions';
import { useReminderOn } from '../../hooks/reminders/useReminders';
import { DueDateField } from './DueDateField';
import { FormSheet, NOT_STORED } from './FormSheet';
import { OwedAmountField } from './OwedAmountField';
import { PayerField } from './PayerField';
import { reminderFormSchema, type ReminderValues, termsFrom, valuesFrom } from './reminderForm';

interface ReminderSheetProps {
  transaction: Transaction;
  onClose: () => void;
}

/** Sets a reminder on the transaction, or edits its open one. */
export function ReminderSheet({ transaction, onClose }: ReminderSheetProps): ReactElement {
  const today = useToday();
  const actions = useReminderActions();
  const open = useReminderOn(transaction.id);
  const [edited] = useState(open);
  const fullCents = Math.abs(transaction.amountCents);
  const start: ReminderTerms = edited
    ? termsOf(edited)
    : { dueDate: weekAfter(today), amountCents: null, fromWhom: null };

  const form = useForm<ReminderValues, SchemaContext>({
    defaultValues: valuesFrom(start, fullCents),
    resolver: yupResolver(reminderFormSchema(fullCents)),
    context: { today, currentDueDate: edited?.dueDate },
  });

  async function save(terms: ReminderTerms): Promise<boolean> {
    if (!open || !edited) return actions.set(transaction, terms);
    const fields = changedTerms(start, terms);
    return Object.keys(fields).length === 0 || actions.edit(open, fields);
  }

  const submission = useSubmit(form, async (values) => {
    if (await save(termsFrom(values))) onClose();
    else form.setError('root', NOT_STORED);
  });

  return (
    <FormSheet
      title={edited ? 'Edit reminder' : 'Get reimbursed'}
      saveLabel={edited ? 'Save reminder' : 'Set reminder'}
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      <TransactionRow showDate transaction={transaction} />
      <DueDateField control={form.control} current={edited} />
      <OwedAmountField control={form.control} fullCents={fullCents} pending={transaction.pending} />
      <PayerField control={form.control} onDone={submission.submit} />
    </FormSheet>
  );
}
