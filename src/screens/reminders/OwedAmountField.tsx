import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { formatCents, readTypedAmount } from '../../../core/money';
import { halfOf } from '../../../core/reminders';
import { TextLink } from '../../components/common/TextLink';
import { AmountField } from '../../components/forms/AmountField';
import type { ReminderValues } from './reminderForm';

interface OwedAmountFieldProps {
  control: Control<ReminderValues>;
  fullCents: number;
  pending: boolean;
}

export function OwedAmountField({ control, fullCents, pending }: OwedAmountFieldProps): ReactElement {
  const {
    field: { ref, value: typed, onChange },
    fieldState: { error },
  } = useController({ control, name: 'amount' });
  const full = formatCents(fullCents);
  const halfCents = halfOf(fullCents);
  const halved = readTypedAmount(typed ?? '').cents === halfCents;
  const shortcut = halved
    ? { label: 'All', 'aria-label': `All of ${full}`, onPress: () => onChange(null) }
    : { label: 'Half', onPress: () => onChange(formatCents(halfCents)) };

  return (
    <AmountField
      ref={ref}
      label="Amount"
      optional={fullCents > 0}
      value={typed ?? full}
      placeholder={full}
      onChangeText={onChange}
      error={error?.message}
      hint={pending && fullCents > 0 && !typed ? 'If a tip changes the charge, this follows it.' : undefined}
      suffix={halfCents > 0 && <TextLink {...shortcut} style={{ justifyContent: 'flex-end' }} />}
    />
  );
}
