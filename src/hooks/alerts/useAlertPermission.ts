import { useEffect, useSyncExternalStore } from 'react';
import { notifier } from '../../services/alerts/notifier';
import { askPermission, checkPermission, knownPermission } from '../../services/alerts/permission';
import type { AlertPermission } from '../../types/alerts';

interface PermissionControl {
  /** Null until the system has answered. */
  permission: AlertPermission | null;
  ask(): Promise<unknown>;
  /** Null in a browser. */
  openSettings: (() => Promise<void>) | null;
}

export function useAlertPermission(): PermissionControl {
  useEffect(() => {
    void checkPermission();
    return notifier.onReturn(checkPermission);
  }, []);
  const permission = useSyncExternalStore(knownPermission.subscribe, knownPermission.get);
  return { permission, ask: askPermission, openSettings: notifier.openSettings };
}
