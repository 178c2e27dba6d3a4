import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { SUPPORT_CATEGORIES } from '../../core/api';
import { INBOX_FILTERS, type RootRoutes } from './types';

const oneOf = (choices: readonly string[]) => (text: string) => choices.find((choice) => choice === text);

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
      Formula: 'formula',
      // A draft holds a merchant and an amount, which stay out of the browser's history.
      BillEditor: { path: 'bill/:billId?', stringify: { draft: () => '' }, parse: { draft: () => undefined } },
      LinkAccount: 'link',
      PracticeBank: 'practice/:institutionId',
      TransactionDetail: { path: 'transactions/:id', parse: { walk: (text) => text === 'true' } },
      NewThread: { path: 'message', parse: { category: oneOf(SUPPORT_CATEGORIES) } },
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
