import { type Day, dayFromParts, twoDigits } from '../../core/days';

export const deviceZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The day on this device's calendar, which `toISOString` would move across midnight. */
export const deviceDay = (at: Date): Day => dayFromParts(at.getFullYear(), at.getMonth() + 1, at.getDate());

/** `HH:MM` on this device's clock. */
export const deviceTime = (at: Date): string => `${twoDigits(at.getHours())}:${twoDigits(at.getMinutes())}`;
