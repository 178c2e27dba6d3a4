import { sumOfBills } from '../bills/setAside';
import { type Day, laterDay, shiftDay } from '../days';
import { groupBy } from '../groupBy';
import { sumCents } from '../money';
import { compareText } from '../text';
import { OUTLOOK_DAYS } from './outlook';
import type { BalancePicture } from './smartBalance';

const DAYS_WITH_PAY = 30;

export interface CashStep {
  day: Day;
  /** `spread` is what is put by for bills after the last day. */
  kind: 'bills' | 'pay' | 'spread';
  billNames: string[];
  /** Negative, except for pay. */
  changeCents: number;
  leftCents: number;
}

export interface CashPath {
  from: Day;
  through: Day;
  /** Checking less cards and cushion. */
  startCents: number;
  /** On one day, bills leave before pay comes. */
  steps: CashStep[];
  /** Null when no step goes below the start. */
  lowest: CashStep | null;
  endCents: number;
}

type Change = Omit<CashStep, 'leftCents'>;

/** With no pay to go by, the path is the window's. A waiting bill leaves today. */
function pathThrough(picture: BalancePicture, from: Day, through: Day): CashPath {
  const { balance, ahead, waiting, subtracted, spreading, left } = picture;
  const unpaid = left ? ahead.bills : [...waiting, ...subtracted.filter(({ state }) => state === 'due')];
  const byDay = groupBy(
    unpaid.filter(({ dueDate }) => dueDate <= through),
    ({ dueDate }) => laterDay(dueDate, from),
  );
  const later = (left ? ahead.shares : spreading).filter(({ entry }) => entry.dueDate > through);
  const changes: Change[] = [...byDay].map(([day, entries]) => ({
    day,
    kind: 'bills',
    billNames: entries.map(({ bill }) => bill.name),
    changeCents: -sumOfBills(entries),
  }));
  if (later.length) {
    const billNames = later.map(({ entry }) => entry.bill.name);
    changes.push({ day: through, kind: 'spread', billNames, changeCents: -sumCents(later, ({ cents }) => cents) });
  }
  for (const { day, amountCents } of ahead.pay) {
    if (day <= through) changes.push({ day, kind: 'pay', billNames: [], changeCents: amountCents });
  }

  const startCents = balance.totalCents + balance.billsCents;
  let leftCents = startCents;
  let lowest: CashStep | null = null;
  const steps: CashStep[] = [];
  for (const change of changes.sort((one, other) => compareText(one.day, other.day))) {
    leftCents += change.changeCents;
    const step = { ...change, leftCents };
    if (leftCents < (lowest?.leftCents ?? startCents)) lowest = step;
    steps.push(step);
  }
  return { from, through, startCents, steps, lowest, endCents: leftCents };
}

/** How cash steps down at bills and up at pay. With pay it shows a month, and the days after if one of them is lower. */
export function daysAhead(picture: BalancePicture, today: Day): CashPath {
  if (!picture.left) return pathThrough(picture, today, picture.windowEnd);
  const month = laterDay(picture.windowEnd, shiftDay(today, DAYS_WITH_PAY));
  const whole = pathThrough(picture, today, laterDay(month, shiftDay(today, OUTLOOK_DAYS)));
  return whole.lowest?.kind === 'bills' && whole.lowest.day > month ? whole : pathThrough(picture, today, month);
}
