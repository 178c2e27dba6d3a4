import type { ComponentType, ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Context, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, Context, Output>;
  name: FieldPath<Values>;
  /** `AmountField` or `PasswordField`, in place of `TextField`. */
  as?: ComponentType<TextFieldProps>;
}

/** A text field whose value and error belong to a react-hook-form form. */
export function FormField<Values extends FieldValues, Context, Output>({
  control,
  name,
  as: Field = TextField,
  onBlur,
  ...rest
}: FormFieldProps<Values, Context, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      {...rest}
      value={value ?? ''}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
