// The balance of an account kept by hand: the newest one that is known, moved by the rows since.
import { type Day, daysBetween, earlierDay, laterDay, shiftDay } from '../days';
import { compareText } from '../text';

/** A hold that has not posted in this time has lapsed. */
const DAYS_HELD = 10;
/** Longer than this with no file, and rows are probably missing. */
const QUIET_DAYS = 10;

export interface KnownBalance {
  /** Signed as money, so a debt is negative. */
  cents: number;
  date: Day;
  /** How many of that day's rows it holds. */
  rowsThatDay: number;
  /** When it was typed or imported. */
  givenAt: number;
  givenOn: Day;
  typed: boolean;
}

/** The latest; of two from one day, the one with more of that day's rows; and then the one given last. */
export function newestBalance<Known extends KnownBalance>(known: readonly Known[]): Known | undefined {
  // A file can date a weekend's rows on Monday, which must not put it ahead of what is typed on Sunday.
  const dayOf = ({ date, givenOn }: Known): Day => earlierDay(date, givenOn);
  const beats = (one: Known, other: Known): number => {
    const later = one.givenAt - other.givenAt || Number(other.typed) - Number(one.typed);
    if (one.typed === other.typed)
      return compareText(one.date, other.date) || one.rowsThatDay - other.rowsThatDay || later;
    const sameRows = one.date === other.date ? one.rowsThatDay - other.rowsThatDay : 0;
    return compareText(dayOf(one), dayOf(other)) || sameRows || later;
  };
  const isRepeat = (one: Known): boolean =>
    !one.typed &&
    known.some(
      (other) =>
        other.givenAt < one.givenAt &&
        !other.typed &&
        other.date === one.date &&
        other.cents === one.cents &&
        other.rowsThatDay === one.rowsThatDay,
    );
  const [first, ...rest] = known.filter((one) => !isRepeat(one));
  return first && rest.reduce((best, one) => (beats(one, best) >= 0 ? one : best), first);
}

/** Holds dated after this day come off the balance. A file's leaves them out, and a typed one is taken to have them. */
export function holdsCountAfter({ typed, date }: KnownBalance, lastRowDay: Day): Day {
  const lapsed = shiftDay(laterDay(date, lastRowDay), -DAYS_HELD);
  return typed ? laterDay(date, lapsed) : lapsed;
}

/** Whether the files leave a stretch uncovered between the balance's day and the last of them. */
export function hasGapSince(day: Day, files: readonly { from: Day; through: Day }[]): boolean {
  let covered = day;
  for (const { from, through } of [...files].sort((one, other) => compareText(one.from, other.from))) {
    if (daysBetween(covered, from) > QUIET_DAYS) return true;
    covered = laterDay(covered, through);
  }
  return false;
}
