// Offers as the member sees them, with what they have unticked or changed, and the number that they would make.
import { type Ledger, smartBalanceOf } from '../balance/smartBalance';
import { newBill } from '../bills/newBill';
import type { Day } from '../days';
import { LIMITS_OF_USE } from '../limits';
import { payeeKey, payeeName } from '../movements/payee';
import { PAY_OFFER_ID, type FoundPay, type OfferedBill, type Offers } from './api';

export interface OfferEdit {
  ticked?: boolean;
  name?: string;
  amountCents?: number;
}
export type OfferEdits = Partial<Record<string, OfferEdit>>;

export interface BillChoice extends OfferedBill {
  ticked: boolean;
  /** The bank's text, where that names someone. */
  payee: string | null;
}

export interface PayChoice extends FoundPay {
  id: string;
  ticked: boolean;
}

export interface Choices {
  bills: BillChoice[];
  pay: PayChoice | null;
}

/** Short enough for a bill's name, and never blank. */
export const asBillName = (text: string): string =>
  [...text].slice(0, LIMITS_OF_USE.nameLength).join('').trim() || 'Bill';

export function choicesOf({ bills, pay }: Offers, edits: OfferEdits): Choices {
  return {
    bills: bills.map((offer) => ({
      ...offer,
      name: asBillName(payeeName(offer.name)),
      payee: payeeKey(offer.name) && offer.name,
      ticked: true,
      ...edits[offer.id],
    })),
    pay: pay && { ...pay, id: PAY_OFFER_ID, name: payeeName(pay.name), ticked: true, ...edits[PAY_OFFER_ID] },
  };
}

/** The smart balance once what is ticked is accepted, or null while there is no number. */
export function totalAfter({ bills, pay }: Choices, ledger: Ledger, today: Day): number | null {
  const added = bills
    .filter(({ ticked }) => ticked)
    .map((bill) => newBill({ ...bill, waitsFrom: bill.schedule.from }, today));
  const settings = pay?.ticked ? { ...ledger.settings, payday: pay } : ledger.settings;
  return smartBalanceOf({ ...ledger, settings, bills: [...ledger.bills, ...added] }, today)?.balance.totalCents ?? null;
}
