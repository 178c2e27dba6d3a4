import type { MessagePage, PushMessage } from '../../../core/alerts/api';
import type { Listing } from '../../../core/api';
import type { Http } from '../http';

const BEYOND_WAIT_MS = 15_000;

interface MessageQuery {
  after: string;
  /** Seconds to wait for a message. */
  wait: number;
  /** Also ends the wait when the member's revision is no longer this one. */
  revision?: number;
}

/** `signal` takes the place of the sign-in's, so it must end with the sign-in too. */
export async function getMessages(http: Http, params: MessageQuery, signal: AbortSignal): Promise<MessagePage> {
  const timeout = params.wait * 1000 + BEYOND_WAIT_MS;
  // A browser's cache would hold one tab's wait until another tab's, at the same address, was over.
  const headers = { 'Cache-Control': 'no-cache' };
  return (await http.get<MessagePage>('/push/messages', { params, headers, timeout, signal })).data;
}

export async function getRecentMessages(http: Http): Promise<PushMessage[]> {
  return (await http.get<Listing<PushMessage>>('/push/recent')).data.items;
}

export async function postTestMessage(http: Http, id: string): Promise<void> {
  await http.post('/push/test', { id });
}
