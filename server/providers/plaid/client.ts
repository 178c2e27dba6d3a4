import { Agent as HttpAgent } from 'node:http';
import { Agent as HttpsAgent } from 'node:https';
import { Configuration, PlaidApi, PlaidEnvironments } from 'plaid';
import type { PlaidSettings } from '../../environment';
import { readOrRefuse, troubleFromCode } from './troubles';

export interface PlaidAccess extends PlaidSettings {
  timeoutMs?: number;
}

export interface CallLimits {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Makes one request and reads its reply. Whatever goes wrong in either step comes out as a `BankTrouble`. */
export type PlaidCall = <Reply, Result>(
  send: (api: PlaidApi, options: { signal: AbortSignal }) => Promise<{ data: Reply }>,
  read: (reply: Reply) => Result,
  limits?: CallLimits,
) => Promise<Result>;

interface ClientFailure {
  code?: string;
  response?: { status: number; data?: { error_code?: unknown; request_id?: unknown } };
}

const TIMEOUT_MS = 30_000;
const LARGEST_REPLY_BYTES = 32 * 1024 * 1024;
const KEEP_ALIVE = { keepAlive: true, timeout: 50_000 };

export function createPlaidCall(access: PlaidAccess): PlaidCall {
  const api = new PlaidApi(
    new Configuration({
      basePath: access.baseUrl ?? PlaidEnvironments[access.env],
      baseOptions: {
        headers: { 'PLAID-CLIENT-ID': access.clientId, 'PLAID-SECRET': access.secret },
        httpAgent: new HttpAgent(KEEP_ALIVE),
        httpsAgent: new HttpsAgent(KEEP_ALIVE),
        maxRedirects: 0,
        maxContentLength: LARGEST_REPLY_BYTES,
      },
    }),
  );

  return async (send, read, { signal, timeoutMs = access.timeoutMs ?? TIMEOUT_MS } = {}) => {
    // The client's own time-out never fires on a reply that trickles in.
    const deadline = new AbortController();
    const giveUp = (): void => deadline.abort();
    const timer = setTimeout(giveUp, timeoutMs);
    signal?.addEventListener('abort', giveUp);
    if (signal?.aborted) giveUp();
    try {
      const { data } = await send(api, { signal: deadline.signal }).catch(({ code, response }: ClientFailure) => {
        // The failure holds the secret and the access token, so nothing but its code and id may leave here.
        if (deadline.signal.aborted) throw troubleFromCode('TIMED_OUT');
        if (!response) throw troubleFromCode(code);
        throw troubleFromCode(response.data?.error_code ?? `HTTP_${response.status}`, response.data?.request_id);
      });
      return readOrRefuse(() => read(data));
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', giveUp);
    }
  };
}
