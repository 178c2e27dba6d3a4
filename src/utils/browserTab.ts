import { Platform } from 'react-native';

export interface BrowserTab {
  show(url: string): void;
  close(): void;
}

/**
 * An empty tab for a page whose address is still on its way: popup blockers allow one only during the tap.
 * Null on a phone, and when it was blocked all the same.
 */
export function openBrowserTab(): BrowserTab | null {
  const tab = Platform.OS === 'web' ? window.open('', '_blank') : null;
  if (!tab) return null;
  // The page gets no handle on the app.
  tab.opener = null;
  return { show: (url) => tab.location.replace(url), close: () => tab.close() };
}
