import type { ReactElement } from 'react';
import { formatCents, readTypedAmount } from '../../../core/money';
import { TextField, type TextFieldProps } from './TextField';

/** Holds text, not cents. On leaving it, a readable amount is tidied and anything else stays as typed. */
export function AmountField({ onBlur, ...field }: TextFieldProps): ReactElement {
  return (
    <TextField
      icon={field.small ? undefined : 'cash-outline'}
      inputMode="decimal"
      placeholder={formatCents(0)}
      autoComplete="off"
      selectTextOnFocus
      {...field}
      onBlur={(event) => {
        const { cents } = readTypedAmount(field.value ?? '');
        if (cents !== undefined && formatCents(cents) !== field.value) field.onChangeText?.(formatCents(cents));
        onBlur?.(event);
      }}
    />
  );
}
