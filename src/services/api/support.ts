import type { Role } from '../../../core/members/api';
import type { Thread, ThreadPage } from '../../../core/support/api';
import type { SupportReply, ThreadQuery, ThreadRequest } from '../../../core/support/schemas';
import type { Http } from '../http';

const THREADS: Record<Role, string> = { member: '/support/threads', staff: '/staff/threads' };

const addressOf = (reader: Role, id: string): string => `${THREADS[reader]}/${encodeURIComponent(id)}`;

export async function getThreads(http: Http, reader: Role, params: ThreadQuery): Promise<ThreadPage> {
  return (await http.get<ThreadPage>(THREADS[reader], { params })).data;
}

export async function getThread(http: Http, reader: Role, id: string, cursor?: string): Promise<Thread> {
  return (await http.get<Thread>(addressOf(reader, id), { params: { cursor } })).data;
}

export async function postThread(http: Http, request: ThreadRequest): Promise<void> {
  await http.post(THREADS.member, request);
}

export async function postReply(http: Http, reader: Role, id: string, reply: SupportReply): Promise<void> {
  await http.post(`${addressOf(reader, id)}/messages`, reply);
}

export async function postThreadRead(http: Http, id: string, seenMessageId: string): Promise<void> {
  await http.post(`${addressOf('member', id)}/read`, { seenMessageId });
}

export async function resolveThread(http: Http, id: string, seenMessageId: string): Promise<void> {
  await http.patch(addressOf('staff', id), { status: 'resolved', seenMessageId });
}
