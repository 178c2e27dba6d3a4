import { type ReactElement, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { COLUMN, CORNER, SPACE } from '../../constants/tokens';
import { useGlide } from '../../hooks/useGlide';
import { themedStyles } from '../../hooks/usePalette';
import type { Offer } from '../common/ActionButton';
import { Icon } from '../common/Icon';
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
  clearance: number;
  onDismiss: () => void;
}

const READING_MS = 4000;
const DECIDING_MS = 7000;

export function ToastBar({ toast, clearance, onDismiss }: ToastBarProps): ReactElement {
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
    <Animated.View
      role="region"
      aria-label="Latest message"
      style={[COLUMN, styles.stage, { bottom: clearance + SPACE.sm, opacity }]}
    >
      <View style={styles.bar}>
        <Tappable aria-label={message} {...control(onPress)} style={styles.message}>
          <Icon name={icon ?? 'checkmark-circle'} tone={icon ? 'toastLink' : 'toastCheck'} />
          <Words variant="label" tone="onBand" style={styles.words}>
            {message}
          </Words>
        </Tappable>
        {action && (
          <TextLink label={action.label} tone="toastLink" {...control(action.onPress)} style={styles.action} />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { position: 'absolute', paddingHorizontal: SPACE.sm },
  bar: {
    flexDirection: 'row',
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
  words: { flex: 1 },
  action: { paddingHorizontal: SPACE.lg },
}));
