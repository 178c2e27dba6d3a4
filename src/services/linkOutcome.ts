import type { LinkProgress } from '../../core/accounts/api';
import { failedWith } from '../utils/requestFailure';
import { getLink } from './api/banks';
import type { Http } from './http';

const ASK_EVERY_MS = 2000;

/** Asks until the visit to the bank's page has ended, through any loss of connection. Null once `signal` aborts. */
export async function linkOutcome(http: Http, id: string, signal: AbortSignal): Promise<LinkProgress | null> {
  while (!signal.aborted) {
    const progress = await getLink(http, id).catch((error: unknown): LinkProgress => ({
      status: failedWith(error, 404) ? 'cancelled' : 'waiting',
      accountIds: [],
    }));
    if (signal.aborted) break;
    if (progress.status !== 'waiting') return progress;
    await new Promise((resume) => setTimeout(resume, ASK_EVERY_MS));
  }
  return null;
}
