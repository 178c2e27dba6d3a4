import { alertFollower } from './alerts/follower';
import { balanceFollower } from './balance/follower';
import { billFollower } from './bills/follower';
import { findingFollower } from './finding/follower';
import { flagFollower } from './inbox/flags';
import { transferFollower } from './inbox/transfers';
import type { LedgerFollower } from './members/following';
import { reminderFollower } from './reminders/follower';
import { statementFollower } from './statements/follower';

/** Each can read what those before it have stored. */
export const FOLLOWERS: LedgerFollower[] = [
  statementFollower,
  transferFollower,
  billFollower,
  balanceFollower,
  findingFollower,
  reminderFollower,
  flagFollower,
  alertFollower,
];
