import { type Day, dayOfMonth, daysApart, daysBetween, type Month, monthNumber, weekdayNumber } from './days';

const MONTH_NAMES = 'January February March April May June July August September October November December'.split(' ');
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

const yearOf = (day: Day): string => day.slice(0, 4);
const yearUnlessCurrent = (day: Day, today?: Day): string =>
  today && yearOf(day) === yearOf(today) ? '' : `, ${yearOf(day)}`;

export const weekdayName = (day: Day): string => WEEKDAY_NAMES[weekdayNumber(day)] ?? '';

export const monthName = (day: Day | Month): string => MONTH_NAMES[monthNumber(day) - 1] ?? '';

/** "Mar 9". Given `today`, a day more than half a year away also shows its year. */
export function shortDay(day: Day, today: Day = day): string {
  const year = daysApart(today, day) > 182 ? yearUnlessCurrent(day, today) : '';
  return `${monthName(day).slice(0, 3)} ${dayOfMonth(day)}${year}`;
}

/** "Tuesday, March 9, 2027", without the year when it is the year of `today`. */
export function longDay(day: Day, today?: Day): string {
  return `${weekdayName(day)}, ${monthName(day)} ${dayOfMonth(day)}${yearUnlessCurrent(day, today)}`;
}

/** "Today", "Yesterday" or "Tomorrow", and otherwise what `spell` makes of the day. */
export function nearDay(day: Day, today: Day, spell: (day: Day, today: Day) => string = shortDay): string {
  return ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, day) + 1] ?? spell(day, today);
}

/** "1st", "12th", "22nd". */
export function ordinal(day: number): string {
  const ending = day >= 11 && day <= 13 ? 'th' : (['th', 'st', 'nd', 'rd'][day % 10] ?? 'th');
  return `${day}${ending}`;
}

/** "22:00" as "10:00 PM". */
export function clockWords(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}
