import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { PAGES } from './pages';
import { oneOf } from './pages/page';
import { INBOX_FILTERS, type RootRoutes } from './types';

/** Each screen's address in a browser. They sit under /app/ because the API has the root. */
export const ADDRESSES: LinkingOptions<RootRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Onboarding: 'start',
      ...Object.fromEntries(Object.entries(PAGES).map(([name, { address }]) => [name, address])),
      Tabs: {
        screens: {
          HomeTab: { initialRouteName: 'Home', screens: { Home: 'home', Bills: 'bills' } },
          InboxTab: { screens: { Inbox: { path: 'inbox', parse: { filter: oneOf(INBOX_FILTERS) } } } },
          AccountsTab: { screens: { Accounts: 'accounts' } },
          SettingsTab: {
            initialRouteName: 'Settings',
            screens: {
              Settings: 'settings',
              AlertPreferences: 'alerts',
              RecentAlerts: 'alerts/recent',
              ChangePassword: 'password',
              Support: 'support',
              SupportThread: 'support/:id',
              StaffConsole: 'staff',
              StaffThread: 'staff/:id',
            },
          },
        },
      },
    },
  },
};

/** The tabs do not exist yet, so a page that is reloaded goes back to Onboarding. */
export const ONBOARDING_ADDRESSES: LinkingOptions<RootRoutes> = {
  ...ADDRESSES,
  config: ADDRESSES.config && { ...ADDRESSES.config, initialRouteName: 'Onboarding' },
};
