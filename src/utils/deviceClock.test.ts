import { phoneSystem } from '../testing/phoneSystem';
import { deviceDay, deviceInstant, deviceTime, deviceZone } from './deviceClock';

test.each([
  ['America/Los_Angeles', '2027-03-14', '09:00', '2027-03-14T16:00:00Z'],
  ['America/New_York', '2027-03-14', '03:30', '2027-03-14T07:30:00Z'],
  ['America/New_York', '2027-11-07', '09:00', '2027-11-07T14:00:00Z'],
  ['Asia/Kathmandu', '2027-01-01', '00:05', '2026-12-31T18:20:00Z'],
  ['Pacific/Honolulu', '2027-12-31', '12:30', '2027-12-31T22:30:00Z'],
  ['Pacific/Honolulu', '2027-12-31', '23:59', '2028-01-01T09:59:00Z'],
])('in %s, whatever zone the app started in, %s at %s is %s', (zone, day, time, instant) => {
  phoneSystem.zone = zone;
  const at = new Date(instant);
  expect([deviceZone(), deviceDay(at), deviceTime(at), deviceInstant(day, time)]).toEqual([zone, day, time, at]);
});

test('a zone that has no known name leaves the clock as it was', () => {
  phoneSystem.zone = 'Somewhere/Else';
  expect(deviceTime(new Date('2027-03-14T16:00:00Z'))).toBe('09:00');
});
