import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PageRoutes } from './pages';

export const INBOX_FILTERS = ['toReview', 'reviewed', 'reminders'] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];

export type HomeRoutes = { Home: undefined; Bills: undefined };
export type InboxRoutes = { Inbox: { filter?: InboxFilter } | undefined };
export type AccountsRoutes = { Accounts: undefined };
export type SettingsRoutes = {
  Settings: undefined;
  AlertPreferences: undefined;
  RecentAlerts: undefined;
  ChangePassword: undefined;
  Support: undefined;
  SupportThread: { id: string };
  StaffConsole: undefined;
  StaffThread: { id: string };
};

export type TabRoutes = {
  HomeTab: NavigatorScreenParams<HomeRoutes> | undefined;
  InboxTab: NavigatorScreenParams<InboxRoutes> | undefined;
  AccountsTab: NavigatorScreenParams<AccountsRoutes> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsRoutes> | undefined;
};

export type RootRoutes = PageRoutes & {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Onboarding: undefined;
};

export type RootPageProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

type InTab<
  Routes extends Record<string, object | undefined>,
  Name extends keyof Routes & string,
> = CompositeScreenProps<
  NativeStackScreenProps<Routes, Name>,
  CompositeScreenProps<BottomTabScreenProps<TabRoutes>, NativeStackScreenProps<RootRoutes>>
>;

export type HomePageProps<Name extends keyof HomeRoutes> = InTab<HomeRoutes, Name>;
export type InboxPageProps = InTab<InboxRoutes, 'Inbox'>;
export type AccountsPageProps = InTab<AccountsRoutes, 'Accounts'>;
export type SettingsPageProps<Name extends keyof SettingsRoutes> = InTab<SettingsRoutes, Name>;

declare global {
  // Types `useNavigation()` everywhere. React Navigation offers no other way than this empty interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
