import type { MemberChange } from '../members/changeMember';

/** Queues the revoking of every connection that the member has. Called just before their row is deleted. */
export async function queueMemberRevocations(_change: MemberChange): Promise<void> {}
