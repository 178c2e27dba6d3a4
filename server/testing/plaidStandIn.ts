// Plaid's HTTP interface on loopback, over scripted banks. It is written from the package's typings, so it shows
// that the adapter handles what we believe Plaid does, and not that the belief is right.
import { createHash, generateKeyPairSync, sign } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { BankTrouble, isRemoval } from '../providers/bankProvider';
import { BREAKS_CONTRACT, CODE_FOR, wireAccount, wireError, wireSessions, wireTransaction } from './plaidWire';
import { changesSeenBy, type ScriptedAccounts, type ScriptedBank } from './scriptedBank';
import { ScriptedProvider } from './scriptedProvider';

const KEY_ID = 'stand-in-key';
const SECRET = 'stand-in-secret';

const NOT_READY = {
  added: [],
  modified: [],
  removed: [],
  next_cursor: '',
  has_more: false,
  transactions_update_status: 'NOT_READY',
};

/** `rewrite` changes the reply that would have been given. */
export type PlaidFault = 'hang' | 'rateLimit' | 'nonsense' | { code: string } | { rewrite(reply: any): unknown };

export interface Signing {
  keyId?: string;
  ageSeconds?: number;
  strangersKey?: boolean;
}

const newKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });

export async function startPlaidStandIn() {
  const provider = new ScriptedProvider();
  const keys = newKeys();
  const standIn = {
    /** Its banks, and the switch that takes it down. */
    provider,
    pageSize: 500,
    /** Until the operator has chosen one in the dashboard, production opens no link. */
    hasDataTransparencyUseCase: true,
    /** Asked before each answer. */
    fault: null as ((path: string, body: any) => PlaidFault | null | undefined | false) | null,
    calls: [] as { path: string; body: any }[],
    /** Where webhooks go, as the server last asked. */
    webhookUrl: '',
  };

  const routes: Record<string, (body: any) => Promise<object>> = {
    async '/link/token/create'({ access_token, webhook }) {
      if (!standIn.hasDataTransparencyUseCase) throw new BankTrouble('misconfigured', 'INVALID_LINK_CUSTOMIZATION');
      const { linkToken, url } = await provider.startLink({ accessToken: access_token });
      standIn.webhookUrl = webhook;
      return { link_token: linkToken, hosted_link_url: url };
    },
    '/link/token/get': async ({ link_token }) => ({ link_sessions: wireSessions(await provider.readLink(link_token)) }),
    async '/item/public_token/exchange'({ public_token }) {
      const { accessToken, itemId } = await provider.exchange(public_token);
      return { access_token: accessToken, item_id: itemId };
    },
    async '/item/get'({ access_token }) {
      const { itemId, bank } = provider.connection(access_token, { needsBank: false });
      const error = bank.trouble && wireError(CODE_FOR[bank.trouble]);
      return {
        item: { item_id: itemId, institution_id: bank.id, institution_name: bank.name, error },
        status: { transactions: { last_successful_update: bank.dataAsOf ?? new Date(Date.now()).toISOString() } },
      };
    },
    '/item/remove': ({ access_token }) => provider.revoke(access_token).then(() => ({})),
    '/accounts/get': async ({ access_token }) => ({
      accounts: (await provider.listAccounts(access_token)).map(wireAccount),
    }),
    async '/transactions/sync'({ access_token, cursor = '0', count = 100 }) {
      const connection = provider.connection(access_token);
      if (connection.bank.notReady) return NOT_READY;
      const end = Math.min(Number(cursor) + Math.min(count, standIn.pageSize), connection.log.length);
      const changes = changesSeenBy(connection, Number(cursor), end);
      const page = {
        added: changes.flatMap((change) => (isRemoval(change) ? [] : wireTransaction(change))),
        modified: [],
        removed: changes.filter(isRemoval).map(({ removedId }) => ({ transaction_id: removedId })),
        next_cursor: String(end),
        has_more: end < connection.log.length,
        transactions_update_status: `${connection.bank.historyComplete ? 'HISTORICAL' : 'INITIAL'}_UPDATE_COMPLETE`,
      };
      if (!page.has_more) await connection.bank.beforeAnswering?.();
      return page;
    },
    '/institutions/search': async ({ query }) => ({
      institutions: (await provider.searchBanks(query)).map(({ id, name }) => ({ institution_id: id, name })),
    }),
    '/institutions/get_by_id': async ({ institution_id }) => {
      const { name, oauth } = provider.banks.find(({ id }) => id === institution_id) ?? {};
      return { institution: { institution_id, name, oauth } };
    },
    async '/webhook_verification_key/get'({ key_id }) {
      if (provider.down) throw new BankTrouble('hiccup', CODE_FOR.hiccup);
      if (key_id !== KEY_ID) throw new BankTrouble('gone', 'INVALID_WEBHOOK_VERIFICATION_KEY_ID');
      return { key: { ...keys.publicKey.export({ format: 'jwk' }), alg: 'ES256', kid: KEY_ID, expired_at: null } };
    },
  };

  async function answer(request: IncomingMessage, response: ServerResponse) {
    const send = (status: number, reply: unknown) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
    const path = request.url ?? '';
    const body = await json(request);
    standIn.calls.push({ path, body });
    const fault = standIn.fault?.(path, body);
    if (fault === 'hang') return;
    if (fault === 'nonsense') return response.end('<html>Please try later</html>');
    if (fault === 'rateLimit') return send(429, wireError('RATE_LIMIT_EXCEEDED'));
    if (fault && 'code' in fault) return send(400, wireError(fault.code));
    if (request.headers['plaid-secret'] !== SECRET) return send(400, wireError(CODE_FOR.misconfigured));
    if (BREAKS_CONTRACT[path]?.(body)) return send(400, wireError('INVALID_FIELD'));
    try {
      const reply = { ...(await routes[path]?.(body)), request_id: 'request' };
      return send(200, fault ? fault.rewrite(reply) : reply);
    } catch (error) {
      if (!(error instanceof BankTrouble)) throw error;
      const code = error.code === 'SCRIPTED' ? CODE_FOR[error.trouble] : error.code;
      return send(error.trouble === 'hiccup' ? 500 : 400, { ...wireError(code), request_id: 'request' });
    }
  }

  const server = createServer((request, response) => void answer(request, response).catch(() => response.destroy()));
  server.keepAliveTimeout = 120_000;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  function signWebhook(fields: object, { keyId = KEY_ID, ageSeconds = 0, strangersKey = false }: Signing = {}) {
    const body = JSON.stringify(fields, null, 2);
    const claims = {
      iat: Math.floor(Date.now() / 1000) - ageSeconds,
      request_body_sha256: createHash('sha256').update(body).digest('hex'),
    };
    const parts = [{ alg: 'ES256', kid: keyId }, claims].map((part) =>
      Buffer.from(JSON.stringify(part)).toString('base64url'),
    );
    const key = (strangersKey ? newKeys() : keys).privateKey;
    const signature = sign('sha256', Buffer.from(parts.join('.')), { key, dsaEncoding: 'ieee-p1363' });
    const jwt = [...parts, signature.toString('base64url')].join('.');
    return { body, headers: { 'content-type': 'application/json', 'plaid-verification': jwt } };
  }

  /** Gives the server's status, or 0 when it is away. */
  async function sendWebhook(fields: object, signing?: Signing) {
    const response = await fetch(standIn.webhookUrl, { method: 'POST', ...signWebhook(fields, signing) }).catch(
      () => null,
    );
    await response?.text().catch(() => null);
    return response?.status ?? 0;
  }

  return Object.assign(standIn, {
    url,
    /** The settings that send a server here. */
    env: { PLAID_CLIENT_ID: 'stand-in', PLAID_SECRET: SECRET, PLAID_ENV: 'sandbox', PLAID_BASE_URL: url },
    bank: (name?: string, accounts?: ScriptedAccounts) => provider.bank(name, accounts),
    signWebhook,
    sendWebhook,
    notify: (bank: ScriptedBank, code = 'SYNC_UPDATES_AVAILABLE', fields: object = {}) =>
      Promise.all(
        bank.liveConnections.map(({ itemId }) => sendWebhook({ webhook_code: code, item_id: itemId, ...fields })),
      ),
    /** Ends a hosted page, by default the latest, and sends its webhook. */
    finishLink(...ending: Parameters<ScriptedProvider['finishLink']>) {
      const { linkToken, publicTokens } = provider.finishLink(...ending);
      return sendWebhook({ webhook_code: 'SESSION_FINISHED', link_token: linkToken, public_tokens: publicTokens });
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}
