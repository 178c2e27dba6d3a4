import type { LedgerFollower } from '../members/following';

export const billFollower: LedgerFollower = { async follow() {} };
