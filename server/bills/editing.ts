import { isSpendingType } from '../../core/accounts/counting';
import type { Bill } from '../../core/bills/api';
import { editRecord, newRecord, withPayments } from '../../core/bills/editing';
import type { Arrived, BillRecord } from '../../core/bills/records';
import { monthlyOn, tidySchedule } from '../../core/bills/schedule';
import type { BillChange, BillRequest } from '../../core/bills/schemas';
import { LIMITS_OF_USE } from '../../core/limits';
import { invalid, limitReached } from '../http/refusals';
import type { MemberView } from '../members/readMember';
import { cardPaidBy } from './cardLinks';
import { ownPayment } from './decisions';
import { forgetFormerLinks } from './formerLinks';
import { momentOf, ownRecord, type Revision, throughHistory, throughNews } from './revising';

type Links = Pick<Bill, 'accountId' | 'paysCardId'>;

export function assertRoomFor(count: number): void {
  const most = LIMITS_OF_USE.billsPerMember;
  if (count > most) throw limitReached(`You can keep up to ${most} bills. Delete one to add another.`);
}

/** An id that the member already has changes nothing. */
export const adding = (id: string, { dueDay = 1, transactionId, ...fields }: BillRequest): Revision => ({
  async revise(before, view) {
    if (before.some(({ terms }) => terms.id === id)) return before;
    assertRoomFor(before.length + 1);
    assertLinks(view, fields, {});
    const madeFrom: Arrived[] = transactionId ? [await ownPayment(view, transactionId)] : [];
    const schedule = fields.schedule ? tidySchedule(fields.schedule) : monthlyOn(dueDay, view.today);
    const paysCardId = fields.paysCardId === undefined ? await cardPaidBy(view, madeFrom) : fields.paysCardId;
    const record: BillRecord = newRecord({ ...fields, id, schedule, paysCardId }, momentOf(view));
    return withPayments([...before, record], id, madeFrom);
  },
});

const recastsHistory = ({ name, schedule, dueDay, varies }: BillChange): boolean =>
  [name, schedule, dueDay, varies].some((field) => field !== undefined);

export const editing = (id: string, fields: BillChange): Revision => ({
  revise(before, view) {
    const record = ownRecord(before, id);
    assertLinks(view, fields, record.terms);
    return before.map((each) => (each === record ? editRecord(record, fields, momentOf(view)) : each));
  },
  reachOn: recastsHistory(fields) ? throughHistory : throughNews,
  alsoSave: (change) => forgetFormerLinks(change, id, fields),
});

export const deleting = (id: string): Revision => ({
  revise(before) {
    const record = ownRecord(before, id);
    return before.filter((each) => each !== record);
  },
  reachOn: throughNews,
});

/** A link that the bill already has may stay, even if that account has since been retyped. */
function assertLinks(
  { accounts }: MemberView,
  { accountId, paysCardId }: Partial<Links>,
  before: Partial<Links>,
): void {
  const typeOf = (id: string) => accounts.find((account) => account.id === id)?.type ?? 'other';
  const fields: Record<string, string> = {};
  if (accountId && accountId !== before.accountId && !isSpendingType(typeOf(accountId))) {
    fields.accountId = 'Choose one of your checking accounts or cards.';
  }
  if (paysCardId && paysCardId !== before.paysCardId && typeOf(paysCardId) !== 'creditCard') {
    fields.paysCardId = 'Choose one of your credit cards.';
  }
  if (Object.keys(fields).length) throw invalid(fields);
}
