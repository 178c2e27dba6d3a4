// Dates as banks and spreadsheets write them. A time or zone after one is passed over, so the day never shifts.
import { dateOf, type Day, dayFromParts, isDay } from '../../../core/days';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_STEMS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?:${MONTH_STEMS.join('|')})[a-z]{0,6}`;
const WEEKDAY_NAME = '(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*';
const WEEKDAY = new RegExp(`^${WEEKDAY_NAME}\\.?,?\\s+|\\s${WEEKDAY_NAME}$`, 'i');
const TIME = /(?:T|,?\s+(?:at\s+)?)\d{1,2}:\d\d.*$/i;
const NUMBERS = /^(\d{1,4})([-/.])\s?(\d{1,2})\2\s?(\d{1,4})$/;
const PACKED = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:\d{4}(?:\d\d)?(?:\.\d+)?)?(?:\s*\[.*\])?$/;
const MONTH_THEN_DAY = new RegExp(`^(${MONTH})[-./ ]+(\\d{1,2})(?:st|nd|rd|th)?[-,/ ]+(\\d\\d|\\d{4})$`, 'i');
const DAY_THEN_MONTH = new RegExp(`^(\\d{1,2})(?:st|nd|rd|th)?[-./ ]*(${MONTH})[-.,/ ]*(\\d\\d|\\d{4})$`, 'i');
/** A spreadsheet's count of days, for the years 1982 to 2064. */
const SERIAL = /^[3-5]\d{4}(?:\.\d+)?$/;
const SERIAL_OF_1970 = 25_569;
const LONGEST = 50;

/** Finds a date inside other text. */
export const DATE_IN_TEXT = new RegExp(
  `\\b(?:\\d{1,4}[-/.]\\d{1,2}[-/.]\\d{2,4}|${MONTH}\\.? \\d{1,2},? ?\\d{4})\\b`,
  'i',
);

function dayOf(year = '', month = '', day = ''): Day | null {
  const century = year.length === 2 ? (Number(year) < 70 ? 2000 : 1900) : 0;
  const monthNumber = MONTH_STEMS.indexOf(month.slice(0, 3).toLowerCase()) + 1 || Number(month);
  const made = dayFromParts(century + Number(year), monthNumber, Number(day));
  return isDay(made) ? made : null;
}

/** `order` matters only for a date that is all numbers and does not start with a whole year. */
export function readDate(text: string, order: DateOrder = 'monthFirst'): Day | null {
  if (text.length > LONGEST) return null;
  const bare = text.replace(WEEKDAY, '').replace(TIME, '').trimEnd();
  const [, first = '', , second, third] = NUMBERS.exec(bare) ?? [];
  if (first.length === 4 || (first && order === 'yearFirst')) return dayOf(first, second, third);
  if (first) return order === 'dayFirst' ? dayOf(third, second, first) : dayOf(third, first, second);

  let parts = PACKED.exec(text);
  if (parts) return dayOf(parts[1], parts[2], parts[3]);
  parts = MONTH_THEN_DAY.exec(bare);
  if (parts) return dayOf(parts[3], parts[1], parts[2]);
  parts = DAY_THEN_MONTH.exec(bare);
  return parts && dayOf(parts[3], parts[2], parts[1]);
}

/** For a cell that is known to hold a date, where even a bare number is one. */
export function readDateCell(text: string, order: DateOrder): Day | null {
  return SERIAL.test(text) ? dateOf(Math.floor(Number(text)) - SERIAL_OF_1970) : readDate(text, order);
}

export const isDate = (text: string): boolean => DATE_ORDERS.some((order) => readDate(text, order) !== null);
