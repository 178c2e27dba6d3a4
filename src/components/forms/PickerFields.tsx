import type { ReactElement } from 'react';
import { FieldFrame, type FieldWording } from './FieldFrame';
import { PickerInput } from './PickerInput';
import type { PickerInputProps } from './PickerInput.types';

type PickerFieldProps = FieldWording & Omit<PickerInputProps, 'mode' | 'invalid'>;

function PickerField({
  mode,
  value,
  onChange,
  min,
  startOpen,
  ...wording
}: PickerFieldProps & Pick<PickerInputProps, 'mode'>): ReactElement {
  return (
    <FieldFrame {...wording}>
      <PickerInput
        {...{ mode, value, onChange, min, startOpen }}
        label={wording.label}
        invalid={Boolean(wording.error)}
      />
    </FieldFrame>
  );
}

/** Holds `YYYY-MM-DD`. A browser gives an empty string while the day is cleared or half typed. */
export const DayField = (field: PickerFieldProps): ReactElement => <PickerField mode="date" {...field} />;

/** Holds `HH:MM`. A browser gives an empty string while the time is cleared or half typed. */
export const TimeField = (field: Omit<PickerFieldProps, 'min'>): ReactElement => <PickerField mode="time" {...field} />;
