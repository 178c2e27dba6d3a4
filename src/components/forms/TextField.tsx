import { type ReactElement, type ReactNode, type Ref, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/tokens';
import { LARGEST_TEXT_SCALE, sizesOf, TEXT_VARIANTS, WEIGHTS } from '../../constants/typography';
import { themedStyles, usePalette } from '../../hooks/look/usePalette';
import { useRoom } from '../../hooks/look/useRoom';
import { Icon } from '../common/Icon';
import { Words } from '../common/Words';
import { FieldFrame, type FieldWording, useFieldBox } from './FieldFrame';

export interface TextFieldProps extends FieldWording, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Inside the box, at the right. A string is drawn small and grey. */
  suffix?: ReactNode;
  /** A narrow box for the right of a `SettingRow`, which shows the label and, beneath it, any `FormError`. */
  small?: boolean;
  /** How wide the text is, in multiples of its font size. Given this, it shrinks to fit the box. */
  textWidth?: number;
  ref?: Ref<TextInput>;
}

const SMALL_WIDTH = 116;

export function TextField({
  label,
  small,
  hideLabel = small,
  optional,
  hint,
  error,
  icon,
  suffix,
  textWidth,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { textScale } = useRoom();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [room, setRoom] = useState(0);
  const shrunk =
    textWidth && room && room / textWidth < TEXT_VARIANTS.body.fontSize * textScale
      ? { fontSize: room / textWidth }
      : null;
  const box = useFieldBox(focused, Boolean(error));
  const shownError = small ? undefined : error;
  const described = { 'aria-invalid': Boolean(error), 'aria-describedby': shownError || hint ? noteId : undefined };

  return (
    <FieldFrame
      {...{ label, hideLabel, optional, hint, noteId }}
      error={shownError}
      style={small && { width: SMALL_WIDTH * textScale }}
    >
      <View style={[box, small && styles.smallBox]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.secondary}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          allowFontScaling={!shrunk}
          onLayout={textWidth === undefined ? undefined : (event) => setRoom(event.nativeEvent.layout.width)}
          {...described}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, small && styles.smallInput, input.multiline && styles.multiline, shrunk]}
        />
        {typeof suffix === 'string' ? (
          <Words variant="small" tone="secondary">
            {suffix}
          </Words>
        ) : (
          suffix
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    ...WEIGHTS.regular,
    fontSize: sizesOf('body').fontSize,
    color: palette.text,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
  },
  multiline: {
    minHeight: 110,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    lineHeight: sizesOf('body').lineHeight,
    textAlignVertical: 'top',
  },
  smallBox: { minHeight: 0, paddingHorizontal: SPACE.md },
  smallInput: { ...WEIGHTS.medium, minHeight: 44, textAlign: 'right' },
}));
