import Bugsnag from '@bugsnag/expo';
import { withholdDetails } from './crashPrivacy';

const EVERY_KEY = /^/;

let memberId: string | undefined;

/** Off until a key is set. Call it after `configureNetInfo`, which would drop Bugsnag's listener. */
export function startCrashReports(): void {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  const ownServer = process.env.EXPO_PUBLIC_BUGSNAG_URL;
  if (!apiKey) return;
  Bugsnag.start({
    apiKey,
    ...(ownServer && { endpoints: { notify: ownServer, sessions: ownServer } }),
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    // Bugsnag copies a thrown value that is not an Error into the metadata.
    redactedKeys: [EVERY_KEY],
    logger: null,
    onError(event) {
      event.setUser(memberId);
      withholdDetails(event);
    },
  });
}

export function reportCrashesAs(id: string | undefined): void {
  memberId = id;
}

/** For an error that was caught only to show the way back. Bugsnag hears of uncaught ones by itself. */
export function reportCrash(error: Error): void {
  if (!Bugsnag.isStarted()) return;
  Bugsnag.notify(error, (event) => {
    event.severity = 'error';
    event.unhandled = true;
  });
}
