// What the lines above and below the table say of the account.
import type { Day } from '../../../core/days';
import { type DecimalMark, readAmount } from '../reading/amounts';
import { DATE_IN_TEXT, type DateOrder, readDate } from '../reading/dates';
import { otherCurrency } from '../reading/problems';
import { foreignCurrencyIn } from '../reading/vocabulary';
import { lastFour } from '../reading/wording';
import { type CsvRecord, OTHER_RECORDS } from './records';

const LONGEST = 200;
const CLOSING = /^[\s,]*(?:ending|closing|current|account|ledger) balance\b(?: as of| on)?(.*)$/i;
const ACCOUNT_NUMBER = /\b(?:account|acct|card)\b[^\d]{0,30}(\d[\d -]{2,}\d)(?![\d/.,])/i;

/** A comma may have parted a date or an amount, so it is put back. */
export function notesOf(records: readonly CsvRecord[], delimiter: string): string[] {
  const joint = delimiter === ',' ? ',' : ' ';
  return records.slice(-OTHER_RECORDS).map(({ cells }) => cells.filter(Boolean).join(joint).slice(0, LONGEST));
}

export function maskIn(notes: readonly string[]): string | null {
  const numbers = notes.map((note) => (/balance/i.test(note) ? '' : (ACCOUNT_NUMBER.exec(note)?.[1] ?? '')));
  return numbers.map(lastFour).find(Boolean) ?? null;
}

export function assertDollarsIn(notes: readonly string[]): void {
  const currency = notes.map((note) => /currency|amounts? in/i.test(note) && foreignCurrencyIn(note)).find(Boolean);
  if (currency) throw otherCurrency(currency);
}

/** The latest closing balance that the notes state, signed as written. */
export function statedBalance(
  notes: readonly string[],
  order: DateOrder,
  mark?: DecimalMark,
): { cents: number; date: Day | null } | null {
  const stated = notes.flatMap((note) => {
    const dateText = DATE_IN_TEXT.exec(note)?.[0] ?? '';
    const rest = CLOSING.exec(note.replace(dateText, '').replace(DATE_IN_TEXT, ''))?.[1] ?? '';
    const cents = readAmount(rest.replace(/^[\s:,]+/, ''), mark);
    return cents === null ? [] : [{ cents, date: readDate(dateText, order) }];
  });
  const [first] = stated;
  if (!first) return null;
  const latest = stated.reduce((one, other) => ((other.date ?? '') > (one.date ?? '') ? other : one));
  return stated.some(({ cents, date }) => date === latest.date && cents !== latest.cents) ? null : latest;
}
