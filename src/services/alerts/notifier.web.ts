// Notifications go through the service worker, since Chrome on Android shows no others.
import { APP_NAME } from '../../constants/tokens';
import type { AlertPermission } from '../../types/alerts';
import { bothLines } from '../../utils/alertWords';
import type { AlertTap, Notifier } from './notifier.types';

const PERMISSIONS = { granted: 'allowed', default: 'undecided', denied: 'denied' } as const;

const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

let tapListener: ((tap: AlertTap) => void) | null = null;
/** A tap that opened this page comes before anything listens. */
let unheardTap: AlertTap | null = null;

workers?.addEventListener('message', ({ data }: MessageEvent<AlertTap>) => {
  if (tapListener) tapListener(data);
  else unheardTap = data;
});

async function permission(): Promise<AlertPermission> {
  return workers && 'Notification' in window ? PERMISSIONS[Notification.permission] : 'unavailable';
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
  async show(alert) {
    const { id, target, memberId, quiet } = alert;
    const registration = await workers?.getRegistration();
    if (!registration?.active) throw new Error('The service worker has not started.');
    const data: AlertTap = { key: id, memberId, target };
    const pictures = { icon: '/icons/192.png', badge: '/icons/badge.png' };
    // With one tag, the copies of two tabs become one.
    await registration.showNotification(APP_NAME, {
      body: bothLines(alert),
      tag: id,
      silent: quiet,
      data,
      ...pictures,
    });
  },
  scheduler: null,
  setBadge,
  onTap(listener) {
    tapListener = listener;
    if (unheardTap) listener(unheardTap);
    unheardTap = null;
    return () => {
      if (tapListener === listener) tapListener = null;
    };
  },
  async clear() {
    const registration = await workers?.getRegistration();
    for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
    await setBadge(0);
  },
};
