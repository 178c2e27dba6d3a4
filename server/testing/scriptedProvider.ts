import {
  type BankEvent,
  type BankProvider,
  BankTrouble,
  type LinkOpening,
  type LinkVisit,
  type WebhookVerdict,
} from '../providers/bankProvider';
import { changesSeenBy, EVERYDAY_ACCOUNTS, type ScriptedAccounts, ScriptedBank } from './scriptedBank';

interface HostedPage extends LinkVisit {
  linkToken: string;
  url: string;
  repairs?: ScriptedBank;
}

/** A provider in this process, over scripted banks. The server takes it for the real one, so its money counts. */
export class ScriptedProvider implements BankProvider {
  readonly name = 'plaid';
  readonly banks: ScriptedBank[] = [];
  /** While true, every call fails. */
  down = false;
  private readonly pages: HostedPage[] = [];
  private readonly unexchanged = new Map<string, ScriptedBank>();
  private serial = 0;

  bank(name = 'Pine Bank', accounts: ScriptedAccounts = EVERYDAY_ACCOUNTS) {
    const bank = new ScriptedBank(name, accounts);
    this.banks.push(bank);
    return bank;
  }

  /** Plays the member's part on a hosted page, by default the latest. Gives the webhook that would follow. */
  finishLink(ending: ScriptedBank[] | 'cancelled' | 'unavailable', url?: string) {
    const page = this.pages.findLast((each) => !url || each.url === url);
    if (!page) throw new Error('No link has been started.');
    page.state = Array.isArray(ending) ? 'finished' : ending;
    if (page.repairs && page.state === 'finished') page.repairs.trouble = null;
    for (const bank of Array.isArray(ending) && !page.repairs ? ending : []) {
      const publicToken = `public-${++this.serial}`;
      this.unexchanged.set(publicToken, bank);
      page.publicTokens.push(publicToken);
    }
    return { kind: 'visitEnded', linkToken: page.linkToken, publicTokens: page.publicTokens } satisfies BankEvent;
  }

  connection(accessToken: string, { needsBank = true } = {}) {
    this.answerIfUp();
    const live = this.banks.flatMap((bank) => bank.liveConnections);
    const connection = live.find((each) => each.accessToken === accessToken);
    if (!connection) throw new BankTrouble('gone', 'ITEM_NOT_FOUND');
    if (needsBank && connection.bank.trouble) throw new BankTrouble(connection.bank.trouble, 'SCRIPTED');
    return connection;
  }

  async searchBanks(query: string) {
    this.answerIfUp();
    const found = this.banks.filter(({ name }) => query && name.toLowerCase().includes(query.toLowerCase()));
    return [...new Map(found.map(({ id, name }) => [id, { id, name }])).values()];
  }

  async startLink({ accessToken, bankId }: Partial<LinkOpening>) {
    this.answerIfUp();
    const repairs = accessToken ? this.connection(accessToken, { needsBank: false }).bank : undefined;
    const linkToken = `link-${++this.serial}`;
    const url = `about:blank#${linkToken}`;
    this.pages.push({ linkToken, url, repairs, state: 'open', publicTokens: [] });
    return { linkToken, url, needsBrowser: this.banks.some(({ id, oauth }) => id === bankId && oauth) };
  }

  async readLink(linkToken: string): Promise<LinkVisit> {
    this.answerIfUp();
    const page = this.pages.find((each) => each.linkToken === linkToken);
    if (!page) throw new BankTrouble('gone', 'INVALID_LINK_TOKEN');
    return { state: page.state, publicTokens: page.publicTokens };
  }

  async exchange(publicToken: string) {
    this.answerIfUp();
    const bank = this.unexchanged.get(publicToken);
    if (!bank) throw new BankTrouble('gone', 'INVALID_PUBLIC_TOKEN');
    this.unexchanged.delete(publicToken);
    const { accessToken, itemId } = bank.connect(`item${++this.serial}`);
    return { accessToken, itemId };
  }

  async describe(accessToken: string) {
    const { id, name, dataAsOf } = this.connection(accessToken).bank;
    return { bankId: id, bankName: name, dataAsOf: dataAsOf ? Date.parse(dataAsOf) : Date.now() };
  }

  async listAccounts(accessToken: string) {
    const connection = this.connection(accessToken);
    return connection.bank.listAccounts(connection);
  }

  async readChanges(accessToken: string, cursor: string | null) {
    const connection = this.connection(accessToken);
    const { historyComplete, notReady } = connection.bank;
    if (notReady) return { changes: [], cursor: null, historyComplete: false };
    const read = { changes: changesSeenBy(connection, Number(cursor)), cursor: String(connection.log.length) };
    await connection.bank.beforeAnswering?.();
    return { ...read, historyComplete };
  }

  async revoke(accessToken: string) {
    this.connection(accessToken, { needsBank: false }).revoked = true;
  }

  /** Its webhooks are plain events, unsigned. */
  async readWebhook(body: Buffer): Promise<WebhookVerdict> {
    return body.length ? { verified: true, event: JSON.parse(body.toString()) } : { verified: false };
  }

  private answerIfUp() {
    if (this.down) throw new BankTrouble('hiccup', 'INTERNAL_SERVER_ERROR');
  }
}
