import assert from 'node:assert/strict';
import type { LinkProgress, LinkStarted } from '../../core/accounts/api';
import type { TestMember } from './client';
import { eventually } from './time';

/** Sends a form as a browser does, and gives the page that follows. */
export async function submitForm(url: string, fields: Record<string, string>) {
  const response = await fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: response.status, url: response.url, text: await response.text() };
}

/** Links a practice bank through its hosted page. */
export async function linkPracticeBank(member: Pick<TestMember, 'call'>, bankId = 'pine') {
  const { id, url } = await member.call<LinkStarted>('POST', '/links', { bankId });
  await submitForm(url, { action: 'connect' });
  return eventually(async () => {
    const progress = await member.call<LinkProgress>('GET', `/links/${id}`);
    assert.notEqual(progress.status, 'waiting');
    return progress;
  });
}
