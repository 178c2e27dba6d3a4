// Runs in the service worker, beside the caching that Workbox writes. It has types of its own, since a worker's
// cannot be loaded together with a page's.
import type { AlertTap } from '../alerts/notifier.types';
import { APP_PAGES } from './appPages';

interface AppWindow {
  url: string;
  focus(): Promise<unknown>;
  postMessage(tap: AlertTap): void;
}

interface WorkerEvents {
  install: { addRoutes?(route: object): Promise<void> };
  notificationclick: { notification: Notification; waitUntil(work: Promise<unknown>): void };
}

declare const self: {
  addEventListener<Name extends keyof WorkerEvents>(name: Name, listener: (event: WorkerEvents[Name]) => void): void;
  clients: {
    /** The one that was focused last comes first. */
    matchAll(options: object): Promise<AppWindow[]>;
    openWindow(url: string): Promise<AppWindow | null>;
  };
};

// Where the browser can, calls to the API go straight to the network and never wait for this worker to start.
self.addEventListener('install', (event) => {
  event.addRoutes?.({ condition: { requestDestination: '' }, source: 'network' }).catch(() => undefined);
});

async function handOver(tap: AlertTap): Promise<void> {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const open = windows.find(({ url }) => APP_PAGES.test(new URL(url).pathname));
  (open ?? (await self.clients.openWindow('/')))?.postMessage(tap);
  await open?.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(handOver(event.notification.data as AlertTap));
});
