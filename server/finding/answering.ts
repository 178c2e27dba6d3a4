// Accepting and dismissing offers. An id that is no longer on offer is passed over, so a repeat changes nothing.
import { PAY_OFFER_ID } from '../../core/finding/api';
import { asBillName } from '../../core/finding/choices';
import { FINDING_LIMITS } from '../../core/finding/limits';
import { billsToOffer, payToOffer } from '../../core/finding/offers';
import type { Acceptance } from '../../core/finding/schemas';
import { savePayday } from '../balance/payday';
import { readLedger } from '../balance/readLedger';
import { adopting } from '../bills/adopting';
import { workOut } from '../bills/revising';
import type { Context } from '../context';
import type { MemberChange } from '../members/changeMember';
import { readThenChange } from '../members/following';
import { type MemberView, viewOf } from '../members/readMember';
import { readFindings, saveDismissals } from './findings';

async function readChosen(view: MemberView, ids: readonly string[]) {
  const { tx, member, today } = view;
  const ledger = await readLedger(view);
  const findings = await readFindings(tx, member.id);
  return {
    findings,
    bills: billsToOffer(findings, ledger, today).filter(({ id }) => ids.includes(id)),
    pay: ids.includes(PAY_OFFER_ID) && !ledger.settings.payday?.amountCents ? payToOffer(findings, today) : null,
  };
}

export async function acceptOffers(context: Context, memberId: string, acceptance: Acceptance): Promise<void> {
  const changeTo = (offerId: string) => acceptance.changes?.find(({ id }) => id === offerId);
  await readThenChange(context, memberId, async (view) => {
    const { bills, pay } = await readChosen(view, acceptance.ids);
    const found = bills.map(({ id, name, amountCents, schedule, varies, accountId, paysCardId, payments }) => ({
      id,
      name: changeTo(id)?.name ?? asBillName(name),
      amountCents: changeTo(id)?.amountCents ?? amountCents,
      schedule,
      varies,
      accountId,
      paysCardId,
      paymentIds: payments.map((payment) => payment.id),
    }));
    const alsoSave = async (change: MemberChange): Promise<void> => {
      if (!pay) return;
      const amountCents = changeTo(PAY_OFFER_ID)?.amountCents ?? pay.amountCents;
      await savePayday(change, { date: pay.date, every: pay.every, amountCents });
    };
    return workOut(view, { ...adopting(found), alsoSave });
  });
}

export async function dismissOffers(change: MemberChange, ids: readonly string[]): Promise<void> {
  const view = await viewOf(change);
  const { findings, bills, pay } = await readChosen(view, ids);
  const likenesses = findings.bills
    .filter((found) => bills.some(({ id }) => id.startsWith(found.id)))
    .map(({ payee, amountCents, varies, schedule }) => ({ payee, amountCents, varies, schedule }));
  await saveDismissals(change.tx, change.member.id, {
    dismissed: [...findings.dismissed, ...likenesses].slice(-FINDING_LIMITS.dismissed),
    dismissedPayer: pay?.name ?? findings.dismissedPayer,
  });
}
