import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { Reminder } from '../../../core/api';
import { isDay } from '../../../core/days';
import { weekAfter } from '../../../core/reminders';
import { ringWords } from '../../../core/reminderWords';
import { ChipGroup } from '../../components/common/Chips';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { DayField } from '../../components/forms/PickerFields';
import { useToday } from '../../hooks/useSnapshot';
import { deviceTime } from '../../utils/deviceClock';
import type { ReminderValues } from './reminderForm';

const PICKED = 'picked';

interface DueDateFieldProps {
  control: Control<ReminderValues>;
  /** The reminder being edited. */
  current?: Reminder;
}

export function DueDateField({ control, current }: DueDateFieldProps): ReactElement {
  const today = useToday();
  const {
    field: { value: dueDate, onChange },
    fieldState: { error },
  } = useController({ control, name: 'dueDate' });
  const shortcuts = [
    { value: today, label: 'Today' },
    { value: weekAfter(today), label: 'Next week' },
  ];
  const [picks, setPicks] = useState(0);
  const onShortcut = shortcuts.some(({ value }) => value === dueDate);
  const [typing, setTyping] = useState(false);
  const picking = typing || !onShortcut;
  const possible = isDay(dueDate) && (dueDate >= today || dueDate === current?.dueDate);

  function choose(choice: string): void {
    setTyping(choice === PICKED);
    if (choice === PICKED) setPicks(picks + 1);
    else onChange(choice);
  }

  function pick(day: string): void {
    setTyping(true);
    onChange(day);
  }

  return (
    <FieldFrame
      label="Remind me"
      error={error?.message}
      hint={possible ? ringWords(dueDate, { today, time: deviceTime(new Date()) }, current) : undefined}
    >
      <ChipGroup
        label="Remind me"
        options={[...shortcuts, { value: PICKED, label: 'Pick a date', icon: 'calendar-outline' }]}
        value={picking ? PICKED : dueDate}
        onChange={choose}
      />
      {picking && (
        // Each tap on the chip opens the picker afresh.
        <DayField
          key={picks}
          hideLabel
          label="Date"
          value={dueDate}
          min={today}
          startOpen={picks > 0}
          onChange={pick}
        />
      )}
    </FieldFrame>
  );
}
