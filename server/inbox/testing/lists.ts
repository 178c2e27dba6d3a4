import type { Transaction } from '../../../core/inbox/api';
import type { TestMember } from '../../testing/client';

export async function listAll(me: TestMember, query: Record<string, string> = {}) {
  const all: Transaction[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await me.call('GET', `/transactions?${new URLSearchParams({ ...query, cursor })}`);
    all.push(...page.items);
    cursor = page.nextCursor;
  }
  return all;
}

export const ids = (items: { id: string }[]) => items.map(({ id }) => id);
export const toReview = async (me: TestMember) => (await me.snapshot()).inbox.toReviewCount;
