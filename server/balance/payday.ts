import type { Payday } from '../../core/balance/api';
import type { MemberChange } from '../members/changeMember';
import { paydayColumns } from '../members/formulaSettings';

/** Saving it, even unchanged, answers any question about a payday that fell short. */
export async function savePayday({ tx, member, today }: MemberChange, payday: Payday | null): Promise<void> {
  await tx
    .updateTable('members')
    .set({ ...paydayColumns(payday), pay_confirmed_on: payday && today })
    .where('id', '=', member.id)
    .execute();
}
