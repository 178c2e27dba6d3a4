// Stands in for expo-localization and expo-device. As under Hermes, `Date` does not follow a change of `zone`.
const fresh = () => ({ zone: Intl.DateTimeFormat().resolvedOptions().timeZone, awakeMs: 20 * 3_600_000 });

export const phoneSystem = { ...fresh(), reset: () => void Object.assign(phoneSystem, fresh()) };

export const getCalendars = () => [{ timeZone: phoneSystem.zone }];
export const getUptimeAsync = async () => phoneSystem.awakeMs;
