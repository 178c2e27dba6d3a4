import type { Listing } from '../../../core/api';
import type { StaffThread, SupportCategory, Thread } from '../../../core/support/api';
import type { Http } from '../http';

/** The two sides of the same conversations, named as their routes are. */
export interface ThreadAt {
  support: Thread;
  staff: StaffThread;
}

export type Desk = keyof ThreadAt;

export interface ThreadRequest {
  category: SupportCategory;
  text: string;
  institutionName?: string | null;
}

export async function getThreads<At extends Desk>(http: Http, desk: At): Promise<ThreadAt[At][]> {
  return (await http.get<Listing<ThreadAt[At]>>(`/${desk}/threads`)).data.items;
}

export async function postThread(http: Http, request: ThreadRequest): Promise<Thread> {
  return (await http.post<Thread>('/support/threads', request)).data;
}

export async function postReply(http: Http, desk: Desk, id: string, text: string): Promise<Thread> {
  return (await http.post<Thread>(`/${desk}/threads/${id}/messages`, { text })).data;
}

export async function resolveThread(http: Http, id: string): Promise<void> {
  await http.patch(`/staff/threads/${id}`, { status: 'resolved' });
}
