// Whether a run is a bill or a habit, by what is known of the payee besides dates and amounts.
import type { Movement, MovementCategory } from '../movements/api';
import { categoryOf, readsAsCardPayment, readsAsCash, readsAsFee, readsAsInterest } from '../movements/kinds';
import { wordingOf } from '../movements/wording';
import { MONTHLY } from './beats';
import type { Mark, Party } from './parties';
import { apart, lastDayDue, type Run } from './runs';

const ENOUGH = 3.4;
const PLAIN_SLIP_DAYS = 2;
const LARGE_CENTS = 150_00;
/** Bills that vary are seldom for less. */
const SMALLEST_VARYING_CENTS = 30_00;
/** Something bought every week or two for less than this is a treat. */
const SMALLEST_WEEKLY_CENTS = 12_00;

const BILLED: ReadonlySet<MovementCategory> = new Set(['home', 'utilities', 'phone', 'insurance', 'loan']);
const CONSUMED: ReadonlySet<MovementCategory> = new Set(['groceries', 'eatingOut', 'fuel', 'travel']);
const COLLECTED =
  /\b(?:ach|ppd|des|auto ?pay|recurring|bill ?pay|subscription|membership|premium|dues|tuition|daycare|childcare|tax)\b/;
const STANDING_FEE = /month|maint|annual|service/;

type Sort = 'billed' | 'consumed' | 'shop' | 'unknown';

function sortOf({ marks, beat, strays }: Run): Sort {
  const { movement, cents } = marks[0]!;
  const category = categoryOf(movement);
  // "Valley Gas" reads like fuel, but no one fills up only on the same day of each month.
  const textMisleads =
    !movement.category && beat.months > 0 && strays === 0 && (marks.length > 2 || cents === marks[1]!.cents);
  if (category && CONSUMED.has(category) && !textMisleads) return 'consumed';
  if (category === 'shops' && !textMisleads) return 'shop';
  const billed = (category && BILLED.has(category)) || readsAsCardPayment(movement);
  return billed || COLLECTED.test(wordingOf(movement)) ? 'billed' : 'unknown';
}

const LEANING: Record<Sort, number> = { billed: 3, unknown: 0, shop: -0.5, consumed: -3.5 };

/** How each of the latest amounts differs from the one before it, newest first. */
function changesIn({ marks }: Pick<Run, 'marks'>, most: number): number[] {
  return marks.slice(1, most + 1).map(({ cents }, index) => apart(cents, marks[index]!.cents));
}

/** A step up in price, or one odd payment, is not varying. */
export function isVarying(run: Pick<Run, 'marks'>): boolean {
  const changes = changesIn(run, 6);
  if (changes.length > 1 && changes[0] === 0 && changes[1] === 0) return false;
  return changes.filter((change) => change > 0.01).length * 2 > changes.length;
}

const repeatsIn = (run: Run): number => changesIn(run, 12).filter((change) => change === 0).length;

/** A subscription's price, taken on the very day, and nothing else. */
const isLikeClockwork = ({ marks, slips, turns, strays }: Run): boolean =>
  marks.length > 3 &&
  strays === 0 &&
  marks.every(({ cents }, index) => cents % 100 === 99 && slips[index] === 0 && turns[index] === index);

/** Groceries, fuel and Friday's pizza keep a weekly rhythm too. A weekly bill has a set price or a bill's name. */
export function isHabit(run: Run): boolean {
  if (run.beat.months > 0) return false;
  const sort = sortOf(run);
  if (sort === 'billed') return false;
  if (sort !== 'unknown') return true;
  if (run.marks[0]!.cents < SMALLEST_WEEKLY_CENTS) return !isLikeClockwork(run);
  const changes = changesIn(run, 12);
  const missedTurns = run.turns[changes.length]! - changes.length;
  const loose = missedTurns * 4 > changes.length || run.strays * 2 > run.marks.length;
  if (loose) return repeatsIn(run) < changes.length || missedTurns * 2 > changes.length;
  return repeatsIn(run) * 3 < changes.length * 2 && (changes.length < 4 || Math.max(...changes) > 0.12);
}

/** Nearly every payment repeats the one before, but for steps up in price. */
function hasSetPrice(run: Run): boolean {
  const changes = changesIn(run, 12);
  const kept = changes.filter((change) => change <= 0.03).length;
  const steps = changes.filter((change) => change > 0.03 && change <= 0.3).length;
  return kept > 0 && (kept + Math.min(steps, kept)) * 4 >= changes.length * 3 && kept * 2 >= changes.length;
}

/** Among other payments to the same party, only a price of its own sets a run apart. */
function standsOut(run: Run, sort: Sort): boolean {
  const { marks, strays, equalStrays, beat } = run;
  const alone = strays <= marks.length * 0.34;
  if (beat.months > 1) return alone || (equalStrays === 0 && repeatsIn(run) * 3 >= changesIn(run, 12).length * 2);
  return alone || hasSetPrice(run) || (sort === 'billed' && strays <= marks.length * 1.4);
}

const isLarge = ({ marks }: Run): boolean => marks[0]!.cents >= LARGE_CENTS;
const isListPrice = ({ cents }: Mark): boolean => [0, 49, 50, 95, 99].includes(cents % 100);

/** Two payments on the same day, the second a little dearer. */
function isPriceRise({ marks: [latest, before, older], slips }: Run): boolean {
  return !older && slips[1]! <= 1 && latest!.cents > before!.cents && apart(latest!.cents, before!.cents) <= 0.25;
}

/** With no further payment by this day, it has stopped. A month off is allowed to one that is seldom given up. */
export function lastDayLive(run: Run): number {
  const { beat, marks, turns, strays } = run;
  if (beat !== MONTHLY || marks.length < 3 || strays > 0) return lastDayDue(run);
  if (turns[turns.length - 1]! >= marks.length) return lastDayDue(run) + 30;
  return sortOf(run) === 'billed' ? lastDayDue(run) + 18 : lastDayDue(run);
}

/** A set price only steps up. These are the recent payments that fell or leapt instead, as their places in the run. */
function wanderings({ marks }: Run): number[] {
  return marks.slice(1, 7).flatMap(({ cents: before }, index) => {
    const { cents } = marks[index]!;
    return cents < before * 0.97 || cents > before * 1.3 ? [index] : [];
  });
}

/** A bank's monthly fee is a bill. Its other fees, its interest and cash only happen again. */
function isBankBusiness(movement: Movement): boolean {
  return (
    readsAsCash(movement) ||
    readsAsInterest(movement) ||
    (readsAsFee(movement) && !STANDING_FEE.test(wordingOf(movement)))
  );
}

function couldBeBill(run: Run, sort: Sort, named: boolean): boolean {
  const { marks, strays } = run;
  if (isBankBusiness(marks[0]!.movement) || !standsOut(run, sort)) return false;
  // A purchase must not pass for the next payment of a subscription that has stopped.
  if (strays > 2 && hasSetPrice(run) && wanderings(run)[0] === 0) return false;
  if (named) return sort !== 'consumed' || hasSetPrice(run);
  const stepsAllowed = Number(isLarge(run) && marks.length > 2);
  return hasSetPrice(run) && repeatsIn(run) >= Math.min(marks.length - 1, 3) - stepsAllowed;
}

/** What its amounts say, beyond what `Run.evidence` holds. */
function evidenceOfAmounts(run: Run, sort: Sort): number {
  const unpricedShop = sort === 'shop' && !hasSetPrice(run) ? -3 : 0;
  if (repeatsIn(run) > 0) return unpricedShop + (isLarge(run) ? 1.5 : 0);
  const nearlyEqual = Math.max(...changesIn(run, 3)) <= 0.04;
  const listPrices = run.marks.every(isListPrice) && !isVarying({ marks: run.marks.slice(1) });
  return unpricedShop + (listPrices ? 1.2 : 0) + (isPriceRise(run) || nearlyEqual ? 1.2 : 0);
}

/** The more there is to choose from, the likelier it is that some of it lines up by chance. */
function evidenceOfOthers(run: Run, sort: Sort, others: number, named: boolean): number {
  if (others === 0) {
    const thrice = run.marks.length < 3 ? 0 : run.marks[0]!.cents >= SMALLEST_VARYING_CENTS ? 1.8 : 0.3;
    return (sort === 'billed' ? 1.5 : 0.7) + thrice;
  }
  const chance = -Math.log(1 + others) - run.equalStrays * 0.7;
  if (sort === 'billed') return chance;
  const recent = Math.min(run.marks.length, 7) - 1;
  const untidy = wanderings(run).length + (run.turns[recent]! - recent) / 2;
  // One odd payment says little against a long run that has its payee almost to itself.
  const blame = others * 3 > run.marks.length ? 1.6 : 0.4;
  return chance - untidy * blame - (named || isLarge(run) ? 0 : 1.5);
}

/** Nothing about it needs weighing: it keeps every date, and has its payee to itself or a sizeable price of its own. */
function isPlain(run: Run, sort: Sort, others: number): boolean {
  const { marks, turns, slips, beat, equalStrays } = run;
  const keepsItsDates = turns.at(-1) === marks.length - 1 && Math.max(...slips) <= PLAIN_SLIP_DAYS;
  if (!keepsItsDates || beat.months === 0 || sort === 'consumed') return false;
  const sizeable = marks[0]!.cents >= SMALLEST_VARYING_CENTS;
  const mostChange = Math.max(...changesIn(run, 12));
  if (others > 0) return beat.months === 12 && sizeable && mostChange === 0 && equalStrays === 0 && slips[1]! <= 1;
  return sort !== 'shop' && (mostChange <= 0.01 || (sizeable && marks.length > 2));
}

/** `others` counts the party's movements, at any time, that belong to no bill found so far nor to this run. */
export function isBill(run: Run, { payee }: Party, others: number): boolean {
  const sort = sortOf(run);
  const named = payee !== null;
  if (!couldBeBill(run, sort, named)) return false;
  if (named && isPlain(run, sort, others)) return true;
  // A small bill is collected by a machine, on time. A haircut is only roughly monthly.
  const lateness = sort === 'billed' || isLarge(run) ? 0 : run.slips.filter((slip) => slip >= 3).length * 0.9;
  const known = LEANING[sort] + evidenceOfAmounts(run, sort) + evidenceOfOthers(run, sort, others, named);
  return run.evidence + known - lateness >= ENOUGH;
}
