import { type Meaning, meaningWords, type NumberMove } from '../../core/alerts/meaning';
import { movementAlert } from '../../core/alerts/movements';
import { ledgerWithin } from '../balance/readLedger';
import { readBillPayments } from '../bills/reading';
import { alertSettingsOf } from '../members/alertSettings';
import type { ChangeInView, LedgerFollower, LedgerNews } from '../members/following';
import { enqueueMessages, type MessageDraft } from '../push/outbox';
import { readTransactions } from '../transactions/transactionRows';
import { LOOK_LEASE_MS } from './morningLook';
import { nextMorningLook, watchNumber } from './watching';

export const alertFollower: LedgerFollower = {
  async follow(change, news) {
    const ledger = await ledgerWithin(change);
    // A look that is due or under way sets the next one itself, and a movement changes no zone, bill or setting.
    const lookAt = change.member.morning_look_at;
    const stays = lookAt !== null && (news.alerting.length > 0 || lookAt <= Date.now() + LOOK_LEASE_MS);
    const { move, headsUps } = await watchNumber(change, ledger, stays ? lookAt : nextMorningLook(change, ledger));
    await enqueueMessages(change, [...(await movementMessages(change, news, move)), ...headsUps]);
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

async function movementMessages(change: ChangeInView, news: LedgerNews, move: NumberMove): Promise<MessageDraft[]> {
  if (!news.alerting.length) return [];
  const settings = alertSettingsOf(change.member);
  const nameOf = new Map(change.accounts.map(({ id, name }) => [id, name]));
  const meanings = settings.hideAlertDetails ? null : await readMeanings(change, news);
  return news.alerting.map((entry) => ({
    ...movementAlert(entry, nameOf.get(entry.accountId) ?? '', settings),
    detail: meanings && meaningWords(meanings.get(entry.id) ?? {}, move),
    transactionId: entry.id,
  }));
}

/** The transactions that moved money just now, whether or not they alert. History moves none. */
function movedIds({ added, changed, alerting }: LedgerNews): Set<string> {
  const fresh = added.filter(({ state, amountCents }) => state === 'toReview' && amountCents !== 0);
  const corrected = changed.flatMap(({ before, after }) =>
    before.amountCents !== after.amountCents || before.released !== after.released ? after : [],
  );
  return new Set([...alerting, ...fresh, ...corrected].map(({ id }) => id));
}

async function readMeanings({ tx, member }: ChangeInView, news: LedgerNews): Promise<Map<string, Meaning>> {
  const ids = news.alerting.map(({ id }) => id);
  const bills = await readBillPayments(tx, member.id, ids);
  const transactions = await readTransactions(tx, ids);
  const moved = movedIds(news);
  return new Map(
    transactions.map(({ id, flag, transferId }) => {
      const ownSides = transferId && moved.has(transferId) ? 2 : 1;
      return [id, { bill: bills.get(id), flag, transferId, others: moved.size - ownSides }];
    }),
  );
}
