import type { LedgerFollower } from '../members/following';

export const findingFollower: LedgerFollower = { async follow() {} };
