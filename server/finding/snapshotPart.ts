import type { Ledger } from '../../core/balance/smartBalance';
import type { FindingPart } from '../../core/finding/api';
import { FINDING_LIMITS } from '../../core/finding/limits';
import { billsToOffer, payToOffer } from '../../core/finding/offers';
import { sumCents } from '../../core/money';
import type { MemberView } from '../members/readMember';
import { readFindings } from './findings';

export async function readFindingPart({ tx, member, today }: MemberView, ledger: Ledger): Promise<FindingPart> {
  const findings = await readFindings(tx, member.id);
  const bills = billsToOffer(findings, ledger, today).map((offer) => ({
    ...offer,
    payments: offer.payments
      .slice(0, FINDING_LIMITS.paymentsShown)
      .map(({ date, amountCents }) => ({ date, amountCents })),
  }));
  return {
    offers: {
      bills,
      totalCents: sumCents(bills, ({ amountCents }) => amountCents),
      pay: ledger.settings.payday?.amountCents ? null : payToOffer(findings, today),
      looking: findings.behind,
    },
  };
}
