export const deviceZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const zoneOffsetMs = (at: number): number => -new Date(at).getTimezoneOffset() * 60_000;
