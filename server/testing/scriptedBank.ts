import type { AccountType } from '../../core/accounts/api';
import type { Day } from '../../core/days';
import { todayOf } from '../members/clock';
import type { BankAccount, BankChange, BankTransaction, Trouble } from '../providers/bankProvider';

export interface ScriptedAccount {
  name: string;
  type: AccountType;
  /** The bank's current balance, without pending items. On a card, what is owed. */
  balanceCents: number | null;
  mask?: string | null;
  currency?: string;
  /** False makes the bank leave out its available balance. */
  givesAvailable?: boolean;
  /** A line that the bank counts as available. */
  overdraftCents?: number;
  /** False makes the bank stop listing it. */
  listed?: boolean;
}

export type ScriptedAccounts = Record<string, ScriptedAccount>;

/** $1,200 in checking and $300 owed, which makes $900. */
export const EVERYDAY_ACCOUNTS = {
  checking: { name: 'Everyday Checking', type: 'checking', balanceCents: 1200_00, mask: '4821' },
  card: { name: 'Maple Card', type: 'creditCard', balanceCents: 300_00, mask: '7730' },
} satisfies ScriptedAccounts;

interface EntryOptions extends Partial<Pick<BankTransaction, 'pending' | 'date' | 'bankText' | 'category'>> {
  /** The stated balance already holds it. */
  past?: boolean;
}

/** One connection to a login. It sees the ledger as it was when it was made, then each change, under its own ids. */
interface ScriptedConnection {
  itemId: string;
  accessToken: string;
  bank: ScriptedBank;
  log: BankChange[];
  revoked: boolean;
}

const CREDIT_LIMIT_CENTS = 10_000_00;

/** One login at one bank, as a test scripts it. Amounts are cents, and negative is money out. */
export class ScriptedBank {
  readonly accounts: ScriptedAccounts;
  readonly connections: ScriptedConnection[] = [];
  /** What every call about this login fails with. */
  trouble: Trouble | null = null;
  /** When the provider last reached the bank. Null is just now. */
  dataAsOf: string | null = null;
  historyComplete = true;
  /** The bank holds back transactions dated before this day from a new connection, until `sendOlderHistory`. */
  firstWaveFrom: Day | null = null;
  /** The provider has no transactions to give yet. */
  notReady = false;
  /** Its sign-in refuses a web view. */
  oauth = false;
  /** The zone whose today new transactions are dated. */
  timeZone = 'UTC';
  /** Awaited after a sync's changes are read and before they are given. */
  beforeAnswering: (() => unknown) | null = null;
  private readonly ledger = new Map<string, BankTransaction>();
  private readonly holds = new Map<string, BankTransaction>();
  private serial = 0;

  constructor(
    readonly name: string,
    accounts: ScriptedAccounts,
  ) {
    this.accounts = Object.fromEntries(Object.entries(accounts).map(([key, account]) => [key, { ...account }]));
  }

  get id() {
    return `ins_${this.name.replace(/\W/g, '').toLowerCase()}`;
  }

  get entries() {
    return [...this.ledger.values()];
  }

  get liveConnections() {
    return this.connections.filter(({ revoked }) => !revoked);
  }

  add(account: string, amountCents: number, merchant: string, { past, ...options }: EntryOptions = {}) {
    const { pending = false, bankText = null, category = null, date = todayOf({ time_zone: this.timeZone }) } = options;
    const id = `t${++this.serial}`;
    if (!pending && !past) this.move(account, amountCents);
    return this.record({
      id,
      accountId: account,
      pendingId: null,
      amountCents,
      merchant,
      date,
      pending,
      bankText,
      category,
    });
  }

  /** By default under a new id that names the hold. */
  post(hold: BankTransaction, { amountCents = hold.amountCents, id = 'named' as 'named' | 'unnamed' | 'same' } = {}) {
    const posted = { ...hold, amountCents, pending: false };
    this.move(hold.accountId, amountCents);
    if (id === 'same') return this.record(posted);
    this.remove(hold);
    return this.record({ ...posted, id: `t${++this.serial}`, pendingId: id === 'named' ? hold.id : null });
  }

  correct(entry: BankTransaction, changes: Partial<Pick<BankTransaction, 'amountCents' | 'merchant' | 'date'>>) {
    const corrected = { ...entry, ...changes };
    if (!entry.pending) this.move(entry.accountId, corrected.amountCents - entry.amountCents);
    return this.record(corrected);
  }

  /** Sends it again, changing nothing at the bank. */
  repeat(entry: BankTransaction) {
    for (const { log } of this.connections) log.push(entry);
  }

  remove({ id }: BankTransaction) {
    const entry = this.ledger.get(id);
    if (!entry) return;
    if (!entry.pending) this.move(entry.accountId, -entry.amountCents);
    this.withdraw(id);
  }

  /** Takes an entry back and gives it again under a new id. */
  reissue(entry: BankTransaction, changes: Partial<BankTransaction> = {}) {
    this.withdraw(entry.id);
    return this.record({ ...entry, id: `t${++this.serial}`, pendingId: null, ...changes });
  }

  /** Lists an account under a new id, and gives its new key. Its entries come again under new ids, or only its holds. */
  reissueAccount(key: string, changes: Partial<ScriptedAccount>, { withHistory = true } = {}) {
    const newKey = `${key}+`;
    this.accounts[newKey] = { ...this.accounts[key]!, ...changes };
    delete this.accounts[key];
    for (const entry of this.entries.filter(({ accountId }) => accountId === key)) {
      if (withHistory || entry.pending) this.reissue(entry, { accountId: newKey });
      else this.ledger.delete(entry.id);
    }
    return newKey;
  }

  /** The provider forgets every connection to this login. */
  loseConnections() {
    for (const connection of this.connections) connection.revoked = true;
  }

  sendOlderHistory() {
    const older = [...this.ledger.values()].filter(({ date }) => date < (this.firstWaveFrom ?? ''));
    for (const entry of older) this.connections.at(-1)?.log.push(entry);
    this.firstWaveFrom = null;
    this.historyComplete = true;
  }

  connect(itemId: string): ScriptedConnection {
    const log = [...this.ledger.values()].filter(({ date }) => date >= (this.firstWaveFrom ?? ''));
    const connection = { itemId, accessToken: `access-${itemId}-token`, bank: this, log, revoked: false };
    this.connections.push(connection);
    return connection;
  }

  listAccounts({ itemId }: ScriptedConnection): BankAccount[] {
    return Object.entries(this.accounts).flatMap(([key, account]) => {
      const {
        name,
        type,
        balanceCents,
        mask = '0000',
        currency = 'USD',
        givesAvailable = true,
        listed = true,
        overdraftCents = 0,
      } = account;
      const debt = type === 'creditCard';
      let free = debt ? CREDIT_LIMIT_CENTS - Number(balanceCents) : Number(balanceCents) + overdraftCents;
      for (const hold of this.holds.values()) if (hold.accountId === key) free += Math.min(hold.amountCents, 0);
      const availableCents = givesAvailable && balanceCents !== null ? free : null;
      const id = `${itemId}-${key}`;
      const balances = { currentCents: balanceCents, availableCents, overdraftCents };
      return listed ? [{ id, name, mask, type, debt, currency, ...balances }] : [];
    });
  }

  private withdraw(id: string) {
    this.ledger.delete(id);
    this.holds.delete(id);
    for (const { log } of this.connections) log.push({ removedId: id });
  }

  private record(entry: BankTransaction) {
    this.ledger.set(entry.id, entry);
    if (entry.pending) this.holds.set(entry.id, entry);
    else this.holds.delete(entry.id);
    this.repeat(entry);
    return entry;
  }

  private move(key: string, cents: number) {
    const account = this.accounts[key];
    if (!account) throw new Error(`${this.name} has no account "${key}".`);
    if (account.balanceCents !== null) account.balanceCents += account.type === 'creditCard' ? -cents : cents;
  }
}

/** Part of a connection's log, under that connection's ids. */
export function changesSeenBy({ itemId, log }: ScriptedConnection, from: number, to = log.length): BankChange[] {
  const own = (id: string) => `${itemId}-${id}`;
  return log.slice(from, to).map((change) =>
    'removedId' in change
      ? { removedId: own(change.removedId) }
      : {
          ...change,
          id: own(change.id),
          accountId: own(change.accountId),
          pendingId: change.pendingId && own(change.pendingId),
        },
  );
}
