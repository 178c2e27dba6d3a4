import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { CORNER, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/look/usePalette';
import { Words } from '../common/Words';
import { FormError } from './FormError';

export interface FieldWording {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldWording {
  /** Given to the error or hint, so that the input can point at it. */
  noteId?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function FieldFrame({
  label,
  hideLabel,
  optional,
  hint,
  error,
  noteId,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {!hideLabel && (
        <View style={styles.labels}>
          <Words variant="label" style={styles.label}>
            {label}
          </Words>
          {optional && (
            <Words variant="caption" tone="secondary">
              Optional
            </Words>
          )}
        </View>
      )}
      {children}
      <FormError id={noteId} message={error} />
      {hint && !error ? (
        <Words id={noteId} variant="caption" tone="secondary">
          {hint}
        </Words>
      ) : null}
    </View>
  );
}

/** The styles of the bordered box around an input. */
export function useFieldBox(focused: boolean, invalid: boolean): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, invalid && styles.invalid, focused && styles.focused];
}

const useStyles = themedStyles((palette) => ({
  frame: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.amber },
  focused: { borderColor: palette.blue, boxShadow: `0 0 0 1px ${palette.blue}` },
}));
