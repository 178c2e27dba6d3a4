import type { Look } from '../../../core/balance/looks';
import { shiftDay } from '../../../core/days';
import type { Transaction } from '../../../core/inbox/api';
import type { Http } from '../http';
import { getTransactionPage } from './transactions';

/** A bank can date a new transaction this far back. Anything older is history, which the balance held already. */
const DAYS_BACKDATED = 10;
const MOST_PAGES = 6;

export async function getArrivedSince(http: Http, { day, lastArrival }: Look): Promise<Transaction[]> {
  const earliest = shiftDay(day, -DAYS_BACKDATED);
  const listed: Transaction[] = [];
  let cursor: string | undefined;
  for (let page = 0; page < MOST_PAGES; page++) {
    const { items, nextCursor } = await getTransactionPage(http, { cursor });
    listed.push(...items);
    if (!nextCursor || items.some(({ date }) => date < earliest)) break;
    cursor = nextCursor;
  }
  return listed.filter(({ arrival, date, released }) => arrival > lastArrival && date >= earliest && !released);
}

export async function deletePayDownOffer(http: Http, cardId: string): Promise<void> {
  await http.delete(`/accounts/${encodeURIComponent(cardId)}/pay-down-offer`);
}
