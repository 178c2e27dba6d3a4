import type { ReactElement } from 'react';
import type { Transaction } from '../../../core/inbox/api';
import { LIMITS_OF_USE } from '../../../core/limits';
import { formatCents, sumCents } from '../../../core/money';
import { namesInWords, payersLike } from '../../../core/reminders/names';
import { weekAfter } from '../../../core/reminders/reminders';
import { countOf } from '../../../core/text';
import { Words } from '../../components/common/Words';
import { useToday } from '../../hooks/data/useSnapshot';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useReminderActions } from '../../hooks/reminders/useReminderActions';
import { useReminders } from '../../hooks/reminders/useReminders';
import { DueDateField } from './DueDateField';
import { FormSheet, NOT_STORED } from './FormSheet';
import { PayerField } from './PayerField';
import { termsFrom, valuesFrom } from './reminderForm';
import { ReminderSheet } from './ReminderSheet';
import { useReminderForm } from './useReminderForm';

interface SeveralRemindersSheetProps {
  /** Any that are not charges are passed over. */
  transactions: readonly Transaction[];
  onClose: () => void;
  /** Called before it closes. */
  onSaved?: () => void;
}

/** One sheet for the charges that are selected, such as a work trip's. Each gets a reminder of its own. */
export function SeveralRemindersSheet({ transactions, ...events }: SeveralRemindersSheetProps): ReactElement | null {
  const charges = transactions.filter(({ amountCents }) => amountCents < 0);
  const [first = transactions[0], second] = charges;
  if (second) return <ChargesSheet transactions={charges} {...events} />;
  return first ? <ReminderSheet transaction={first} {...events} /> : null;
}

function ChargesSheet({ transactions: charges, onClose, onSaved }: SeveralRemindersSheetProps): ReactElement {
  const { setSeveral } = useReminderActions();
  const open = useReminders() ?? [];
  const owedOn = new Map(open.map(({ transactionId, amountCents }) => [transactionId, amountCents]));
  const remindedCount = charges.filter(({ id }) => owedOn.has(id)).length;
  const chargedCents = sumCents(charges, ({ amountCents }) => -amountCents);
  const start = { dueDate: weekAfter(useToday()), amountCents: null, fromWhom: null };
  const form = useReminderForm(valuesFrom(start, chargedCents), chargedCents);

  const submission = useSubmit(form, async () => {
    const { openRemindersPerMember: limit } = LIMITS_OF_USE;
    if (open.length + charges.length - remindedCount > limit) {
      form.setError('root', { message: `You can have up to ${limit} open reminders. Choose fewer charges.` });
    } else if (await setSeveral(charges, termsFrom(form.getValues()))) {
      onSaved?.();
      onClose();
    } else form.setError('root', NOT_STORED);
  });

  const merchants = namesInWords(
    payersLike(
      '',
      charges.map(({ merchant }) => merchant),
    ),
  );
  return (
    <FormSheet
      title="Get paid back"
      subject={`${countOf(charges.length, 'charge')} · ${merchants}`}
      saveLabel={`Remind me about ${formatCents(sumCents(charges, ({ id, amountCents }) => owedOn.get(id) ?? -amountCents))}`}
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      <PayerField control={form.control} onDone={submission.submit} />
      <DueDateField control={form.control} />
      {remindedCount > 0 && (
        <Words variant="small" tone="secondary">
          {countOf(remindedCount, 'charge has', 'charges have')} a reminder already. Amounts that you set stay as they
          are.
        </Words>
      )}
    </FormSheet>
  );
}
