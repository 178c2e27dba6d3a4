import { createHash } from 'node:crypto';
import { compactVerify, type CryptoKey, decodeJwt, decodeProtectedHeader, importJWK } from 'jose';
import { LRUCache } from 'lru-cache';
import { type BankEvent, type BankProvider, troubleOf } from '../bankProvider';
import type { PlaidCall } from './client';
import { readToken } from './replies';
import { troubleFromCode } from './troubles';

const FRESH_SECONDS = 5 * 60;
const KEY_TIMEOUT_MS = 5_000;
const KEY_KEPT_MS = 60 * 60_000;
/** Anyone can send a made-up key id, so only this many unproven ones are looked up in a minute. */
const LOOKUPS_A_MINUTE = 10;

interface WebhookBody {
  webhook_code?: string;
  item_id?: string;
  link_token?: string;
  public_token?: string;
  public_tokens?: string[];
  error?: { error_code?: string } | null;
}

export function createWebhookReader(call: PlaidCall): BankProvider['readWebhook'] {
  const keyFor = createKeyRing(call);
  return async (body, headers) => {
    const jwt = String(headers['plaid-verification']);
    const keyId = keyIdIfPlausible(jwt, body);
    const key = keyId && (await keyFor(keyId));
    const verified = key && (await compactVerify(jwt, key, { algorithms: ['ES256'] }).catch(() => null));
    return verified ? { verified: true, event: readEvent(body) } : { verified: false };
  };
}

/** Makes every check that needs no key, so that most junk costs no lookup. */
function keyIdIfPlausible(jwt: string, body: Buffer): string | null {
  try {
    const { alg, kid } = decodeProtectedHeader(jwt);
    const { iat, request_body_sha256: bodyHash } = decodeJwt(jwt);
    const fresh = typeof iat === 'number' && Math.abs(Date.now() / 1000 - iat) <= FRESH_SECONDS;
    const intact = bodyHash === createHash('sha256').update(body).digest('hex');
    return alg === 'ES256' && fresh && intact ? readToken(kid) : null;
  } catch {
    return null;
  }
}

/** Gives nothing for a key that is unknown or retired, and fails while the key service is down. */
function createKeyRing(call: PlaidCall): (keyId: string) => Promise<CryptoKey | undefined> {
  const unproven = new LRUCache<string, 'asked' | 'unknown'>({ max: LOOKUPS_A_MINUTE, ttl: 60_000 });
  let outage: unknown;

  async function lookUp(keyId: string): Promise<CryptoKey | undefined> {
    unproven.set(keyId, 'asked');
    try {
      const key = await call(
        (api, options) => api.webhookVerificationKeyGet({ key_id: keyId }, options),
        ({ key: { kty, crv, x, y, expired_at } }) => (expired_at ? null : { kty, crv, x, y }),
        { timeoutMs: KEY_TIMEOUT_MS },
      );
      if (!key) throw troubleFromCode('INVALID_WEBHOOK_VERIFICATION_KEY_ID');
      outage = undefined;
      unproven.delete(keyId);
      return (await importJWK(key, 'ES256')) as CryptoKey;
    } catch (error) {
      outage = troubleOf(error) === 'gone' ? undefined : error;
      if (outage) throw outage;
      unproven.set(keyId, 'unknown');
      return undefined;
    }
  }

  const keys = new LRUCache<string, CryptoKey>({
    max: 100,
    ttl: KEY_KEPT_MS,

    fetchMethod: async (keyId, knownKey) => {
      unproven.purgeStale();
      const lastLookup = unproven.get(keyId);
      if (lastLookup === 'unknown') return undefined;
      // A key that worked before goes on working while the key service is down.
      if (knownKey) return lookUp(keyId).catch(() => knownKey);
      if (lastLookup || unproven.size < LOOKUPS_A_MINUTE) return lookUp(keyId);
      if (outage) throw outage;
      return undefined;
    },
  });
  return (keyId) => keys.fetch(keyId);
}

/** Null for one that needs nothing from us, which includes one that we cannot read. */
function readEvent(body: Buffer): BankEvent | null {
  try {
    return eventOf(JSON.parse(body.toString()) as WebhookBody);
  } catch {
    return null;
  }
}

function eventOf(hook: WebhookBody): BankEvent | null {
  switch (hook.webhook_code) {
    case 'SESSION_FINISHED': {
      const publicTokens = hook.public_tokens ?? (hook.public_token ? [hook.public_token] : []);
      return { kind: 'visitEnded', linkToken: readToken(hook.link_token), publicTokens: publicTokens.map(readToken) };
    }
    case 'SYNC_UPDATES_AVAILABLE':
    case 'LOGIN_REPAIRED':
    case 'USER_ACCOUNT_REVOKED':
      return { kind: 'changed', itemId: readToken(hook.item_id) };
    case 'NEW_ACCOUNTS_AVAILABLE':
      return { kind: 'newAccounts', itemId: readToken(hook.item_id) };
    case 'PENDING_DISCONNECT':
    case 'PENDING_EXPIRATION':
      return { kind: 'expiring', itemId: readToken(hook.item_id) };
    case 'USER_PERMISSION_REVOKED':
      return { kind: 'trouble', itemId: readToken(hook.item_id), trouble: 'loginExpired' };
    case 'ERROR': {
      const { trouble } = troubleFromCode(hook.error?.error_code);
      return { kind: 'trouble', itemId: readToken(hook.item_id), trouble };
    }
    default:
      return null;
  }
}
