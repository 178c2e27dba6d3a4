import type { LedgerFollower } from '../members/following';

export const flagFollower: LedgerFollower = { async follow() {} };
