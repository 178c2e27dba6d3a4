export interface PickerInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`, and empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** The earliest day on offer. */
  min?: string;
  invalid: boolean;
  /** Opens the picker at once, for a field that appears because the member asked to pick. */
  startOpen?: boolean;
}

export const PICKER_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;
