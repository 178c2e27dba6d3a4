import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { type NumberSchema, object } from 'yup';
import { typedAmount } from '../../../core/fields';
import { formatCents, readTypedAmount } from '../../../core/money';
import type { Deposit } from '../../../core/reminders/api';
import { type Debt, payerOf } from '../../../core/reminders/debts';
import { centsToTie, typedTwins, whyBeyondDeposit } from '../../../core/reminders/repayments';
import { repaymentSchema } from '../../../core/reminders/schemas';
import { leftAfterWords } from '../../../core/reminders/words';
import { RowGroup } from '../../components/common/RowGroup';
import { TextLink } from '../../components/common/TextLink';
import { AmountField } from '../../components/forms/AmountField';
import { FormField } from '../../components/forms/FormField';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useRepaymentActions } from '../../hooks/reminders/useRepaymentActions';
import { ChoiceRow } from './ChoiceRow';
import { DepositPicker } from './DepositPicker';
import { FormSheet, NOT_STORED } from './FormSheet';

const resolver = yupResolver(object({ amount: typedAmount(repaymentSchema.fields.amountCents as NumberSchema) }));

export function RepaymentSheet({ debt, onClose }: { debt: Debt; onClose: () => void }): ReactElement {
  const { reminder, share } = debt;
  const { repay, takePlaceOf } = useRepaymentActions();
  const [deposit, setDeposit] = useState<Deposit>();
  const [twin] = deposit ? typedTwins(debt, deposit) : [];
  const [isTwin, setIsTwin] = useState(true);
  const replaced = isTwin ? twin : undefined;
  const form = useForm({ defaultValues: { amount: '' }, resolver });
  const amount = useWatch({ control: form.control, name: 'amount' });
  const { cents } = readTypedAmount(amount);
  const owed = formatCents(share.remainingCents);

  const fill = (text: string): void => form.setValue('amount', text, { shouldValidate: text !== '' });
  const amountFor = (chosen?: Deposit): string => (chosen ? formatCents(centsToTie(debt, chosen)) : '');

  function choose(chosen?: Deposit): void {
    setDeposit(chosen);
    form.clearErrors();
    // An amount that the member typed stays.
    if (!amount.trim() || amount === amountFor(deposit)) fill(amountFor(chosen));
  }

  async function finish(stored: Promise<boolean>): Promise<void> {
    if (await stored) onClose();
    else form.setError('root', NOT_STORED);
  }

  const submission = useSubmit(form, async (values) => {
    const amountCents = readTypedAmount(values.amount).cents ?? 0;
    const beyond = deposit && whyBeyondDeposit(amountCents, deposit.unclaimedCents);
    if (beyond) form.setError('amount', { message: beyond }, { shouldFocus: true });
    else await finish(repay(debt, amountCents, deposit));
  });
  const submit = replaced && deposit ? () => finish(takePlaceOf(reminder, replaced, deposit)) : submission.submit;

  const owing = reminder.refund || !payerOf(debt) ? 'You’re owed' : `${payerOf(debt)} owes`;
  return (
    <FormSheet
      title="Got some back"
      subject={`${owing} ${owed} for ${reminder.transaction.merchant}.`}
      saveLabel={replaced ? 'Count it once' : 'Count it'}
      submission={{ ...submission, submit }}
      dirty={amount.trim() !== ''}
      onClose={onClose}
    >
      {!replaced && (
        <FormField
          as={AmountField}
          control={form.control}
          name="amount"
          label="Amount"
          hint={cents ? leftAfterWords(share.remainingCents, cents) : 'Part of it is fine.'}
          suffix={<TextLink label="All" aria-label={`All of ${owed}`} onPress={() => fill(owed)} style={styles.all} />}
          onSubmitEditing={submit}
        />
      )}
      <DepositPicker debt={debt} chosen={deposit} onChoose={choose} />
      {twin && (
        <RowGroup>
          <ChoiceRow
            role="checkbox"
            title={`This is the ${formatCents(twin.amountCents)} that I typed in`}
            checked={isTwin}
            onPress={() => setIsTwin(!isTwin)}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ all: { justifyContent: 'flex-end' } });
