import axios, { type AxiosError, type AxiosInstance, isCancel } from 'axios';
import type { Refusal } from '../../core/api';
import { checkConnection, noteServerReplied } from './connection';
import { RequestFailure } from '../utils/requestFailure';
import { serverAddress } from './serverAddress';

const TIMEOUT_MS = 20_000;
const GATEWAY_STATUSES = [502, 503, 504];

export type Http = AxiosInstance;

interface Credentials {
  token: string;
  /** Ends every request of this sign-in, so that no late reply reaches the next member. */
  signal: AbortSignal;
  onUnauthorized(): void;
}

/** The one way to the server. Every failure comes out as a `RequestFailure`. */
export function createHttp(credentials?: Credentials): Http {
  const http = axios.create({ baseURL: serverAddress(), timeout: TIMEOUT_MS, signal: credentials?.signal });
  if (credentials) http.defaults.headers.common.Authorization = `Bearer ${credentials.token}`;

  http.interceptors.response.use(
    (response) => {
      noteServerReplied();
      return response;
    },
    (error: AxiosError<{ error?: Refusal }>) => {
      const status = error.response?.status ?? null;
      const refusal = error.response?.data?.error;
      if (status !== null && !GATEWAY_STATUSES.includes(status)) noteServerReplied();
      else if (!isCancel(error)) void checkConnection();
      if (status === 401) credentials?.onUnauthorized();
      throw new RequestFailure(status, refusal);
    },
  );
  return http;
}
