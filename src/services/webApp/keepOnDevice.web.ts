import { WORKER_FILE } from './appPages';

/** So that the first screen is painted first, and a page that is being closed starts nothing. */
const LOOK_AFTER_MS = 100;
const TAB_ROOTS = /^\/(app\/?(home|inbox|accounts|settings)?)?$/;

/** Unsent changes are in storage, and outlast a reload. Typed text, a sheet or an unread alert would not. */
function wouldLoseNothing(): boolean {
  const fields = [...document.querySelectorAll<HTMLInputElement>('input, textarea')];
  return !fields.some(({ value }) => value) && !document.querySelector('[aria-modal], [aria-label="New alerts"]');
}

/** A new release takes over at once if the page has not been touched, and otherwise once it is out of sight and at rest. */
function reloadForNewReleases({ serviceWorker }: Navigator): void {
  let release = serviceWorker.controller;
  let outdated = false;
  let touched = false;
  for (const input of ['pointerdown', 'keydown']) addEventListener(input, () => (touched = true), true);

  function reloadIfUnnoticed(): void {
    const atRest = !touched || (document.visibilityState === 'hidden' && TAB_ROOTS.test(location.pathname));
    if (outdated && atRest && wouldLoseNothing()) location.reload();
  }
  serviceWorker.addEventListener('controllerchange', () => {
    outdated = release !== null;
    release = serviceWorker.controller;
    reloadIfUnnoticed();
  });
  // Ahead of the app's own listeners, which take alerts off a page that is out of sight.
  addEventListener('visibilitychange', reloadIfUnnoticed, true);
}

/** Keeps the app's files in the browser, so that it opens with no network. It needs HTTPS or localhost. */
export function keepOnDevice(firstScreen: Promise<void>): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  reloadForNewReleases(navigator);
  // Offline, both fail, and are tried again when the app is next shown or hidden.
  const lookForRelease = (): void => {
    navigator.serviceWorker
      .register(`/${WORKER_FILE}`)
      .then((registration) => registration.update())
      .catch(() => undefined);
  };
  const lookSoon = (): unknown => setTimeout(lookForRelease, LOOK_AFTER_MS);
  void firstScreen.then(lookSoon);
  document.addEventListener('visibilitychange', lookSoon);
}
