// Stands in for expo-notifications, after its source for each platform. `notificationCentre` is the system's side.
import { AppState, Platform } from 'react-native';
import { phoneSystem } from './phoneSystem';

export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const IOS_PENDING_LIMIT = 64;
const android = Platform.OS === 'android';

const fresh = () => ({
  permission: 'undecided' as 'allowed' | 'undecided' | 'denied',
  /** What the member says to the prompt. */
  answer: 'allowed' as 'allowed' | 'denied',
  badge: 0,
  pending: new Map<string, any>(),
  /** What is in the system's list now. */
  shown: new Map<string, any>(),
  /** Everything that the member was ever shown, in order. */
  rung: [] as { id: string; body: string; sound: boolean }[],
  channels: new Map<string, any>(),
  lastResponse: null as any,
});

let handler: any = null;
const tapListeners = new Set<(response: any) => void>();

export const notificationCentre = {
  ...fresh(),
  reset: () => void Object.assign(notificationCentre, fresh()),
  /** Rings what is due. A test that never calls it has a phone whose alarms are late. */
  async ringDue(now = Date.now()) {
    for (const request of [...centre.pending.values()].filter(({ trigger }) => trigger.date <= now)) {
      centre.pending.delete(request.identifier);
      await deliver(request);
    }
  },
  /** Android empties its list, and drops each alarm whose time has gone by. iOS keeps its schedule. */
  async restart() {
    phoneSystem.awakeMs = 30_000;
    if (!android) return centre.ringDue();
    centre.shown.clear();
    for (const [id, { trigger }] of centre.pending) if (trigger.date < Date.now()) centre.pending.delete(id);
  },
  /** Returns the way to report the same tap again, as Android does when the app is reopened from its recent list. */
  tap(id: string) {
    const response = { actionIdentifier: 'default', notification: centre.shown.get(id) };
    centre.shown.delete(id);
    const report = () => {
      centre.lastResponse = response;
      tapListeners.forEach((listener) => listener(response));
    };
    report();
    return report;
  },
};
const centre = notificationCentre;

async function deliver(request: any) {
  if (centre.permission !== 'allowed') return;
  const notification = { date: Date.now(), request };
  const behavior =
    AppState.currentState === 'background'
      ? { shouldShowBanner: true, shouldPlaySound: true }
      : await handler?.handleNotification(notification);
  if (!behavior?.shouldShowBanner) return;
  const audible = android ? centre.channels.get(request.trigger?.channelId)?.sound !== null : request.content.sound;
  centre.shown.set(request.identifier, notification);
  centre.rung.push({ id: request.identifier, body: request.content.body, sound: audible && behavior.shouldPlaySound });
}

export async function getPermissionsAsync() {
  const granted = centre.permission === 'allowed';
  const undecided = centre.permission === 'undecided';
  const status = granted ? 'granted' : undecided && !android ? 'undetermined' : 'denied';
  return { granted, status, canAskAgain: centre.permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  if (centre.permission === 'undecided' && (!android || centre.channels.size)) centre.permission = centre.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(given: any) {
  const request = JSON.parse(JSON.stringify(given));
  if (!request.trigger?.date) await deliver(request);
  else if (request.trigger.date <= Date.now()) {
    if (!android) throw new Error('Failed to schedule notification');
    centre.pending.delete(request.identifier);
  } else if (android || centre.pending.has(request.identifier) || centre.pending.size < IOS_PENDING_LIMIT) {
    centre.pending.set(request.identifier, request);
  }
  return request.identifier;
}

export async function setBadgeCountAsync(count: number) {
  if (android && count === 0) centre.shown.clear();
  if (!android && centre.permission !== 'allowed') return false;
  centre.badge = count;
  return true;
}

export function addNotificationResponseReceivedListener(listener: (response: any) => void) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

export const setNotificationHandler = (next: any) => void (handler = next);
export const setNotificationChannelAsync = async (id: string, channel: any) => void centre.channels.set(id, channel);
export const getAllScheduledNotificationsAsync = async () => [...centre.pending.values()];
export const cancelScheduledNotificationAsync = async (id: string) => void centre.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => centre.pending.clear();
export const getPresentedNotificationsAsync = async () => [...centre.shown.values()];
export const dismissAllNotificationsAsync = async () => centre.shown.clear();
export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => void (centre.lastResponse = null);
