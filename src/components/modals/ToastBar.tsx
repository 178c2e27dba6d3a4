import { type ReactElement, useEffect, useState } from 'react';
import { Animated } from 'react-native';
import type { IconName } from '../../constants/icons';
import { CORNER, SPACE } from '../../constants/tokens';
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

export function ToastBar({ toast, onDismiss }: ToastBarProps): ReactElement {
  const styles = useStyles();
  const opacity = useGlide(1, 0);
  const [held, setHeld] = useState(false);
  const { message, icon, action, onPress } = toast;

  useEffect(() => {
    if (held) return;
    const timer = setTimeout(onDismiss, toast.action || toast.onPress ? DECIDING_MS : READING_MS);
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
      <Tappable aria-label={message} {...control(onPress)} style={styles.message}>
        <Icon name={icon ?? 'checkmark-circle'} tone={icon ? 'toastLink' : 'toastCheck'} />
        <Words variant="label" tone="onBand" style={styles.words}>
          {message}
        </Words>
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
  // A browser would otherwise keep an unbroken name on one line.
  words: { flex: 1, minWidth: 0 },
  action: { paddingHorizontal: SPACE.lg },
}));
