import type { InboxPart } from '../../core/inbox/api';
import type { MemberView } from '../members/readMember';
import { listTransactions } from './listing';

export async function readInboxPart({ tx, member }: MemberView): Promise<InboxPart> {
  const newest = await listTransactions(tx, member.id, { state: 'toReview' });
  return { inbox: { ...newest, toReviewCount: member.to_review_count, lastArrival: member.last_arrival } };
}
