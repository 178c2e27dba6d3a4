import { ownKeptAccount } from '../ledger/keptAccounts';
import type { LedgerFollower } from '../members/following';
import { importsInto, readImports } from './importRows';
import { saveBalance } from './keptBalance';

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
  async afterErasure(change, { fromAccountId }) {
    if (!fromAccountId) return;
    const { tx, member } = change;
    const imports = importsInto(fromAccountId, await readImports(tx, { memberId: member.id }));
    await saveBalance(change, await ownKeptAccount(tx, member.id, fromAccountId), imports);
  },
  async follow() {},
};
