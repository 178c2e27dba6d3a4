import { LRUCache } from 'lru-cache';

/** Gives the value kept for a member while its stamp is the same, and otherwise works it out and keeps it. */
type MemberCache<Value> = (memberId: string, stamp: string, workOut: () => Promise<Value>) => Promise<Value>;

export const MOST_MEMBERS_KEPT = 500;

export function createMemberCache<Value>(): MemberCache<Value> {
  const kept = new LRUCache<string, { stamp: string; value: Value }>({ max: MOST_MEMBERS_KEPT });
  return async (memberId, stamp, workOut) => {
    const entry = kept.get(memberId);
    if (entry?.stamp === stamp) return entry.value;
    const value = await workOut();
    kept.set(memberId, { stamp, value });
    return value;
  };
}
