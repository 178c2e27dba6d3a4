// Hermes goes on using the zone that it started in (facebook/hermes#1751), so the system is asked each time.
import { getCalendars } from 'expo-localization';

const MINUTE_MS = 60_000;
const PARTS = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;

export const deviceZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

const zoneAtLaunch = deviceZone();
const clocks = new Map<string, Intl.DateTimeFormat>();

/** How far the device's clock is ahead of UTC at that instant. */
export function zoneOffsetMs(at: number): number {
  const zone = deviceZone();
  return (zone === zoneAtLaunch ? null : offsetIn(zone, at)) ?? -new Date(at).getTimezoneOffset() * MINUTE_MS;
}

/** Null for a zone that has no name which `Intl` knows. */
function offsetIn(timeZone: string, at: number): number | null {
  try {
    const clock = clocks.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { ...PARTS, hour12: true, timeZone });
    clocks.set(timeZone, clock);
    const reading = clock.format(at);
    const [month = 0, day, year = 0, hour = 0, minute] = reading.match(/\d+/g)?.map(Number) ?? [];
    // An iPhone that is set to 24-hour time may leave out the half of the day.
    const hourOfDay = /[AP]M/i.test(reading) ? (hour % 12) + (/PM/i.test(reading) ? 12 : 0) : hour;
    return Date.UTC(year, month - 1, day, hourOfDay, minute) - Math.floor(at / MINUTE_MS) * MINUTE_MS;
  } catch {
    return null;
  }
}
