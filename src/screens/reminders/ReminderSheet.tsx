import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Transaction } from '../../../core/inbox/api';
import { formatCents } from '../../../core/money';
import type { ReminderTerms } from '../../../core/reminders/api';
import { changedTerms, newReminder, termsOf, weekAfter, whyNothingOwed } from '../../../core/reminders/reminders';
import { Words } from '../../components/common/Words';
import { useToday } from '../../hooks/data/useSnapshot';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useReminderActions } from '../../hooks/reminders/useReminderActions';
import { useReminderOn } from '../../hooks/reminders/useReminders';
import { DueDateField } from './DueDateField';
import { FormSheet, NOT_STORED } from './FormSheet';
import { OwedAmountField } from './OwedAmountField';
import { PayerField } from './PayerField';
import { namesIn, type ReminderValues, termsFrom, valuesFrom, type Way } from './reminderForm';
import { Segments } from './Segments';
import { addPeople, splitCents, SplitFields } from './SplitFields';
import { useReminderForm } from './useReminderForm';

const WAYS: Record<Way, string> = { person: 'One person', split: 'Split', refund: 'A refund' };

interface ReminderSheetProps {
  transaction: Transaction;
  /** A new reminder starts out as one that waits for a refund. */
  refund?: boolean;
  onClose: () => void;
  /** Called before it closes. */
  onSaved?: () => void;
}

/** Sets a reminder on the transaction, or edits its open one. */
export function ReminderSheet({ transaction, refund, onClose, onSaved }: ReminderSheetProps): ReactElement {
  const today = useToday();
  const actions = useReminderActions();
  const open = useReminderOn(transaction.id);
  const [edited] = useState(open);
  const fullCents = Math.abs(transaction.amountCents);
  const start = edited ? termsOf(edited) : { dueDate: weekAfter(today), amountCents: null, fromWhom: null, refund };
  const form = useReminderForm(valuesFrom(start, fullCents), fullCents, edited?.dueDate);
  const { control } = form;
  const values = useWatch({ control }) as ReminderValues;
  const { way } = values;

  async function save(terms: ReminderTerms): Promise<boolean> {
    if (!edited) return actions.set(transaction, terms);
    // It stays an edit if another device has closed the reminder meanwhile, so that it stays closed.
    const fields = changedTerms(start, terms);
    return Object.keys(fields).length === 0 || actions.edit(open ?? edited, fields);
  }

  const submission = useSubmit(form, async () => {
    const terms = termsFrom(form.getValues());
    const problem = whyNothingOwed(newReminder(transaction.id, transaction, terms));
    if (problem) form.setError('root', { message: problem });
    else if (await save(terms)) {
      onSaved?.();
      onClose();
    } else form.setError('root', NOT_STORED);
  });

  function submit(): Promise<void> {
    if (way === 'split' && values.newName) addPeople(form, namesIn(values.newName));
    return submission.submit();
  }

  function choose(chosen: Way): void {
    if (chosen === 'split' && !values.people.length && values.fromWhom) addPeople(form, namesIn(values.fromWhom));
    form.clearErrors();
    form.setValue('way', chosen);
  }

  const sharedCents = way === 'split' ? splitCents(values, fullCents) : 0;
  const setLabel = sharedCents ? `Remind me about ${formatCents(sharedCents)}` : 'Set reminder';
  return (
    <FormSheet
      title={edited ? 'Edit reminder' : 'Get paid back'}
      subject={`${transaction.merchant} · ${formatCents(fullCents)}`}
      saveLabel={edited ? 'Save reminder' : setLabel}
      submission={{ ...submission, submit }}
      dirty={Object.keys(form.formState.dirtyFields).some((name) => name !== 'way')}
      onClose={onClose}
    >
      <Segments label="Who owes it" labels={WAYS} value={way} onChange={choose} />
      {way === 'split' && <SplitFields form={form} values={values} fullCents={fullCents} current={edited} />}
      {way === 'refund' && (
        <Words variant="small">
          You’re waiting for a refund. When money comes back from {transaction.merchant}, we’ll ask if that was it.
        </Words>
      )}
      {way === 'person' && <PayerField control={control} onDone={submit} />}
      {way !== 'split' && (
        <OwedAmountField {...{ control, fullCents }} pending={transaction.pending} refund={way === 'refund'} />
      )}
      <DueDateField control={control} current={edited} />
    </FormSheet>
  );
}
