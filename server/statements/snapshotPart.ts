import type { StatementsPart } from '../../core/statements/api';
import { type OfMember, prepared } from '../db/prepared';
import type { MemberView } from '../members/readMember';

const readWanted = prepared((db, { memberId }: OfMember) =>
  db
    .selectFrom('wanted_balances as wanted')
    .innerJoin('accounts', 'accounts.id', 'wanted.account_id')
    .select(['wanted.account_id as accountId', 'wanted.reason'])
    .where('wanted.member_id', '=', memberId)
    .whereRef('wanted.typed_at', 'is not distinct from', 'accounts.typed_at')
    .orderBy('wanted.account_id'),
);

export async function readStatementsPart({ tx, member, accounts }: MemberView): Promise<StatementsPart> {
  const keptIds = accounts.filter(({ keptByHand }) => keptByHand).map(({ id }) => id);
  const wanted = keptIds.length ? await readWanted(tx, { memberId: member.id }) : [];
  return { wantedBalances: wanted.filter(({ accountId }) => keptIds.includes(accountId)) };
}
