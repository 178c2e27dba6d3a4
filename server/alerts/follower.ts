import { type Meaning, meaningWords, type NumberMove } from '../../core/alerts/meaning';
import { movementAlert } from '../../core/alerts/movements';
import { ledgerWithin } from '../balance/readLedger';
import { readBillPayments } from '../bills/reading';
import { alertSettingsOf } from '../members/alertSettings';
import type { ChangeInView, LedgerEntry, LedgerFollower } from '../members/following';
import { enqueueMessages, type MessageDraft } from '../push/outbox';
import { readTransactions } from '../transactions/transactionRows';
import { LOOK_LEASE_MS } from './morningLook';
import { nextMorningLook, watchNumber } from './watching';

export const alertFollower: LedgerFollower = {
  async follow(change, { alerting }) {
    const ledger = await ledgerWithin(change);
    // A look that is due or under way sets the next one itself, and a movement changes no zone, bill or setting.
    const lookAt = change.member.morning_look_at;
    const stays = lookAt !== null && (alerting.length > 0 || lookAt <= Date.now() + LOOK_LEASE_MS);
    const { move, headsUps } = await watchNumber(change, ledger, stays ? lookAt : nextMorningLook(change, ledger));
    await enqueueMessages(change, [...(await movementMessages(change, alerting, move)), ...headsUps]);
  },

  async beforeMerger({ tx, member }, { transactions }) {
    if (!transactions.size) return;
    const messages = await tx
      .selectFrom('outbox')
      .select(['position', 'transaction_id'])
      .where('member_id', '=', member.id)
      .execute();
    for (const { position, transaction_id } of messages) {
      const keptId = transactions.get(transaction_id ?? '');
      if (!keptId) continue;
      const moved = tx.updateTable('outbox').set({ transaction_id: keptId });
      await moved.where('member_id', '=', member.id).where('position', '=', position).execute();
    }
  },
};

async function movementMessages(
  change: ChangeInView,
  entries: LedgerEntry[],
  move: NumberMove,
): Promise<MessageDraft[]> {
  if (!entries.length) return [];
  const settings = alertSettingsOf(change.member);
  const nameOf = new Map(change.accounts.map(({ id, name }) => [id, name]));
  const meanings = settings.hideAlertDetails ? null : await readMeanings(change, entries);
  return entries.map((entry) => ({
    ...movementAlert(entry, nameOf.get(entry.accountId) ?? '', settings),
    detail: meanings && meaningWords(meanings.get(entry.id) ?? {}, move),
    transactionId: entry.id,
  }));
}

async function readMeanings({ tx, member }: ChangeInView, entries: LedgerEntry[]): Promise<Map<string, Meaning>> {
  const ids = entries.map(({ id }) => id);
  const bills = await readBillPayments(tx, member.id, ids);
  const transactions = await readTransactions(tx, ids);
  return new Map(transactions.map(({ id, flag, transferId }) => [id, { bill: bills.get(id), flag, transferId }]));
}
