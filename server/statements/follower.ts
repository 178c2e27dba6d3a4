import type { LedgerFollower } from '../members/following';

export const statementFollower: LedgerFollower = {
  // Once two accounts' rows are joined, no row is one import's alone.
  async beforeMerger({ tx }, { accounts }) {
    for (const [goneId, keptId] of accounts) {
      await tx
        .updateTable('imports')
        .set({ account_id: keptId, can_undo: 0 })
        .where('account_id', 'in', [goneId, keptId])
        .execute();
    }
  },
  async follow() {},
};
