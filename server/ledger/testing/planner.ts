import { FIRST_SETTINGS } from '../../members/memberRows';
import type { BankChange, BankTransaction } from '../../providers/bankProvider';
import type { FedAccount, FeedRow } from '../drafts';
import { foldChanges } from '../foldChanges';
import { planFeed } from '../planFeed';

/** The planner with a memory. */
export function ledger(settings = {}) {
  const rows = new Map<string, FeedRow>();
  const alerts: string[] = [];
  const account: FedAccount = {
    id: 'checking',
    provider_account_id: 'at-bank',
    closed: 0,
    alerts_muted: 0,
    linked_on: '2027-03-01',
    quiet_through: null,
    generation: 0,
  };
  let ids = 0;
  const clock = { now: 0 };
  async function sync(changes: BankChange[], historyComplete = true) {
    const plan = await planFeed({
      ...(await foldChanges(changes)),
      now: clock.now,
      historyComplete,
      accounts: [account],
      stored: [...rows.values()],
      settings: { ...FIRST_SETTINGS, ...settings },
      lastArrival: ids,
      newId: () => `row${++ids}`,
    });
    for (const row of [...plan.added, ...plan.changed.map(({ row }) => row)]) rows.set(row.id, row);
    for (const { gone } of plan.merged) rows.delete(gone.id);
    clock.now += 1000;
    alerts.push(...plan.alerts.map(({ id }) => id));
    if (historyComplete) account.quiet_through = null;
    return plan;
  }
  const relink = () => Object.assign(account, { generation: account.generation + 1, quiet_through: '2027-03-31' });
  const all = () => [...rows.values()].sort((one, other) => one.arrival - other.arrival);
  const shown = () =>
    all().map((row) => `${row.amount_cents} ${row.released_from ? 'released' : row.pending ? 'pending' : 'posted'}`);
  return { sync, relink, all, shown, alerts, account, clock };
}

export const posted = (id: string, amountCents: number, rest: Partial<BankTransaction> = {}): BankTransaction => ({
  id,
  accountId: 'at-bank',
  pendingId: null,
  amountCents,
  merchant: 'Juniper Cafe',
  date: '2027-03-10',
  pending: false,
  bankText: null,
  category: null,
  ...rest,
});
export const hold = (id: string, amountCents: number, rest = {}) => posted(id, amountCents, { pending: true, ...rest });
export const gone = (removedId: string) => ({ removedId });
