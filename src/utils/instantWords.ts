import type { Instant } from '../../core/api';
import { clockWords, shortDay } from '../../core/dayWords';
import { countOf } from '../../core/text';
import { deviceDay, deviceTime } from './deviceClock';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export const isOverADayOld = (instant: Instant): boolean => Date.now() - Date.parse(instant) > DAY_MS;

/** "Mar 8 at 6:40 PM". */
export function instantWords(instant: Instant): string {
  const at = new Date(instant);
  return `${shortDay(deviceDay(at), deviceDay(new Date()))} at ${clockWords(deviceTime(at))}`;
}

/** "just now", "5 minutes ago", "3 hours ago", and after a day the date and time. */
export function ageWords(instant: Instant): string {
  if (isOverADayOld(instant)) return instantWords(instant);
  const minutes = Math.floor((Date.now() - Date.parse(instant)) / MINUTE_MS);
  if (minutes < 1) return 'just now';
  return `${minutes < 60 ? countOf(minutes, 'minute') : countOf(Math.floor(minutes / 60), 'hour')} ago`;
}
