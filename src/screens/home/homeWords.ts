// What Home says around the number.
import type { Institution } from '../../../core/accounts/api';
import { withoutBalance } from '../../../core/accounts/counting';
import { reliefFrom } from '../../../core/balance/outlook';
import type { BalancePicture } from '../../../core/balance/smartBalance';
import type { CalendarEntry } from '../../../core/bills/calendar';
import { sumOfBills } from '../../../core/bills/setAside';
import { type Day, shiftDay } from '../../../core/days';
import { shortDay } from '../../../core/dayWords';
import { formatCents } from '../../../core/money';
import { countOf } from '../../../core/text';
import type { IconName } from '../../constants/icons';
import type { DatedLedger } from '../../hooks/balance/useLedger';

const TIGHT_CENTS_A_DAY = 1000;
const TIGHT = 'Things are tight. Looking is a good first step.';

export function greetingAt(hour: number): string {
  if (hour < 5 || hour >= 17) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export const countsChecking = ({ counted }: BalancePicture): boolean => counted.some(({ type }) => type === 'checking');

export const isDownloading = ({ status, lastSyncAt, historyPending, retired, keptByHand }: Institution): boolean =>
  status === 'active' && !retired && !keptByHand && (historyPending || !lastSyncAt);

/** While there may be bills that the number does not hold, Home promises nothing. */
export const isStillFinding = ({ offers, institutions }: DatedLedger): boolean =>
  offers.bills.length > 0 || offers.looking || institutions.some(isDownloading);

const countsEveryBill = ({ bills }: DatedLedger): boolean => bills.every((bill) => bill.includedInSmartBalance);

/** The waiting bills that are not in the number. The others change nothing that the member has to know. */
const stillToTakeOff = ({ waiting, subtracted }: BalancePicture): CalendarEntry[] =>
  waiting.filter((entry) => !subtracted.includes(entry));

function shortfallLine(ledger: DatedLedger, picture: BalancePicture, sure: boolean): string {
  const { pay, left, ahead, balance, afterWaitingCents } = picture;
  if (pay?.awaited === ledger.today) return 'Your pay is due today. It counts once it arrives.';
  if (pay?.awaited) return `We haven’t seen your ${shortDay(pay.awaited)} pay yet. It counts once it arrives.`;
  const heldCents = balance.cardsCents + balance.cushionCents;
  const relief = left && reliefFrom(-afterWaitingCents, { left, pay: ahead.pay, heldCents }, ledger.today);
  if (!relief || !pay) return TIGHT;
  if (!sure) return `This is before your pay on ${shortDay(pay.next)}.`;
  const day = shortDay(relief.day);
  if (relief.kind === 'shortUntil') return `Things are tight until your pay on ${day}.`;
  return `Your pay ${relief.kind === 'onePay' ? 'on' : 'through'} ${day} covers this.`;
}

function coveredLine(picture: BalancePicture, today: Day): string {
  const { balance, justPastWindow, windowEnd, left } = picture;
  const shortIn = left?.findIndex((cents) => cents < 0) ?? -1;
  const untilEnd = `Bills through ${shortDay(windowEnd)}`;
  if (shortIn >= 0) return `${untilEnd} are covered. It gets tight around ${shortDay(shiftDay(today, shortIn))}.`;
  const which = justPastWindow.length ? untilEnd : 'Your bills';
  const tight = balance.perDayCents < TIGHT_CENTS_A_DAY;
  return tight ? `${which} are covered, with little to spare.` : `${which} are covered. This is what’s left.`;
}

/** It says that bills are covered only when every bill is counted and every balance is known and fresh. */
export function gentleLine(ledger: DatedLedger, picture: BalancePicture, stale: boolean): string {
  const { settings, bills, offers } = ledger;
  const partial = withoutBalance(picture.counted).length > 0 || isStillFinding(ledger);
  if (!countsChecking(picture)) return 'No checking account is counted, so this is only what you owe.';
  if (stale && picture.pay?.short?.amountCents === 0) return 'This is from a while ago. Any pay since isn’t in it.';
  if (picture.afterWaitingCents < 0) return shortfallLine(ledger, picture, !stale && !partial);
  if (stale) return 'This is from a while ago, so it may have moved.';
  if (offers.bills.length)
    return `This is what’s there before the ${offers.bills.length > 1 ? 'bills' : 'bill'} we found.`;
  if (partial) return 'This is what we can see so far.';
  const uncounted = stillToTakeOff(picture).length;
  if (uncounted) {
    const which = uncounted === 1 ? 'one bill' : 'some bills';
    const tight = picture.balance.perDayCents < TIGHT_CENTS_A_DAY;
    return tight ? `It’s a little tight, with ${which} still to leave.` : `There’s room, with ${which} still to leave.`;
  }
  if (!settings.subtractBills) return 'This is what’s there before bills.';
  if (!bills.length) return 'This is what’s there today, before any bills.';
  if (!countsEveryBill(ledger)) return 'This is what’s left after the bills you count.';
  return coveredLine(picture, ledger.today);
}

/** What follows the per-day figure, or null when there is no figure that Home can stand by. */
export function perDayWords(ledger: DatedLedger, picture: BalancePicture, stale: boolean): string | null {
  const { settings, bills, today } = ledger;
  const { balance, left, windowEnd, justPastWindow, afterWaitingCents } = picture;
  const unknown = isStillFinding(ledger) || withoutBalance(picture.counted).length > 0;
  if (!balance.perDayCents || unknown || !bills.length || needsPayAmount(ledger, picture)) return null;
  if (stale) return 'a day, going by the last update.';
  if (left) return `a day keeps ${countsEveryBill(ledger) ? 'every bill' : 'the bills you count'} covered.`;
  const span = windowEnd === today ? 'for today' : `a day through ${shortDay(windowEnd, today)}`;
  if (!settings.subtractBills) return `${span}, before bills.`;
  if (justPastWindow.length) return `${span}, before later bills.`;
  return afterWaitingCents === balance.totalCents ? `${span}.` : `${span}, after waiting bills.`;
}

/** Without it, spending all that is left by payday could leave a later bill short. */
export const needsPayAmount = ({ settings }: DatedLedger, { left, justPastWindow }: BalancePicture): boolean =>
  settings.billWindow === 'untilPayday' && !left && justPastWindow.length > 0;

/** "Rent, $800.00," or "2 bills, $845.00,". */
function billsWithSum(entries: readonly CalendarEntry[]): string {
  const [first] = entries;
  const name = first?.paidCents ? `The rest of ${first.bill.name}` : first?.bill.name;
  return `${entries.length === 1 ? name : countOf(entries.length, 'bill')}, ${formatCents(sumOfBills(entries))},`;
}

function notLeftWords(entries: readonly CalendarEntry[], stale: boolean): string {
  const notYet = `${entries.length === 1 ? 'hasn’t' : 'haven’t'} left yet`;
  return `${billsWithSum(entries)} ${stale ? 'may have left since the last update' : notYet}.`;
}

/** The waiting bills that are not in the number and what is left after them, or null if there are none. */
export function waitingWords(picture: BalancePicture, stale: boolean): [string, string] | null {
  const entries = stillToTakeOff(picture);
  if (!entries.length) return null;
  const after = `${formatCents(picture.afterWaitingCents)} after ${entries.length === 1 ? 'it' : 'them'}.`;
  return [notLeftWords(entries, stale), after];
}

interface Footnote {
  icon: IconName;
  text: string;
}

function justPastWords(
  { justPastWindow: entries, balance, spreading, left }: BalancePicture,
  byPayday: boolean,
): string {
  const due = `due ${entries.length > 1 ? 'from ' : ''}${shortDay(entries[0]?.dueDate ?? '')}.`;
  const partlyHeld = balance.keptBackCents > 0 || spreading.length > 0;
  const lead = byPayday && left ? 'After payday' : partlyHeld ? 'Coming next' : 'Not counted yet';
  return `${lead}: ${billsWithSum(entries)} ${due}`;
}

/** What the number does not know or does not hold. */
export function footnotes(
  { institutions, settings }: DatedLedger,
  picture: BalancePicture,
  stale: boolean,
): Footnote[] {
  const notes: Footnote[] = [];
  const note = (icon: IconName, text: string): unknown => notes.push({ icon, text });
  const setAside = picture.waiting.filter((entry) => picture.subtracted.includes(entry));
  if (setAside.length) {
    note(
      'hourglass-outline',
      `${notLeftWords(setAside, stale)} ${setAside.length === 1 ? 'It’s' : 'They’re'} set aside.`,
    );
  }
  if (picture.justPastWindow.length) {
    note('calendar-outline', justPastWords(picture, settings.billWindow === 'untilPayday'));
  }
  for (const { amountCents, cardId, cardFirst } of picture.settling) {
    const doubt = cardFirst ? 'may still have to leave checking' : 'may still be settling';
    const isOff = picture.cards.some(({ card }) => card.id === cardId);
    const upshot = isOff ? ' It’s already off what you owe.' : '';
    note('swap-horizontal-outline', `A ${formatCents(amountCents)} card payment ${doubt}.${upshot}`);
  }
  for (const { name } of withoutBalance(picture.counted)) {
    note('help-circle-outline', `We don’t have a balance for ${name} yet, so it isn’t in this number.`);
  }
  for (const { name } of institutions.filter(isDownloading)) {
    note('cloud-download-outline', `Transactions from ${name} are still on their way.`);
  }
  return notes;
}
