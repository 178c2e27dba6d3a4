import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Home } from '../screens/home/Home';
import { laterScreen } from './laterScreen';
import { TabBar } from './TabBar';
import type { AccountsRoutes, HomeRoutes, InboxRoutes, SettingsRoutes, TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();
const HomeStack = createNativeStackNavigator<HomeRoutes>();
const InboxStack = createNativeStackNavigator<InboxRoutes>();
const AccountsStack = createNativeStackNavigator<AccountsRoutes>();
const SettingsStack = createNativeStackNavigator<SettingsRoutes>();

// Pages draw their own band.
const NO_HEADER = { headerShown: false };

const HomeTab = (): ReactElement => (
  <HomeStack.Navigator screenOptions={NO_HEADER}>
    <HomeStack.Screen name="Home" component={Home} />
    <HomeStack.Screen name="Bills" component={laterScreen('Bills')} />
  </HomeStack.Navigator>
);

const InboxTab = (): ReactElement => (
  <InboxStack.Navigator screenOptions={NO_HEADER}>
    <InboxStack.Screen name="Inbox" component={laterScreen('Inbox')} />
  </InboxStack.Navigator>
);

const AccountsTab = (): ReactElement => (
  <AccountsStack.Navigator screenOptions={NO_HEADER}>
    <AccountsStack.Screen name="Accounts" component={laterScreen('Accounts')} />
  </AccountsStack.Navigator>
);

const SettingsTab = (): ReactElement => (
  <SettingsStack.Navigator screenOptions={NO_HEADER}>
    <SettingsStack.Screen name="Settings" component={laterScreen('Settings')} />
    <SettingsStack.Screen
      name="AlertPreferences"
      component={laterScreen('AlertPreferences')}
      options={{ title: 'Alerts' }}
    />
    <SettingsStack.Screen
      name="RecentAlerts"
      component={laterScreen('RecentAlerts')}
      options={{ title: 'Recent alerts' }}
    />
    <SettingsStack.Screen
      name="ChangePassword"
      component={laterScreen('ChangePassword')}
      options={{ title: 'Change password' }}
    />
    <SettingsStack.Screen name="Support" component={laterScreen('Support')} />
    <SettingsStack.Screen
      name="SupportThread"
      component={laterScreen('SupportThread')}
      options={{ title: 'Support' }}
    />
    <SettingsStack.Screen
      name="StaffConsole"
      component={laterScreen('StaffConsole')}
      options={{ title: 'Staff console' }}
    />
    <SettingsStack.Screen
      name="StaffThread"
      component={laterScreen('StaffThread')}
      options={{ title: 'Staff console' }}
    />
  </SettingsStack.Navigator>
);

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(bar) => <TabBar {...bar} />}>
      <Tab.Screen name="HomeTab" component={HomeTab} />
      <Tab.Screen name="InboxTab" component={InboxTab} />
      <Tab.Screen name="AccountsTab" component={AccountsTab} />
      <Tab.Screen name="SettingsTab" component={SettingsTab} />
    </Tab.Navigator>
  );
}
