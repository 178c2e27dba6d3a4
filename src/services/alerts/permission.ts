import type { AlertPermission } from '../../types/alerts';
import { createStore } from '../../utils/store';
import { notifier } from './notifier';

/** What the system last said, and null until it has been asked. */
export const knownPermission = createStore<AlertPermission | null>(null);

function note(permission: AlertPermission): AlertPermission {
  if (permission !== knownPermission.get()) knownPermission.set(permission);
  return permission;
}

export const checkPermission = (): Promise<AlertPermission> => notifier.permission().then(note);
export const askPermission = (): Promise<AlertPermission> => notifier.askPermission().then(note);
export const isAllowed = async (): Promise<boolean> => (await checkPermission()) === 'allowed';
