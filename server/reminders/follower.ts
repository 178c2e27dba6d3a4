import type { LedgerFollower } from '../members/following';

export const reminderFollower: LedgerFollower = { async follow() {} };
