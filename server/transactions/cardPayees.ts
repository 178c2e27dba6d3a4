import { type OfMember, prepared } from '../db/prepared';
import type { Db } from '../db/tables';

const readRows = prepared((db, { memberId }: OfMember) =>
  db.selectFrom('card_payees').select(['payee', 'card_id']).where('member_id', '=', memberId),
);

/** The card at which all of a payee's recent payments arrived, by payee. */
export async function readCardPayees(db: Db, memberId: string): Promise<Map<string, string>> {
  return new Map((await readRows(db, { memberId })).map(({ payee, card_id }) => [payee, card_id]));
}
