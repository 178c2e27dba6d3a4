import { foldText } from '../../core/text';
import type { PracticeEntryRow } from '../db/tables/ledger';
import { type BankAccount, type BankChange, type BankProvider, BankTrouble } from '../providers/bankProvider';
import { PRACTICE_BANKS, practiceBank } from './catalog';
import { type Funds, loginBehind, type PracticeLogin, readFunds } from './logins';
import { findVisit, openVisit, type PracticeBasics } from './visits';

const CREDIT_LIMIT_CENTS = 5_000_00;

/** Its tokens are all one thing, the id of a connection, which never leaves the server. */
export function createPracticeProvider(basics: PracticeBasics): BankProvider {
  const { db } = basics;

  async function knownLogin(connectionId: string): Promise<PracticeLogin> {
    const login = await loginBehind(db, connectionId);
    if (!login || login.lost) throw new BankTrouble('gone', 'NO_SUCH_CONNECTION');
    return login;
  }

  async function signedIn(connectionId: string): Promise<PracticeLogin> {
    const login = await knownLogin(connectionId);
    if (login.expired) throw new BankTrouble('loginExpired', 'LOGIN_EXPIRED');
    return login;
  }

  return {
    name: 'practice',

    async searchBanks(query) {
      const words = foldText(query).split(' ');
      const found = PRACTICE_BANKS.filter(({ name }) => words.every((word) => foldText(name).includes(word)));
      return found.map(({ id, name }) => ({ id, name }));
    },

    async startLink({ memberId, bankId, accessToken }) {
      const bank = accessToken ? (await knownLogin(accessToken)).bank : practiceBank(bankId);
      const { token, url } = await openVisit(basics, {
        member_id: memberId,
        purpose: accessToken ? 'repair' : 'link',
        bank_id: bank?.id ?? null,
        connection_id: accessToken ?? null,
        state: bank?.unavailable ? 'unavailable' : 'open',
      });
      return { linkToken: token, url };
    },

    async readLink(linkToken) {
      const visit = await findVisit(db, linkToken);
      if (!visit) throw new BankTrouble('gone', 'NO_SUCH_LINK');
      const { state, purpose, connection_id } = visit;
      return { state, publicTokens: purpose === 'link' && connection_id ? [connection_id] : [] };
    },

    async exchange(publicToken) {
      await knownLogin(publicToken);
      return { accessToken: publicToken, itemId: publicToken };
    },

    async describe(accessToken) {
      const { bank } = await signedIn(accessToken);
      return { bankId: bank.id, bankName: bank.name, dataAsOf: Date.now() };
    },

    async listAccounts(accessToken) {
      const login = await signedIn(accessToken);
      return (await readFunds(db, login)).map((each) => accountOf(idsOf(accessToken, login, each.key), each));
    },

    async readChanges(accessToken, cursor) {
      const login = await signedIn(accessToken);
      const entries = await db
        .selectFrom('practice_entries')
        .selectAll()
        .where('login_id', '=', login.id)
        .where('version', '>', Number(cursor))
        .orderBy('version')
        .execute();
      return {
        changes: entries
          .filter((entry) => isStillGiven(login, entry))
          .map((entry) => changeOf(idsOf(accessToken, login, entry.account_key), entry)),
        cursor: String(entries.at(-1)?.version ?? Number(cursor)),
        historyComplete: true,
      };
    },

    async revoke(accessToken) {
      const id = (await loginBehind(db, accessToken))?.id;
      if (!id) throw new BankTrouble('gone', 'NO_SUCH_CONNECTION');
      await db.transaction().execute(async (tx) => {
        await tx.deleteFrom('practice_connections').where('id', '=', accessToken).execute();
        const others = tx.selectFrom('practice_connections').select('id').where('login_id', '=', id);
        if (!(await others.executeTakeFirst())) await tx.deleteFrom('practice_logins').where('id', '=', id).execute();
      });
    },

    // Its pages run in this server and pass their news on directly.
    readWebhook: async () => ({ verified: false }),
  };
}

const reissueOf = ({ reissued }: PracticeLogin, accountKey: string) =>
  reissued.find(({ account_key }) => account_key === accountKey);

/** What the ids on one account start with. It changes with the connection, and when the account is reissued. */
function idsOf(connectionId: string, login: PracticeLogin, accountKey: string): string {
  const issue = reissueOf(login, accountKey)?.issue;
  return issue ? `${connectionId}-${issue}` : connectionId;
}

const isStillGiven = (login: PracticeLogin, entry: PracticeEntryRow): boolean =>
  entry.status !== 'posted' || entry.version > (reissueOf(login, entry.account_key)?.since_version ?? 0);

function accountOf(prefix: string, { key, name, mask, type, currentCents, heldCents }: Funds): BankAccount {
  const debt = type === 'creditCard';
  const availableCents = (debt ? CREDIT_LIMIT_CENTS - currentCents : currentCents) - heldCents;
  return { id: `${prefix}-${key}`, name, mask, type, debt, currency: 'USD', currentCents, availableCents };
}

function changeOf(prefix: string, entry: PracticeEntryRow): BankChange {
  const id = `${prefix}-${entry.id}`;
  if (entry.status === 'removed') return { removedId: id };
  return {
    id,
    accountId: `${prefix}-${entry.account_key}`,
    pendingId: entry.hold_id && `${prefix}-${entry.hold_id}`,
    amountCents: entry.amount_cents,
    merchant: entry.merchant,
    date: entry.date,
    pending: entry.status === 'pending',
    bankText: null,
    category: entry.card_payment ? 'cardPayment' : null,
  };
}
