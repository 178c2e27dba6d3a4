// What the number was made of when the member looked at it, kept so that a later change can be explained.
import { billCalendar, MOST_DAYS_WAITING } from '../bills/calendar';
import { type Day, shiftDay } from '../days';
import type { FormulaSettings } from './api';
import type { DatedLedger } from './formulaChoices';
import { OUTLOOK_DAYS } from './outlook';
import type { BalancePicture } from './smartBalance';

export interface AccountTerm {
  id: string;
  name: string;
  /** What it adds to the number. */
  cents: number;
  /** What it would add if all of a card's balance counted. */
  wholeCents: number;
}

export interface BillTerm {
  billId: string;
  name: string;
  dueDate: Day;
  /** What is set aside for it: its remainder or its spread share. */
  heldCents: number;
  billCents: number;
  paidCents: number;
  spreading: boolean;
}

export interface Look {
  day: Day;
  /** The member's latest transaction. */
  lastArrival: number;
  totalCents: number;
  keptBackCents: number;
  settings: FormulaSettings;
  /** Whether each account and bill was switched on, by id. */
  switches: Record<string, boolean>;
  /** The cards that were being paid down, with what they carried. */
  carried: Record<string, number>;
  accounts: AccountTerm[];
  /** The occurrences that were set aside, or paid for. */
  bills: BillTerm[];
}

function accountTerms({ counted, cards }: BalancePicture): AccountTerm[] {
  const checking = counted.filter(({ type }) => type === 'checking');
  return [
    ...checking.map(({ id, name, balanceCents }) => ({ id, name, cents: balanceCents, wholeCents: balanceCents })),
    ...cards
      .filter(({ card, counts }) => counts !== 'nothing' && card.balanceKnown)
      .map(({ card, subtractedCents }) => {
        return { id: card.id, name: card.name, cents: 0 - subtractedCents, wholeCents: 0 - card.balanceCents };
      }),
  ];
}

function billTerms(ledger: DatedLedger, { subtracted, spreading }: BalancePicture): BillTerm[] {
  const { today } = ledger;
  const held = [...subtracted.map((entry) => ({ entry, cents: entry.remainingCents })), ...spreading];
  const paid = billCalendar(ledger, today, shiftDay(today, -2 * MOST_DAYS_WAITING), shiftDay(today, OUTLOOK_DAYS))
    .filter(({ state }) => state === 'paid')
    .map((entry) => ({ entry, cents: 0 }));
  return [...held, ...paid].map((term) => {
    const { bill, dueDate, paidCents } = term.entry;
    const shared = { billId: bill.id, name: bill.name, dueDate, billCents: bill.amountCents, paidCents };
    return { ...shared, heldCents: term.cents, spreading: spreading.includes(term) };
  });
}

export function lookAt(ledger: DatedLedger, picture: BalancePicture, lastArrival: number): Look {
  const { billWindow, payday, subtractCards, subtractBills, countUntilPaid, cushionCents } = ledger.settings;
  const switched = [...ledger.accounts, ...ledger.bills];
  return {
    day: ledger.today,
    lastArrival,
    totalCents: picture.balance.totalCents,
    keptBackCents: picture.balance.keptBackCents,
    settings: { billWindow, payday, subtractCards, subtractBills, countUntilPaid, cushionCents },
    switches: Object.fromEntries(switched.map(({ id, includedInSmartBalance }) => [id, includedInSmartBalance])),
    carried: Object.fromEntries(
      ledger.accounts.flatMap(({ id, carriedCents }) => (carriedCents === null ? [] : [[id, carriedCents]])),
    ),
    accounts: accountTerms(picture),
    bills: billTerms(ledger, picture),
  };
}

/** Whether a bill that was set aside then has been paid, which is news even when the number has not moved. */
export function billPaidSince({ bills }: Look, { occurrences }: DatedLedger): boolean {
  const held = new Set(bills.filter(({ heldCents }) => heldCents).map(({ billId, dueDate }) => `${billId} ${dueDate}`));
  return occurrences.some(({ billId, dueDate, paidBy, part }) => paidBy && !part && held.has(`${billId} ${dueDate}`));
}

/** Today's ledger under the formula that the member had then. */
export function underFormulaOf({ settings, switches, carried }: Look, ledger: DatedLedger): DatedLedger {
  const asThen = <Item extends { id: string; includedInSmartBalance: boolean }>(item: Item): Item => ({
    ...item,
    includedInSmartBalance: switches[item.id] ?? item.includedInSmartBalance,
  });
  const accounts = ledger.accounts.map((account) => {
    const then = carried[account.id];
    return { ...asThen(account), carriedCents: then === undefined ? null : (account.carriedCents ?? then) };
  });
  return { ...ledger, settings, accounts, bills: ledger.bills.map(asThen) };
}
