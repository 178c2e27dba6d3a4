// What Home says around the number.
import type { Institution } from '../../../core/accounts/api';
import type { BalancePicture, Ledger } from '../../../core/balance/smartBalance';
import type { CalendarEntry } from '../../../core/bills/calendar';
import { sumOfBills } from '../../../core/bills/setAside';
import type { Day } from '../../../core/days';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { countOf } from '../../../core/text';
import type { IconName } from '../../constants/icons';

const TIGHT_CENTS_A_DAY = 1000;

export function greetingAt(hour: number): string {
  if (hour < 5 || hour >= 17) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export const countsChecking = ({ counted }: BalancePicture): boolean => counted.some(({ type }) => type === 'checking');

/** It says that bills are covered only when every bill is counted, none waits and every balance is known and fresh. */
export function gentleLine({ settings, bills }: Ledger, picture: BalancePicture, stale: boolean): string {
  const tight = picture.perDayCents < TIGHT_CENTS_A_DAY;
  if (!countsChecking(picture)) return 'No checking account is counted, so this is only what you owe.';
  if (picture.afterWaitingCents < 0) return 'Things are tight. Looking is a good first step.';
  if (stale) return 'This is from a while ago, so it may have moved.';
  if (picture.counted.some(({ balanceKnown }) => !balanceKnown)) return 'This is what we can see so far.';
  if (picture.waiting.length) {
    const which = picture.waiting.length === 1 ? 'one bill' : 'some bills';
    return tight ? `It’s a little tight, with ${which} still to leave.` : `There’s room, with ${which} still to leave.`;
  }
  if (!settings.subtractBills) return 'This is what’s there before bills.';
  if (!bills.length) return 'This is what’s there today, before any bills.';
  if (bills.some((bill) => !bill.includedInSmartBalance)) return 'This is what’s left after the bills you count.';
  const which = picture.justPastWindow.length ? `Bills through ${shortDay(picture.windowEnd)}` : 'Your bills';
  return tight ? `${which} are covered, with little to spare.` : `${which} are covered. This is what’s left.`;
}

/** "Rent, $800.00," or "2 bills, $845.00,". */
function billsWithSum(entries: readonly CalendarEntry[]): string {
  const what = entries.length === 1 ? entries[0]?.bill.name : countOf(entries.length, 'bill');
  return `${what}, ${formatCents(sumOfBills(entries))},`;
}

export function waitingWords({ waiting, balance, afterWaitingCents }: BalancePicture): [string, string] {
  const [havent, them, theyre] = waiting.length === 1 ? ['hasn’t', 'it', 'It’s'] : ['haven’t', 'them', 'They’re'];
  const setAside = afterWaitingCents === balance.totalCents;
  return [
    `${billsWithSum(waiting)} ${havent} left yet.`,
    setAside ? `${theyre} already set aside.` : `${formatCents(afterWaitingCents)} after ${them}.`,
  ];
}

/** A bill that is still held back though it may have been paid. A payment far from its amount is left to Bills. */
export function billInDoubt({ waiting, subtracted }: BalancePicture): CalendarEntry | undefined {
  return [...waiting, ...subtracted].find(
    ({ bill, question }) => question && Math.abs(bill.amountCents + question.amountCents) * 2 <= bill.amountCents,
  );
}

interface Footnote {
  icon: IconName;
  text: string;
}

export const isDownloading = ({ status, lastSyncAt, retired }: Institution): boolean =>
  status === 'active' && !lastSyncAt && !retired;

function justPastWords(entries: readonly CalendarEntry[], first: Day): string {
  return `Not counted yet: ${billsWithSum(entries)} due ${entries.length > 1 ? 'from ' : ''}${shortDay(first)}.`;
}

/** What the number does not know or does not hold. */
export function footnotes({ institutions }: Ledger, { justPastWindow, settling, counted }: BalancePicture): Footnote[] {
  const notes: Footnote[] = [];
  const note = (icon: IconName, text: string): unknown => notes.push({ icon, text });
  if (justPastWindow[0]) note('calendar-outline', justPastWords(justPastWindow, justPastWindow[0].dueDate));
  for (const { amountCents } of settling) {
    note('swap-horizontal-outline', `A ${formatCents(amountCents)} card payment may still be settling.`);
  }
  for (const { name } of counted.filter(({ balanceKnown }) => !balanceKnown)) {
    note('help-circle-outline', `We don’t have a balance for ${name} yet, so it isn’t in this number.`);
  }
  for (const { name } of institutions.filter(isDownloading)) {
    note('cloud-download-outline', `Transactions from ${name} are still on their way.`);
  }
  return notes;
}
