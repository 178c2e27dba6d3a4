import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { centsOrZero, typedAmount } from '../../../core/fields';
import { formatCents, readTypedAmount } from '../../../core/money';
import { SettingRow } from '../../components/common/SettingRows';
import { AmountField } from '../../components/forms/AmountField';
import { FormError } from '../../components/forms/FormError';
import { FormField } from '../../components/forms/FormField';
import type { IconName } from '../../constants/icons';

const resolver = yupResolver(object({ amount: typedAmount(centsOrZero) }));

interface AmountRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  cents: number;
  disabled: boolean;
  onChange: (cents: number) => void;
}

/** It saves when the field or the screen is left, so a half-typed amount never holds back an alert. */
export function AmountRow({ cents, disabled, onChange, ...wording }: AmountRowProps): ReactElement {
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    values: { amount: formatCents(cents) },
    shouldFocusError: false,
  });
  const save = handleSubmit(({ amount }) => {
    const typed = readTypedAmount(amount).cents ?? 0;
    if (typed !== cents) onChange(typed);
  });

  // An iPhone's decimal keypad has no return key, and going back does not blur the field.
  const saveOnLeaving = useEffectEvent(() => void save());
  useEffect(() => navigation.addListener('beforeRemove', () => saveOnLeaving()), [navigation]);

  const problem = formState.errors.amount?.message;
  return (
    <SettingRow
      {...wording}
      disabled={disabled}
      trailing={
        <FormField
          small
          as={AmountField}
          control={control}
          name="amount"
          label={wording.label}
          returnKeyType="done"
          readOnly={disabled}
          onBlur={() => void save()}
        />
      }
    >
      {problem && <FormError message={problem} />}
    </SettingRow>
  );
}
