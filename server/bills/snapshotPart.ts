import type { BillsPart } from '../../core/bills/api';
import type { MemberView } from '../members/readMember';
import { readBills } from './billRows';
import { currentOccurrences } from './matching';

export async function readBillsPart(view: MemberView): Promise<BillsPart> {
  const bills = await readBills(view.tx, view.member.id);
  return { bills, occurrences: await currentOccurrences(view, bills) };
}
