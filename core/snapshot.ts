import type { AccountsPart } from './accounts/api';
import type { BalancePart, SmartBalance } from './balance/api';
import type { BillsPart } from './bills/api';
import type { Day } from './days';
import type { FindingPart } from './finding/api';
import type { InboxPart } from './inbox/api';
import type { Member, Settings } from './members/api';
import type { RemindersPart } from './reminders/api';
import type { StatementsPart } from './statements/api';
import type { SupportPart } from './support/api';

/** Raised when an app that knows only the last format would work out a wrong number from the new one. */
export const SNAPSHOT_FORMAT = 2;

/** Everything that the app needs to work offline. Each area declares its own part. */
export interface Snapshot
  extends AccountsPart, BillsPart, BalancePart, FindingPart, InboxPart, RemindersPart, StatementsPart, SupportPart {
  format: number;
  today: Day;
  member: Member;
  settings: Settings;
  smartBalance: SmartBalance | null;
}
