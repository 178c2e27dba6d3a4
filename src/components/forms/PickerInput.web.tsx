import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { sizesOf, WEIGHTS } from '../../constants/typography';
import { usePalette } from '../../hooks/look/usePalette';
import { useFieldBox } from './FieldFrame';
import type { PickerInputProps } from './PickerInput.types';

/** The browser's own date or time input, which brings its own icon. */
export function PickerInput({ mode, label, value, onChange, min, invalid, startOpen }: PickerInputProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={useFieldBox(focused, invalid)}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        // Without a limit, browsers take six digits for the year.
        max={mode === 'date' ? '9999-12-31' : undefined}
        autoFocus={startOpen}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 46,
          padding: 0,
          border: 0,
          background: 'none',
          fontFamily: WEIGHTS.regular.fontFamily,
          fontSize: sizesOf('body').fontSize,
          color: palette.text,
          colorScheme: palette.scheme,
        }}
      />
    </View>
  );
}
