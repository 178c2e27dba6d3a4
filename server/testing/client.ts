import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Refusal } from '../../core/api';
import type { SignedIn } from '../../core/members/api';
import type { Snapshot } from '../../core/snapshot';

export const PASSWORD = 'a long and quiet password';

/** Calls the server over HTTP, as a visitor or with a token. */
export function clientOf({ url }: { url: string }, token?: string) {
  async function attempt(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  /** The body of a reply that must be a success. */
  async function call<Reply = any>(method: string, path: string, body?: unknown): Promise<Reply> {
    const reply = await attempt(method, path, body);
    assert.ok(reply.status < 300, `${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  async function refused(status: number, method: string, path: string, body?: unknown): Promise<Refusal> {
    const reply = await attempt(method, path, body);
    assert.equal(reply.status, status, `${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body.error;
  }

  return { attempt, call, refused, snapshot: () => call<Snapshot>('GET', '/snapshot') };
}

async function enter(server: { url: string }, route: string, fields: object) {
  const { token, member } = await clientOf(server).call<SignedIn>('POST', route, { password: PASSWORD, ...fields });
  return { ...clientOf(server, token), ...member, token };
}

export const signUp = (
  server: { url: string },
  fields: { email?: string; timeZone?: string; password?: string } = {},
) => enter(server, '/auth/signup', { email: `${randomUUID()}@example.com`, ...fields });

export const signIn = (server: { url: string }, email: string, fields: object = {}) =>
  enter(server, '/auth/login', { email, ...fields });

export type TestMember = Awaited<ReturnType<typeof signUp>>;
