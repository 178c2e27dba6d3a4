import axios, { AxiosError, type AxiosInstance, type AxiosResponse, isCancel } from 'axios';
import type { Refusal } from '../../core/api';
import { checkConnection, noteServerReplied } from './connection';
import { RequestFailure } from '../utils/requestFailure';
import { serverAddress } from './serverAddress';

const TIMEOUT_MS = 20_000;

export type Http = AxiosInstance;

interface Credentials {
  token: string;
  /** Ends every request of this sign-in, so that no late reply reaches the next member. */
  signal: AbortSignal;
  onUnauthorized(): void;
}

/** A Wi-Fi sign-in page answers 200 to anything, and a proxy has errors of its own. */
function isOurs({ status, headers, data, config }: AxiosResponse<unknown>): boolean {
  if (status === 204 || status === 304) return true;
  if (config.responseType === 'arraybuffer') return String(headers['content-type']).startsWith('text/csv');
  return typeof data === 'object' && data !== null;
}

/** A refusal is JSON even when the request asked for bytes, which axios then leaves undecoded. */
function bodyOf({ data, config }: AxiosResponse<unknown>): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
  } catch {
    return null;
  }
}

function refusalIn(response: AxiosResponse<unknown>): Refusal | undefined {
  const { error } = Object(bodyOf(response)) as { error?: Refusal };
  return typeof error?.code === 'string' && typeof error.message === 'string' ? error : undefined;
}

function noReply(): RequestFailure {
  void checkConnection();
  return new RequestFailure(null);
}

/**
 * A member's write is safe to repeat, and one whose connection broke may have been made. Asking again at once tells
 * them what really happened. A 401 then is no answer, since the first try may be what ended the sign-in.
 */
function repeatBrokenWrite(error: AxiosError): Promise<AxiosResponse> {
  const { code, config } = error;
  if (code !== AxiosError.ERR_NETWORK || !config || config.method === 'get') throw error;
  return axios.request(config).catch((again: AxiosError) => Promise.reject(again.status === 401 ? error : again));
}

/** The one way to the server. Every failure comes out as a `RequestFailure`. */
export function createHttp(credentials?: Credentials): Http {
  const http = axios.create({ baseURL: serverAddress(), timeout: TIMEOUT_MS, signal: credentials?.signal });
  if (credentials) {
    http.defaults.headers.common.Authorization = `Bearer ${credentials.token}`;
    http.interceptors.response.use(undefined, repeatBrokenWrite);
  }

  http.interceptors.response.use(
    (response) => {
      if (!isOurs(response)) throw noReply();
      noteServerReplied();
      return response;
    },
    (error: AxiosError<unknown>) => {
      const refusal = error.response && refusalIn(error.response);
      if (!error.response || !refusal) throw isCancel(error) ? new RequestFailure(null) : noReply();
      const { status, config } = error.response;
      noteServerReplied();
      // It is gone, as after a first try whose reply was lost.
      if (status === 404 && config.method === 'delete') return error.response;
      if (status === 401) credentials?.onUnauthorized();
      throw new RequestFailure(status, refusal);
    },
  );
  return http;
}
