import { longDay } from '../../../core/dayWords';
import { type Day, shiftDay } from '../../../core/days';
import { DATE_ORDERS, type DateOrder, readDate } from '../reading/dates';
import type { ReadingHints } from '../reading/statement';
import { dateOrderOf } from './runningBalance';

const NAMES: Record<DateOrder, string> = { monthFirst: 'Month first', dayFirst: 'Day first', yearFirst: 'Year first' };
/** A weekend's purchases can carry the next business day. */
const DAYS_AHEAD = 7;
const DAYS_THAT_SHOW_ORDER = 5;

/** Month first, unless the dates show otherwise. `texts` are the file's different dates, in its order. */
export function dateOrderFor(texts: readonly string[], { asker, today }: ReadingHints): DateOrder {
  const open = texts.filter((text) => /^\d\d?[-/.]\s?\d/.test(text));
  const readings = DATE_ORDERS.map((order) => {
    const days = open.flatMap((text) => readDate(text, order) ?? []);
    return { order, days };
  });
  const most = Math.max(...readings.map(({ days }) => days.length));
  const [usual, ...others] = readings;
  if (!usual || !most) return 'monthFirst';
  const fitting = readings.filter(
    ({ order, days }) => days.length === most && (order !== 'yearFirst' || usual.days.length < most),
  );
  // Where no order fits them all, the first date that is not month first is the one to report.
  if (most < open.length) return usual.days.length * 2 >= most ? 'monthFirst' : (fitting[0]?.order ?? 'monthFirst');

  const sample =
    open.find((text) => new Set(fitting.map(({ order }) => readDate(text, order))).size > 1) ?? open[0] ?? '';
  const isPast = (days: Day[]): boolean => days.every((day) => day <= shiftDay(today, DAYS_AHEAD));
  const past = fitting.filter(({ days }) => isPast(days));
  const dayFirst = others[0]?.days ?? [];
  const doubtful =
    fitting.length > 1 &&
    dayFirst.join() !== usual.days.join() &&
    (sample.includes('.') ||
      (!isPast(usual.days) && isPast(dayFirst)) ||
      (open.length >= DAYS_THAT_SHOW_ORDER && !dateOrderOf(usual.days) && dateOrderOf(dayFirst) !== 0));

  const options = fitting.map(({ order }) => ({
    value: order,
    label: longDay(readDate(sample, order) ?? today),
    hint: NAMES[order],
  }));
  const only = fitting.length === 1 ? fitting : !fitting.includes(usual) && past.length === 1 ? past : [];
  return asker.settle(
    {
      name: 'dates',
      text: `Which day is “${sample}”?`,
      detail: 'Your answer settles every date, and we’ll remember it.',
      options,
    },
    { plain: only[0]?.order, likely: doubtful ? undefined : 'monthFirst' },
  ) as DateOrder;
}
