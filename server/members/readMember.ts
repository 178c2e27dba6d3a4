import type { Day } from '../../core/days';
import type { Context } from '../context';
import { readTogether } from '../db/portable';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import { notSignedIn } from '../http/refusals';
import type { Installation } from './changeMember';
import { todayOf } from './clock';
import { type Holdings, readHoldings } from './holdings';

/** One member's records at one moment. */
export interface MemberView extends Holdings {
  tx: Db;
  member: Row<'members'>;
  today: Day;
}

export const findMember = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('members').selectAll().where('id', '=', memberId),
);

export async function viewWithin(tx: Db, installation: Installation, memberId: string): Promise<MemberView> {
  const [member] = await findMember(tx, { memberId });
  if (!member) throw notSignedIn();
  return { tx, member, today: todayOf(member), ...(await readHoldings(tx, memberId, installation)) };
}

export function readMember<Result>(
  context: Context,
  memberId: string,
  read: (view: MemberView) => Promise<Result>,
): Promise<Result> {
  return readTogether(context.reader.free(), async (tx) => read(await viewWithin(tx, context, memberId)));
}
