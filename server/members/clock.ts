import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';
import type { Day } from '../../core/days';
import type { Millis } from '../db/columns';

interface Zoned {
  time_zone: string;
}

const MINUTE_MS = 60_000;

// Looking up a zone's offset costs more than most queries, and no day changes in the middle of a minute.
const dayAtMinute = new LRUCache<string, Day>({ max: 1000 });

/** The day on the member's own calendar. */
export function todayOf({ time_zone: zone }: Zoned, now: Millis = Date.now()): Day {
  const key = `${zone} ${Math.floor(now / MINUTE_MS)}`;
  const day = dayAtMinute.get(key) ?? DateTime.fromMillis(now, { zone: IANAZone.create(zone) }).toFormat('yyyy-MM-dd');
  dayAtMinute.set(key, day);
  return day;
}

export function hourOnDay({ time_zone: zone }: Zoned, day: Day, hour: number): Millis {
  return DateTime.fromISO(day, { zone: IANAZone.create(zone) })
    .set({ hour })
    .toMillis();
}

export const isTimeZone = (name: string): boolean => IANAZone.isValidZone(name);
