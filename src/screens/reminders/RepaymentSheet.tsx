import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { type NumberSchema, object } from 'yup';
import { typedAmount } from '../../../core/fields';
import { formatCents, readTypedAmount } from '../../../core/money';
import type { Deposit, Reminder } from '../../../core/reminders/api';
import { centsToTie } from '../../../core/reminders/reminders';
import { whyBeyondDeposit } from '../../../core/reminders/repayments';
import { repaymentSchema } from '../../../core/reminders/schemas';
import { leftAfterWords } from '../../../core/reminders/words';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import { AmountField } from '../../components/forms/AmountField';
import { FormField } from '../../components/forms/FormField';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useReminderActions } from '../../hooks/reminders/useReminderActions';
import { DepositPicker } from './DepositPicker';
import { FormSheet, NOT_STORED } from './FormSheet';

const resolver = yupResolver(object({ amount: typedAmount(repaymentSchema.fields.amountCents as NumberSchema) }));

interface RepaymentSheetProps {
  reminder: Reminder;
  onClose: () => void;
}

export function RepaymentSheet({ reminder, onClose }: RepaymentSheetProps): ReactElement {
  const { repay } = useReminderActions();
  const [deposit, setDeposit] = useState<Deposit>();
  const form = useForm({ defaultValues: { amount: '' }, resolver });
  const amount = useWatch({ control: form.control, name: 'amount' });
  const { cents } = readTypedAmount(amount);
  const owed = formatCents(reminder.remainingCents);

  const fill = (text: string): void => form.setValue('amount', text, { shouldValidate: text !== '' });
  const amountFor = (chosen?: Deposit): string => (chosen ? formatCents(centsToTie(reminder, chosen)) : '');

  function choose(chosen?: Deposit): void {
    setDeposit(chosen);
    form.clearErrors();
    // An amount that the member typed stays.
    if (!amount.trim() || amount === amountFor(deposit)) fill(amountFor(chosen));
  }

  const submission = useSubmit(form, async (values) => {
    const amountCents = readTypedAmount(values.amount).cents ?? 0;
    const beyond = deposit && whyBeyondDeposit(amountCents, deposit);
    if (beyond) form.setError('amount', { message: beyond }, { shouldFocus: true });
    else if (await repay(reminder, amountCents, deposit)) onClose();
    else form.setError('root', NOT_STORED);
  });

  return (
    <FormSheet
      title="Got some back"
      saveLabel="Count it"
      submission={submission}
      dirty={amount.trim() !== ''}
      onClose={onClose}
    >
      <Words tone="secondary">
        {reminder.fromWhom ? `${reminder.fromWhom} owes` : 'You’re owed'} {owed} for {reminder.transaction.merchant}.
      </Words>
      <FormField
        as={AmountField}
        control={form.control}
        name="amount"
        label="Amount"
        hint={cents ? leftAfterWords(reminder, cents) : 'Part of it is fine.'}
        suffix={<TextLink label="All" aria-label={`All of ${owed}`} onPress={() => fill(owed)} style={styles.all} />}
        onSubmitEditing={submission.submit}
      />
      <DepositPicker reminder={reminder} chosen={deposit} onChoose={choose} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ all: { justifyContent: 'flex-end' } });
