import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { clockWords, longDay } from '../../../core/dayWords';
import { usePalette } from '../../hooks/look/usePalette';
import { deviceDay, deviceInstant, deviceTime } from '../../utils/deviceClock';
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
    toInstant: (day: string) => deviceInstant(day, '12:00'),
    fromInstant: deviceDay,
  },
  time: {
    prompt: 'Choose a time',
    display: 'spinner',
    spell: clockWords,
    toInstant: (time: string) => deviceInstant('2026-01-15', time),
    fromInstant: deviceTime,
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

  // Android's dialog goes back to `value` whenever it is given a new handler, so these never change.
  const latestOnChange = useRef(onChange);
  useEffect(() => void (latestOnChange.current = onChange), [onChange]);
  const close = useCallback(() => setOpen(false), []);
  const choose = useCallback(
    (_event: unknown, at: Date) => {
      if (Platform.OS === 'android') setOpen(false);
      latestOnChange.current(fromInstant(at));
    },
    [fromInstant],
  );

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
          minimumDate={min ? deviceInstant(min, '00:00') : undefined}
          accentColor={palette.blue}
          themeVariant={palette.scheme}
          onDismiss={close}
          onValueChange={choose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
