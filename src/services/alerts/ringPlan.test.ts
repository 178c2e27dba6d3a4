import fc from 'fast-check';
import { shiftDay } from '../../../core/days';
import { blankRecord, noteShown } from './alertRecord';
import { planRings } from './ringPlan';

const TODAY = '2027-03-10';
const NOON = new Date(2027, 2, 10, 12).getTime();
const settings: any = { hideAlertDetails: false, quietHours: null };

const reminderIn = (days: number, index = 0): any => ({
  id: `r${index}`,
  transactionId: `t${index}`,
  dueDate: shiftDay(TODAY, days),
  remainingCents: 100,
  notifiedAt: null,
  transaction: { merchant: 'Harbor Inn' },
});

test('the nearest 50 still ahead are planned, each for 9:00 on the device’s clock', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: -5, max: 400 }), { size: 'large', maxLength: 120 }),
    (days) => {
      const plan = planRings({ reminders: days.map(reminderIn), settings }, blankRecord(), new Set(), NOON);
      const nearest = days
        .filter((day) => day > 0)
        .sort((one, other) => one - other)
        .slice(0, 50);
      expect(plan.map(({ at }) => at)).toEqual(nearest.map((day) => new Date(2027, 2, 10 + day, 9).getTime()));
    },
  );
  fc.assert(property, { seed: 9, numRuns: 50 });
});

test('an alarm that is late is left to ring', () => {
  const snapshot = { reminders: [reminderIn(0)], settings };
  const planned = planRings(snapshot, blankRecord(), new Set(), new Date(2027, 2, 10, 8).getTime());
  expect(planned).toHaveLength(1);
  expect(planRings(snapshot, { ...blankRecord(), planned }, new Set(), NOON)).toEqual(planned);
});

test('the record of shown ids stays bounded, and keeps the whole of its newest batch', () => {
  const record = blankRecord();
  const batch = Array.from({ length: 700 }, (_, index) => `m${index}`);
  noteShown(record, batch);
  expect(record.shownIds).toEqual(batch);
  for (const id of batch) noteShown(record, [`later-${id}`]);
  expect(record.shownIds).toHaveLength(501);
});
