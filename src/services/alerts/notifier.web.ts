import { APP_NAME } from '../../constants/tokens';
import type { AlertPermission } from '../../types/alerts';
import type { AlertTap, Notifier } from './notifier.types';

const PERMISSIONS = { granted: 'allowed', default: 'undecided', denied: 'denied' } as const;

const shown = new Set<Notification>();
const tapListeners = new Set<(tap: AlertTap) => void>();

async function permission(): Promise<AlertPermission> {
  return window.isSecureContext && 'Notification' in window ? PERMISSIONS[Notification.permission] : 'unavailable';
}

/** Only an app installed from the browser has an icon to put it on. */
const setBadge = async (count: number): Promise<void> => navigator.setAppBadge?.(count).catch(() => undefined);

export const notifier: Notifier = {
  permission,
  askPermission: () => Notification.requestPermission().then(permission),
  onReturn(listener) {
    window.addEventListener('focus', listener);
    return () => window.removeEventListener('focus', listener);
  },
  openSettings: null,
  showsInFront: false,
  giveWayMs: 300,
  async show({ id, body, target, memberId, quiet }) {
    // With one tag, the copies of two tabs become one.
    const notification = new Notification(APP_NAME, { body, tag: id, silent: quiet });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) listener({ key: id, memberId, target });
    };
  },
  scheduler: null,
  setBadge,
  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
  async clear() {
    for (const notification of shown) notification.close();
    shown.clear();
    await setBadge(0);
  },
};
