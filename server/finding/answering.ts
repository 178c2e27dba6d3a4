// Accepting and dismissing offers. An id that is no longer on offer is passed over, so a repeat changes nothing.
import { PAY_OFFER_ID } from '../../core/finding/api';
import { asBillName } from '../../core/finding/choices';
import { FINDING_LIMITS } from '../../core/finding/limits';
import { billsToOffer, payToOffer } from '../../core/finding/offers';
import type { Acceptance } from '../../core/finding/schemas';
import { savePayday } from '../balance/payday';
import { readLedger } from '../balance/readLedger';
import { adoptBills } from '../bills/adopting';
import type { MemberChange } from '../members/changeMember';
import { viewWithin } from '../members/readMember';
import { readFindings, saveDismissals } from './findings';

async function readChosen({ tx, member, installation, today }: MemberChange, ids: readonly string[]) {
  const ledger = await readLedger(await viewWithin(tx, installation, member.id));
  const findings = await readFindings(tx, member.id);
  return {
    findings,
    bills: billsToOffer(findings, ledger, today).filter(({ id }) => ids.includes(id)),
    pay: ids.includes(PAY_OFFER_ID) && !ledger.settings.payday?.amountCents ? payToOffer(findings, today) : null,
  };
}

export async function acceptOffers(change: MemberChange, { ids, changes = [] }: Acceptance): Promise<void> {
  const { bills, pay } = await readChosen(change, ids);
  const changeTo = (offerId: string) => changes.find(({ id }) => id === offerId);
  await adoptBills(
    change,
    bills.map(({ id, name, amountCents, schedule, varies, accountId, paysCardId, payments }) => ({
      id,
      name: changeTo(id)?.name ?? asBillName(name),
      amountCents: changeTo(id)?.amountCents ?? amountCents,
      schedule,
      varies,
      accountId,
      paysCardId,
      paymentIds: payments.map((payment) => payment.id),
    })),
  );
  if (!pay) return;
  const amountCents = changeTo(PAY_OFFER_ID)?.amountCents ?? pay.amountCents;
  await savePayday(change, { date: pay.date, every: pay.every, amountCents });
}

export async function dismissOffers(change: MemberChange, ids: readonly string[]): Promise<void> {
  const { findings, bills, pay } = await readChosen(change, ids);
  const likenesses = findings.bills
    .filter((found) => bills.some(({ id }) => id.startsWith(found.id)))
    .map(({ payee, amountCents, varies, schedule }) => ({ payee, amountCents, varies, schedule }));
  await saveDismissals(change.tx, change.member.id, {
    dismissed: [...findings.dismissed, ...likenesses].slice(-FINDING_LIMITS.dismissed),
    dismissedPayer: pay?.name ?? findings.dismissedPayer,
  });
}
