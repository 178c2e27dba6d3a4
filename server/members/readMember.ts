import type { Day } from '../../core/days';
import type { Context } from '../context';
import { readTogether } from '../db/portable';
import type { Db, Row } from '../db/tables';
import { notSignedIn } from '../http/refusals';
import { type Installation, type MemberChange, untilWhole } from './changeMember';
import { todayOf } from './clock';
import { type Holdings, readHoldings } from './holdings';
import { findMember } from './memberRows';

/** One member's records at one moment. */
export interface MemberView extends Holdings {
  tx: Db;
  member: Row<'members'>;
  today: Day;
}

export async function viewWithin(tx: Db, installation: Installation, memberId: string): Promise<MemberView> {
  const [member] = await findMember(tx, { memberId });
  if (!member) throw notSignedIn();
  return { tx, member, today: todayOf(member), ...(await readHoldings(tx, memberId, installation)) };
}

/** The member's records as they now stand in this change. */
export const viewOf = ({ tx, installation, member }: MemberChange): Promise<MemberView> =>
  viewWithin(tx, installation, member.id);

export async function readMember<Result>(
  context: Context,
  memberId: string,
  read: (view: MemberView) => Promise<Result>,
): Promise<Result> {
  for (; ; await untilWhole(context, memberId)) {
    const done = await readTogether(context.reader.free(), async (tx) => {
      const view = await viewWithin(tx, context, memberId);
      return view.member.erasure ? undefined : { result: await read(view) };
    });
    if (done) return done.result;
  }
}
