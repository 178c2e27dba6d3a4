// Use these, and never a `Date`'s local readings, which on a phone are wrong after travel.
import type { Day } from '../../core/days';
import { zoneOffsetMs } from './deviceZone';

export { deviceZone } from './deviceZone';

const wallClock = (at: Date): string => new Date(at.getTime() + zoneOffsetMs(at.getTime())).toISOString();

/** The day on this device's calendar. */
export const deviceDay = (at: Date): Day => wallClock(at).slice(0, 10);

/** `HH:MM` on this device's clock. */
export const deviceTime = (at: Date): string => wallClock(at).slice(11, 16);

/** When this device's clock shows `HH:MM` on that day. */
export function deviceInstant(day: Day, time: string): Date {
  const asUtc = Date.parse(`${day}T${time}:00Z`);
  // The offset is looked up twice, since the clocks may change between the first guess and the answer.
  return new Date(asUtc - zoneOffsetMs(asUtc - zoneOffsetMs(asUtc)));
}
