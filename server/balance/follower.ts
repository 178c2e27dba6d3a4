import { readCardBillPayments } from '../bills/reading';
import type { LedgerFollower } from '../members/following';
import { type CardTrace, readSettlingPayments, touchesCardPayments, traceCards } from './cardPayments';
import { followCarriedDebts, mergeCardDebts } from './carriedDebt';
import { rememberDebts, restoreDebts } from './formerDebts';
import { noteInterest } from './interestOffers';

export const balanceFollower: LedgerFollower = {
  beforeMerger: mergeCardDebts,
  beforeErasure: rememberDebts,

  async follow(given, news) {
    const change = news.reshaped ? await restoreDebts(given) : given;
    if (!change.accounts.some(({ type, carriedCents }) => type === 'creditCard' || carriedCents !== null)) return;
    const entries = news.added.concat(news.changed.flatMap(({ before, after }) => [before, after]));
    const billed = await readCardBillPayments(change.tx, change.member.id);
    const tiedIds = new Set(billed.flatMap(({ transactionIds }) => transactionIds));
    // With no news, the member may have tied a payment to a card's bill, or untied one.
    const mayHaveMoved = entries.length
      ? (tiedIds.size > 0 && entries.some(({ id }) => tiedIds.has(id))) || (await touchesCardPayments(change, entries))
      : billed.length > 0 || (await readSettlingPayments(change)).length > 0;
    let tracing: Promise<CardTrace> | undefined;
    const trace = (): Promise<CardTrace> => (tracing ??= traceCards(change, billed));
    const movements = news.reshaped || mayHaveMoved ? (await trace()).movements : news.added;
    await followCarriedDebts(change, news, billed, trace);
    await noteInterest(change, movements);
  },
};
