import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { dayFromParts } from '../../../core/days';
import { clockWords, longDay } from '../../../core/dayWords';
import { usePalette } from '../../hooks/look/usePalette';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';
import { useFieldBox } from './FieldFrame';
import { PICKER_ICONS, type PickerInputProps } from './PickerInput.types';

// The picker deals in instants. Both ways, only their local reading is used, so no zone can shift the day.
const MODES = {
  date: {
    prompt: 'Choose a date',
    display: 'inline',
    spell: longDay,
    toInstant: (day: string) => new Date(`${day}T12:00:00`),
    fromInstant: (at: Date) => dayFromParts(at.getFullYear(), at.getMonth() + 1, at.getDate()),
  },
  time: {
    prompt: 'Choose a time',
    display: 'spinner',
    spell: clockWords,
    toInstant: (time: string) => new Date(`2000-01-01T${time}:00`),
    fromInstant: (at: Date) => at.toTimeString().slice(0, 5),
  },
} as const;

/** Opens in place on iOS, and as the system's dialog on Android. */
export function PickerInput({
  mode,
  label,
  value,
  onChange,
  min,
  invalid,
  startOpen = false,
}: PickerInputProps): ReactElement {
  const palette = usePalette();
  const [open, setOpen] = useState(startOpen);
  const [openedAt] = useState(() => new Date());
  const box = useFieldBox(open, invalid);
  const { prompt, display, spell, toInstant, fromInstant } = MODES[mode];
  const shown = value ? spell(value) : prompt;

  function toggle(): void {
    Keyboard.dismiss();
    setOpen(!open);
  }

  return (
    <>
      <Tappable aria-label={`${label}, ${shown}`} aria-expanded={open} onPress={toggle} style={box}>
        <Icon name={PICKER_ICONS[mode]} />
        <Words tone={value ? 'text' : 'secondary'} style={styles.value}>
          {shown}
        </Words>
      </Tappable>
      {open && (
        <DateTimePicker
          testID={`${mode}-picker`}
          mode={mode}
          display={Platform.OS === 'ios' ? display : 'default'}
          value={value ? toInstant(value) : openedAt}
          minimumDate={min ? new Date(`${min}T00:00:00`) : undefined}
          accentColor={palette.blue}
          themeVariant={palette.scheme}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, at) => {
            if (Platform.OS === 'android') setOpen(false);
            onChange(fromInstant(at));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
