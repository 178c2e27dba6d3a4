import type { ReactElement } from 'react';
import { formatCents, MAX_AMOUNT_CENTS, readTypedAmount } from '../../../core/money';
import { amountWidth } from '../../utils/amountWidth';
import { TextField, type TextFieldProps } from './TextField';

const LONGEST_AMOUNT = formatCents(MAX_AMOUNT_CENTS).length;

/** Holds text, not cents. On leaving it, a readable amount is tidied and anything else stays as typed. */
export function AmountField({ onBlur, ...field }: TextFieldProps): ReactElement {
  return (
    <TextField
      icon={field.small ? undefined : 'cash-outline'}
      inputMode="decimal"
      placeholder={formatCents(0)}
      autoComplete="off"
      selectTextOnFocus
      textWidth={amountWidth((field.value ?? '').slice(0, LONGEST_AMOUNT))}
      {...field}
      onBlur={(event) => {
        const { cents } = readTypedAmount(field.value ?? '');
        if (cents !== undefined && formatCents(cents) !== field.value) field.onChangeText?.(formatCents(cents));
        onBlur?.(event);
      }}
    />
  );
}
