import { getUptimeAsync } from 'expo-device';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { APP_NAME } from '../../constants/tokens';
import type { AlertPermission } from '../../types/alerts';
import { bothLines } from '../../utils/alertWords';
import { deviceEntries } from '../deviceStorage';
import { inFront } from './inFront';
import type { AlertTap, Notifier, Scheduler, SystemAlert } from './notifier.types';

const ASKED_ENTRY = 'askedAboutAlerts';
const CHANNELS = { aloud: 'alerts', quiet: 'quiet-hours' };

/** Handed to the open app by the system, and perhaps not yet in its list of those shown. */
let lastRungInFront: string[] = [];

Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    lastRungInFront = [...lastRungInFront.slice(-64), request.identifier];
    const shouldPlaySound = !request.content.data?.quiet;
    return { shouldShowBanner: true, shouldShowList: true, shouldPlaySound, shouldSetBadge: false };
  },
});

/** On Android, sound belongs to the channel, and the permission prompt appears only once there is one. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNELS.aloud, { name: 'Alerts and reminders', importance });
  await Notifications.setNotificationChannelAsync(CHANNELS.quiet, {
    name: 'During quiet hours',
    importance,
    sound: null,
    enableVibrate: false,
  });
}

async function post(alert: SystemAlert, at?: number): Promise<void> {
  const { id, target, memberId, quiet } = alert;
  await createChannels();
  const channelId = quiet ? CHANNELS.quiet : CHANNELS.aloud;
  const atOnce = Platform.OS === 'android' ? { channelId } : null;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: APP_NAME, body: bothLines(alert), sound: !quiet, data: { memberId, target, quiet } },
    trigger: at ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId } : atOnce,
  });
}

const shownIds = async (): Promise<string[]> =>
  (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);

const scheduler: Scheduler = {
  async schedule(alert, at) {
    lastRungInFront = lastRungInFront.filter((id) => id !== alert.id);
    await post(alert, at);
  },
  pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async withdraw(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    return !(await shownIds()).includes(id) && !lastRungInFront.includes(id);
  },
  shownIds,
  awakeMs: async () => (Platform.OS === 'android' ? getUptimeAsync() : null),
};

async function permission(): Promise<AlertPermission> {
  const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'allowed';
  // Android says "denied" before it has ever asked.
  const neverAsked = status === 'undetermined' || (canAskAgain && !(await deviceEntries.read(ASKED_ENTRY)));
  return neverAsked ? 'undecided' : 'denied';
}

export const notifier: Notifier = {
  permission,
  async askPermission() {
    await createChannels();
    await Notifications.requestPermissionsAsync();
    await deviceEntries.write(ASKED_ENTRY, true);
    return permission();
  },
  onReturn: (listener) => inFront.subscribe(() => inFront.get() && listener()),
  openSettings,
  showsInFront: true,
  giveWayMs: 0,
  show: post,
  scheduler,
  async setBadge(count) {
    // On Android a badge of zero also removes every notification, an unread reminder included.
    if (Platform.OS === 'android' && count === 0 && (await shownIds()).length) return;
    await Notifications.setBadgeCountAsync(count);
  },
  onTap(listener) {
    const report = ({ notification: { request, date } }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      const { memberId, target = null } = (request.content.data ?? {}) as Partial<AlertTap>;
      if (memberId) listener({ key: `${request.identifier} ${date}`, memberId, target });
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    const atStart = Notifications.getLastNotificationResponse();
    if (atStart) report(atStart);
    return () => subscription.remove();
  },
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.setBadgeCountAsync(0)]);
  },
};
