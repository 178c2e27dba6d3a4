import type { LedgerFollower } from '../members/following';

export const transferFollower: LedgerFollower = { async follow() {} };
