// Whether the server can be reached. The system's word on the network only prompts a check; a real reply decides.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { serverAddress } from './serverAddress';

const CHECK_TIMEOUT_MS = 8000;
const RECHECK_MS = 3000;

let checking = false;
let repliesSeen = 0;

/** Call before anything else listens to NetInfo: this drops earlier listeners, and by default NetInfo pings Google. */
export function configureNetInfo(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

export function noteServerReplied(): void {
  repliesSeen += 1;
  onlineManager.setOnline(true);
}

export async function checkConnection(): Promise<void> {
  if (checking) return;
  checking = true;
  const repliesBefore = repliesSeen;
  try {
    const { data } = await axios.get<{ status?: string }>(`${serverAddress()}/health`, { timeout: CHECK_TIMEOUT_MS });
    if (data.status !== 'ok') throw new Error('Something else answered.');
    noteServerReplied();
  } catch {
    if (repliesSeen === repliesBefore) onlineManager.setOnline(false);
  } finally {
    checking = false;
  }
}

/** Keeps react-query's ideas of "online" and "in front" true. Returns the function that stops it. */
export function watchConnection(): () => void {
  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== onlineManager.isOnline()) void checkConnection();
    }),
  );
  const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  // A server can go away and come back with no network event at all.
  const recheck = setInterval(() => {
    if (!onlineManager.isOnline()) void checkConnection();
  }, RECHECK_MS);

  return () => {
    onlineManager.setEventListener(() => undefined);
    appState.remove();
    clearInterval(recheck);
  };
}
