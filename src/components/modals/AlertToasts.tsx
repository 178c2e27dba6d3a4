import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PushReceiver } from '../../../core/alerts/pushChannel';
import { SPACE } from '../../constants/tokens';
import { useIncomingAlerts } from '../../hooks/alerts/useIncomingAlerts';
import { openAlertTarget } from '../../navigation/openAlertTarget';
import type { Alert } from '../../types/alerts';
import { announce } from '../../utils/announce';
import { ToastBar, type ToastMessage } from './ToastBar';

/** Listens for alerts for as long as it is mounted, and shows those that arrive while the app is open. */
export function AlertToasts({ receiver }: { receiver?: PushReceiver }): ReactElement | null {
  const { alerts, dismiss } = useIncomingAlerts(receiver);
  if (!alerts.length) return null;
  return (
    <View role="region" aria-label="New alerts" style={styles.stack}>
      {alerts.map((alert) => (
        <AlertToast key={alert.id} {...alert} onDismiss={dismiss} />
      ))}
    </View>
  );
}

function AlertToast({ id, body, target, onDismiss }: Alert & { onDismiss: (id: string) => void }): ReactElement {
  const toast = useMemo<ToastMessage>(
    () => ({ message: body, icon: 'notifications-outline', onPress: () => openAlertTarget(target) }),
    [body, target],
  );
  useEffect(() => announce(body), [body]);
  return <ToastBar toast={toast} onDismiss={useCallback(() => onDismiss(id), [id, onDismiss])} />;
}

const styles = StyleSheet.create({ stack: { gap: SPACE.sm } });
