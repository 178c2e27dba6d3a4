import { type ReactElement, useCallback, useEffect, useId, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PushReceiver } from '../../../core/alerts/pushChannel';
import { COLUMN, SPACE } from '../../constants/tokens';
import { useIncomingAlerts, useListeningForAlerts } from '../../hooks/alerts/useIncomingAlerts';
import { useCramped, useLowWindow } from '../../hooks/look/useCramped';
import { openAlertTarget } from '../../navigation/openAlertTarget';
import type { Alert } from '../../types/alerts';
import { bothLines } from '../../utils/alertWords';
import { announce } from '../../utils/announce';
import { ToastBar, type ToastMessage } from './ToastBar';

/** Listens for alerts for as long as it is mounted, and shows those that arrive while the app is open. */
export function AlertToasts({ receiver }: { receiver?: PushReceiver }): ReactElement {
  useListeningForAlerts(receiver);
  return <AlertStack layer={null} />;
}

/** Goes last in a sheet or dialog, which would otherwise hide the alerts that arrive while it is open. */
export function AlertToastsOnTop(): ReactElement {
  const top = useSafeAreaInsets().top + SPACE.sm;
  return <AlertStack layer={useId()} style={[COLUMN, styles.onTop, { top }]} />;
}

function AlertStack({ layer, style }: { layer: string | null; style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { alerts, dismiss } = useIncomingAlerts(layer);
  const [cramped, low] = [useCramped(), useLowWindow()];
  // Where there is little room they take turns, so that none runs out of time off the screen.
  const inView = cramped || low || layer !== null ? alerts.slice(0, 1) : alerts;
  if (!inView.length) return null;
  return (
    <View role="region" aria-label="New alerts" style={[styles.stack, style]}>
      {inView.map((alert) => (
        // Opening one would close the sheet, and lose what is typed there.
        <AlertToast key={alert.id} alert={alert} opens={layer === null} onDismiss={dismiss} />
      ))}
    </View>
  );
}

interface AlertToastProps {
  alert: Alert;
  opens: boolean;
  onDismiss: (id: string) => void;
}

function AlertToast({ alert, opens, onDismiss }: AlertToastProps): ReactElement {
  const toast = useMemo<ToastMessage>(
    () => ({
      message: alert.body,
      detail: alert.detail,
      icon: 'notifications-outline',
      onPress: () => opens && openAlertTarget(alert.target),
    }),
    [alert, opens],
  );
  useEffect(() => announce(bothLines(alert)), [alert]);
  return <ToastBar toast={toast} onDismiss={useCallback(() => onDismiss(alert.id), [alert.id, onDismiss])} />;
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  onTop: { position: 'absolute', paddingHorizontal: SPACE.sm },
});
