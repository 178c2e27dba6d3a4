import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { dueDateAfter, type Rhythm, RHYTHM_NAMES, scheduleWords } from '../../../core/bills/schedule';
import { isDay } from '../../../core/days';
import { shortDay } from '../../../core/dayWords';
import { ChipGroup } from '../../components/common/Chips';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormField } from '../../components/forms/FormField';
import { DayField } from '../../components/forms/PickerFields';
import { type BillFormContext, readDueDay, type TypedBill } from '../../hooks/bills/typedBill';
import { useCramped } from '../../hooks/look/useCramped';

const SHORTEST_MONTH = 28;
const LIKELIEST_FIRST: Rhythm[] = ['month', 'week', 'twoWeeks', 'threeMonths', 'sixMonths', 'year', 'once'];
const RHYTHM_OPTIONS = LIKELIEST_FIRST.map((value) => ({ value, label: RHYTHM_NAMES[value] }));

export function RhythmField({ control }: { control: Control<TypedBill> }): ReactElement {
  const { value, onChange } = useController({ control, name: 'every' }).field;
  return (
    <FieldFrame label="Repeats">
      <ChipGroup label="Repeats" options={RHYTHM_OPTIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

interface DueFieldProps {
  control: Control<TypedBill>;
  context: BillFormContext;
  onDone: () => void;
}

/** A day of the month for a monthly bill, and a date for any other. */
export function DueField({ control, context: { today }, onDone }: DueFieldProps): ReactElement {
  const [every, dueDay] = useWatch({ control, name: ['every', 'dueDay'] });
  const { field, fieldState } = useController({ control, name: 'dueOn' });
  const cramped = useCramped();
  if (every === 'month') {
    return (
      <FormField
        control={control}
        name="dueDay"
        label="Due day"
        icon="calendar-clear-outline"
        placeholder="1 to 31"
        suffix={cramped ? undefined : 'of each month'}
        hint={readDueDay(dueDay) > SHORTEST_MONTH ? 'In a shorter month, it’s due on the last day.' : undefined}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
        // On a phone that key only puts the keypad away, to show the choices below.
        onSubmitEditing={Platform.OS === 'web' ? onDone : undefined}
      />
    );
  }
  const schedule = every !== 'once' && isDay(field.value) ? { every, from: field.value } : null;
  const next = schedule && field.value < today && dueDateAfter(schedule, today);
  const hint = schedule ? `${scheduleWords(schedule)}.${next ? ` Next on ${shortDay(next, today)}.` : ''}` : undefined;
  return (
    <DayField
      label="Due date"
      value={field.value}
      onChange={field.onChange}
      hint={hint}
      error={fieldState.error?.message}
    />
  );
}
