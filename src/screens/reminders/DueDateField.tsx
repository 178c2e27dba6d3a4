import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { isDay } from '../../../core/days';
import type { Reminder } from '../../../core/reminders/api';
import { weekAfter } from '../../../core/reminders/reminders';
import { ringWords } from '../../../core/reminders/words';
import { ChipGroup } from '../../components/common/Chips';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { DayField } from '../../components/forms/PickerFields';
import { useToday } from '../../hooks/data/useSnapshot';
import { useClock } from '../../hooks/device/useClock';
import { deviceTime } from '../../utils/deviceClock';
import type { ReminderValues } from './reminderForm';

const PICKED = 'picked';
/** Below this, the three chips fit on a line only without it. */
const WIDTH_FOR_ICON = 375;

interface DueDateFieldProps {
  control: Control<ReminderValues>;
  /** The reminder being edited. */
  current?: Reminder;
}

export function DueDateField({ control, current }: DueDateFieldProps): ReactElement {
  const today = useToday();
  const time = useClock(() => deviceTime(new Date()));
  const roomForIcon = useWindowDimensions().width >= WIDTH_FOR_ICON;
  const {
    field: { value: dueDate, onChange },
    fieldState: { error },
  } = useController({ control, name: 'dueDate' });
  const shortcuts = [
    { value: today, label: 'Today' },
    { value: weekAfter(today), label: 'Next week' },
  ];
  const [asks, setAsks] = useState(0);
  const [pickerKept, keepPicker] = useState(false);
  const picking = pickerKept || shortcuts.every(({ value }) => value !== dueDate);
  const possible = isDay(dueDate) && (dueDate >= today || dueDate === current?.dueDate);

  function choose(choice: string): void {
    keepPicker(choice === PICKED);
    if (choice === PICKED) setAsks(asks + 1);
    else onChange(choice);
  }

  // Passing through today or next week does not take the picker away.
  function pick(day: string): void {
    keepPicker(true);
    onChange(day);
  }

  return (
    <FieldFrame
      label="Remind me"
      error={error?.message}
      hint={possible ? ringWords(dueDate, { today, time }, current) : undefined}
    >
      <ChipGroup
        label="Remind me"
        options={[
          ...shortcuts,
          { value: PICKED, label: 'Pick a date', icon: roomForIcon ? 'calendar-outline' : undefined },
        ]}
        value={picking ? PICKED : dueDate}
        onChange={choose}
      />
      {picking && (
        // Each tap on the chip opens the picker afresh.
        <DayField key={asks} hideLabel label="Date" value={dueDate} min={today} startOpen={asks > 0} onChange={pick} />
      )}
    </FieldFrame>
  );
}
