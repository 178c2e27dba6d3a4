import { movementAlert } from '../../core/alerts/movements';
import type { LedgerFollower } from '../members/following';
import { settingsOf } from '../members/memberRows';
import { enqueueMessages } from '../push/outbox';

export const alertFollower: LedgerFollower = {
  async follow(change, { alerting }) {
    const settings = settingsOf(change.member);
    const nameOf = new Map(change.accounts.map(({ id, name }) => [id, name]));
    const drafts = alerting.map((entry) => ({
      ...movementAlert(entry, nameOf.get(entry.accountId) ?? '', settings),
      transactionId: entry.id,
    }));
    await enqueueMessages(change, drafts);
  },
};
