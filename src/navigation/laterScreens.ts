import { Accounts } from '../screens/accounts/Accounts';
import { LinkAccount } from '../screens/accounts/LinkAccount';
import { PracticeBank } from '../screens/accounts/PracticeBank';
import { BillEditor } from '../screens/bills/BillEditor';
import { Bills } from '../screens/bills/Bills';
import { Formula } from '../screens/home/Formula';
import { Inbox } from '../screens/inbox/Inbox';
import { TransactionDetail } from '../screens/inbox/TransactionDetail';
import { AlertPreferences } from '../screens/settings/AlertPreferences';
import { ChangePassword } from '../screens/settings/ChangePassword';
import { RecentAlerts } from '../screens/settings/RecentAlerts';
import { Settings } from '../screens/settings/Settings';
import { NewThread } from '../screens/support/NewThread';
import { StaffConsole } from '../screens/support/StaffConsole';
import { StaffThread } from '../screens/support/StaffThread';
import { Support } from '../screens/support/Support';
import { SupportThread } from '../screens/support/SupportThread';
import { Onboarding } from '../screens/welcome/Onboarding';

/**
 * Every screen but Home and Welcome. On the web they are one script: with several, Expo would move what they
 * share into a common script and load that before the first screen.
 */
export const LATER_SCREENS = {
  Accounts,
  AlertPreferences,
  BillEditor,
  Bills,
  ChangePassword,
  Formula,
  Inbox,
  LinkAccount,
  NewThread,
  Onboarding,
  PracticeBank,
  RecentAlerts,
  Settings,
  StaffConsole,
  StaffThread,
  Support,
  SupportThread,
  TransactionDetail,
};

export type LaterScreens = typeof LATER_SCREENS;
