// All but Home and Welcome's intro. On the web they are one script: with several, Expo would move what they
// share into a common script and load that before the first screen.
export * from '../screens/accounts/screens';
export * from '../screens/bills/screens';
export * from '../screens/finding/screens';
export * from '../screens/formula/screens';
export * from '../screens/inbox/screens';
export * from '../screens/statements/screens';
export * from '../screens/support/screens';
export { AlertPreferences } from '../screens/alerts/AlertPreferences';
export { RecentAlerts } from '../screens/alerts/RecentAlerts';
export { ChangePassword } from '../screens/settings/ChangePassword';
export { Settings } from '../screens/settings/Settings';
export { EntranceForm } from '../screens/welcome/EntranceForm';
export { Onboarding } from '../screens/welcome/Onboarding';
