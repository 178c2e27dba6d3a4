import type { LedgerFollower } from '../members/following';

export const balanceFollower: LedgerFollower = { async follow() {} };
