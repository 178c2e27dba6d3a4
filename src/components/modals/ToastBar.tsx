import { type ReactElement, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { CORNER, SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/look/useCramped';
import { useGlide } from '../../hooks/look/useGlide';
import { themedStyles } from '../../hooks/look/usePalette';
import type { Offer } from '../common/ActionButton';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Tappable } from '../common/Tappable';
import { TextLink } from '../common/TextLink';
import { Words } from '../common/Words';

export interface ToastMessage {
  message: string;
  /** A quieter second line. */
  detail?: string | null;
  /** In place of the green check, for anything that is not a success. */
  icon?: IconName;
  action?: Offer;
  /** A tap on the message itself. */
  onPress?: () => void;
}

interface ToastBarProps {
  toast: ToastMessage;
  onDismiss: () => void;
}

const READING_MS = 4000;
const DECIDING_MS = 7000;
const SECOND_LINE_MS = 2000;

export function ToastBar({ toast, onDismiss }: ToastBarProps): ReactElement {
  const styles = useStyles();
  const opacity = useGlide(1, 0);
  const cramped = useCramped();
  const [held, setHeld] = useState(false);
  const { message, detail, icon, action, onPress } = toast;

  useEffect(() => {
    if (held) return;
    const firstLineMs = toast.action || toast.onPress ? DECIDING_MS : READING_MS;
    const timer = setTimeout(onDismiss, firstLineMs + (toast.detail ? SECOND_LINE_MS : 0));
    return () => clearTimeout(timer);
  }, [toast, held, onDismiss]);

  const control = (act?: () => unknown) => ({
    onPress() {
      onDismiss();
      act?.();
    },
    onFocus: () => setHeld(true),
    onBlur: () => setHeld(false),
  });

  return (
    <Animated.View style={[styles.bar, { opacity }]}>
      <Tappable
        aria-label={detail ? `${message}\n${detail}` : message}
        {...control(onPress)}
        style={[styles.message, onPress && styles.beforeControl]}
      >
        {!cramped && <Icon name={icon ?? 'checkmark-circle'} tone={icon ? 'toastLink' : 'toastCheck'} />}
        <View style={styles.words}>
          <Words variant="label" tone="onBand">
            {message}
          </Words>
          {detail ? (
            <Words variant="small" tone="onBand" style={styles.detail}>
              {detail}
            </Words>
          ) : null}
        </View>
      </Tappable>
      {action && <TextLink label={action.label} tone="toastLink" {...control(action.onPress)} style={styles.action} />}
      {onPress && !action && <IconButton icon="close" label="Dismiss" size={20} tone="onBand" {...control()} />}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.md,
    backgroundColor: palette.toast,
    boxShadow: palette.raisedShadow,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 14,
  },
  beforeControl: { paddingRight: 0 },
  // A browser would otherwise keep an unbroken name on one line.
  words: { flex: 1, minWidth: 0, gap: 2 },
  detail: { opacity: 0.8 },
  action: { paddingHorizontal: SPACE.lg },
}));
