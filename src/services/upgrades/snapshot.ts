import { monthlyOn } from '../../../core/bills/schedule';
import { laterDay, shiftDay } from '../../../core/days';
import { NO_OFFERS } from '../../../core/finding/api';
import { type Snapshot, SNAPSHOT_FORMAT } from '../../../core/snapshot';
import { APP_TOO_OLD, RequestFailure } from '../../utils/requestFailure';
import { upgradeInboxPart } from './inbox';
import { upgradeRemindersPart } from './reminders';

/** For how long format 1 let an unpaid bill wait. One that had stopped does not wait again. */
const FIRST_WAIT_DAYS = 10;

/** A snapshot with no `format` is of the first, which had only some of these fields. */
function fromFirstFormat(old: Snapshot): Snapshot {
  return {
    ...old,
    format: SNAPSHOT_FORMAT,
    settings: { ...old.settings, notifyShortfall: true, lowBalanceCents: null },
    institutions: old.institutions.map((institution) => ({
      ...institution,
      keptByHand: false,
      historyPending: false,
      sharedAccountIds: [],
    })),
    accounts: old.accounts.map((account) => ({
      ...account,
      balanceAsOf: null,
      owed: account.type === 'creditCard',
      carriedCents: null,
      keptByHand: false,
      awaitsAnswer: false,
    })),
    bills: old.bills.map((bill) => ({
      ...bill,
      schedule: monthlyOn(bill.dueDay, bill.addedOn),
      varies: false,
      spread: false,
      payee: null,
      category: null,
      waitsFrom: laterDay(bill.addedOn, shiftDay(old.today, -FIRST_WAIT_DAYS)),
      lastSettled: null,
      notYetOn: null,
    })),
    settlingPayments: old.settlingPayments.map((payment) => ({ ...payment, cardId: null })),
    deposits: [],
    payConfirmedOn: null,
    cardDebts: [],
    offers: NO_OFFERS,
    wantedBalances: [],
    unreadThreads: 0,
    ...upgradeInboxPart(old),
    ...upgradeRemindersPart(old),
  };
}

/** For a snapshot from storage or from the server. A later format is refused, since its number would come out wrong. */
export function inCurrentFormat(snapshot: Snapshot): Snapshot {
  if (snapshot.format > SNAPSHOT_FORMAT) throw new RequestFailure(426, APP_TOO_OLD);
  return snapshot.format ? snapshot : fromFirstFormat(snapshot);
}
